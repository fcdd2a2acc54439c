import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FilterChip } from '@/components/filter-chip';
import { SearchField } from '@/components/search-field';
import { CATEGORIES, getCategoryLabel, getModalityLabel, MODALITIES } from '@/library/catalog';
import { SPACING } from '@/theme/tokens';
import { toggleItem } from '@/utils/toggle-item';

export function LibraryFilters({ filters, onChange }) {
  const { t } = useTranslation();

  return (
    <View style={styles.filters}>
      <SearchField
        label={t('library.search')}
        value={filters.searchText}
        onChangeText={(searchText) => onChange({ ...filters, searchText })}
      />
      <View>
        <FilterRow label={t('library.category')} role="radiogroup">
          {[null, ...CATEGORIES].map((category) => (
            <FilterChip
              key={category}
              isSelected={category === filters.category}
              label={category ? getCategoryLabel(category) : t('library.allCategories')}
              onPress={() => onChange({ ...filters, category })}
            />
          ))}
        </FilterRow>
        <FilterRow label={t('library.modality')} role="group">
          {MODALITIES.map((modality) => (
            <FilterChip
              key={modality}
              isSelected={filters.modalities.includes(modality)}
              label={getModalityLabel(modality)}
              role="checkbox"
              onPress={() => onChange({ ...filters, modalities: toggleItem(filters.modalities, modality) })}
            />
          ))}
        </FilterRow>
      </View>
    </View>
  );
}

function FilterRow({ label, role, children }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <View aria-label={label} role={role} style={styles.chips}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.sm, marginBottom: -SPACING.sm },
  scrollView: { marginHorizontal: -SPACING.lg },
  chips: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
