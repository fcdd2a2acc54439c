import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryTile } from '@/components/category-tile';
import { DetailsText } from '@/components/details-text';
import { Text } from '@/components/text';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { SPACING } from '@/theme/tokens';
import { joinDetails } from '@/utils/text';

export function EntryHeading({ response: { title, category, score, clientName, submittedAt, entryDate } }) {
  const { t } = useTranslation();
  const { getDate, formatDateTime, formatShortDate } = useDateFormatter();

  return (
    <View style={styles.heading}>
      <CategoryTile category={category} isMeasure={!!score} />
      <View style={styles.text}>
        <Text role="heading" style={styles.title} variant="title">
          {title}
        </Text>
        <DetailsText>{joinDetails(clientName, formatDateTime(submittedAt))}</DetailsText>
        {getDate(submittedAt) === entryDate ? null : (
          <Text variant="secondary">{t('entries.forDate', { date: formatShortDate(entryDate) })}</Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
  title: { fontWeight: '700' },
});
