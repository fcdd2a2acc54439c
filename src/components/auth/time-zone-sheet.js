import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { getTimeZoneRegionKey, listTimeZones } from '@/auth/time-zones';
import { EmptyState } from '@/components/empty-state';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheet';
import { useServices } from '@/services/services-context';
import { SPACING } from '@/theme/tokens';
import { createDateFormatter } from '@/utils/date-formatter';
import { getTimeZoneCity } from '@/utils/dates';
import { containsSearchWords, joinDetails } from '@/utils/text';

export function TimeZoneSheet({ selectedTimeZone, onSelect, onDismiss }) {
  const { t } = useTranslation();

  return (
    <Sheet contentStyle={styles.content} isScrollable={false} title={t('auth.timeZone.label')} onDismiss={onDismiss}>
      <TimeZoneList selectedTimeZone={selectedTimeZone} onSelect={onSelect} />
    </Sheet>
  );
}

// A component of its own keeps the search text inside the portal, which would otherwise deliver it one render late.
function TimeZoneList({ selectedTimeZone, onSelect }) {
  const { t } = useTranslation();
  const { locale } = useServices();
  const [searchText, setSearchText] = useState('');
  const [openedAt] = useState(Date.now);
  const options = useMemo(
    () =>
      listTimeZones(selectedTimeZone).map((timeZone) => ({
        timeZone,
        city: getTimeZoneCity(timeZone),
        region: t([getTimeZoneRegionKey(timeZone), 'auth.timeZone.regions.other']),
      })),
    [selectedTimeZone, t],
  );

  function renderOption({ item: { timeZone, city, region } }) {
    const { formatTime } = createDateFormatter({ timeZone, uses24HourClock: locale.uses24HourClock() });
    const isSelected = timeZone === selectedTimeZone;
    return (
      <ListRow
        aria-checked={isSelected}
        role="radio"
        subtitle={joinDetails(region, formatTime(openedAt))}
        title={city}
        trailing={isSelected ? <Icon color="primary" name="check" /> : null}
        onPress={() => onSelect(timeZone)}
      />
    );
  }

  return (
    <>
      <SearchField label={t('auth.timeZone.search')} value={searchText} onChangeText={setSearchText} />
      <FlatList
        data={options.filter(({ city, region }) => containsSearchWords(`${city} ${region}`, searchText))}
        keyboardShouldPersistTaps="handled"
        keyExtractor={({ timeZone }) => timeZone}
        ListEmptyComponent={
          <EmptyState
            icon="earth"
            message={t('auth.timeZone.noMatchMessage')}
            title={t('auth.timeZone.noMatchTitle')}
          />
        }
        renderItem={renderOption}
        style={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the search field still while the results change.
  content: { height: 560 },
  list: { marginHorizontal: -SPACING.lg },
});
