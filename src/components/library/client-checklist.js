import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Avatar } from '@/components/avatar';
import { EmptyState } from '@/components/empty-state';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { SearchField } from '@/components/search-field';
import { SPACING } from '@/theme/tokens';
import { containsSearchWords } from '@/utils/text';

export function ClientChecklist({ clients, selectedLinkIds, onToggle }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = clients
    .filter(({ displayName }) => containsSearchWords(displayName, searchText))
    .sort((first, second) => first.displayName.localeCompare(second.displayName));

  function renderClient({ item: { linkId, displayName } }) {
    const isSelected = selectedLinkIds.includes(linkId);

    return (
      <ListRow
        aria-checked={isSelected}
        aria-label={displayName}
        leading={<Avatar name={displayName} size={36} />}
        role="checkbox"
        title={displayName}
        trailing={
          <Icon
            color={isSelected ? 'primary' : 'controlBorder'}
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={26}
          />
        }
        onPress={() => onToggle(linkId)}
      />
    );
  }

  return (
    <>
      <SearchField label={t('library.picker.search')} value={searchText} onChangeText={setSearchText} />
      <FlatList
        data={matches}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        keyExtractor={({ linkId }) => linkId}
        ListEmptyComponent={
          <EmptyState
            icon="account-search-outline"
            message={t('clients.noMatch.message')}
            title={t('clients.noMatch.title')}
          />
        }
        renderItem={renderClient}
        style={styles.list}
        windowSize={5}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -SPACING.lg, marginTop: SPACING.sm },
});
