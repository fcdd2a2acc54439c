import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryTile } from '@/components/category-tile';
import { ChipRow } from '@/components/chip-row';
import { StatusChip } from '@/components/status-chip';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { SPACING } from '@/theme/tokens';
import { joinDetails, joinPhrases } from '@/utils/text';

import { getMoodTone } from './mood-scale';
import { getBandName, getBandTone } from './severity-bands';

export const EntryRow = memo(function EntryRow({ response, onOpen }) {
  const { id, title, category, excerpt, moodValue, emotions, score, submittedAt, seenByPractitioner } = response;
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  const details = [formatTime(submittedAt), emotions.join(', ')];
  const chips = [
    response.hasOpenHelpRequest && { label: t('entries.help.need_help'), icon: 'flag', tone: 'danger' },
    moodValue !== null && { label: t('entries.moodChip', { moodValue }), tone: getMoodTone(moodValue) },
    score && {
      label: t('entries.scoreChip', { total: score.total, band: getBandName(score.severityBand) }),
      tone: getBandTone(score.severityBand),
    },
  ].filter(Boolean);
  const label = joinPhrases(
    title,
    !seenByPractitioner && t('entries.unseen'),
    ...chips.map((chip) => chip.label),
    ...details,
    excerpt,
  );

  return (
    <Touchable aria-label={label} style={styles.row} onPress={() => onOpen(id)}>
      <CategoryTile category={category} isMeasure={!!score} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text style={styles.title} variant={seenByPractitioner ? 'bodyMedium' : 'bodyBold'}>
            {title}
          </Text>
          {seenByPractitioner ? null : <StatusChip isSolid label={t('entries.unseen')} tone="primary" />}
        </View>
        <Text numberOfLines={1} variant="secondary">
          {joinDetails(...details)}
        </Text>
        {excerpt ? (
          <Text numberOfLines={2} variant="note">
            {excerpt}
          </Text>
        ) : null}
        <ChipRow chips={chips} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  content: { flex: 1, gap: 2 },
  heading: { alignItems: 'flex-start', flexDirection: 'row', gap: SPACING.sm },
  title: { flex: 1 },
});
