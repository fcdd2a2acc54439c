import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { getBandName } from '@/components/entries/severity-bands';
import { useOpenEntry } from '@/components/entries/use-open-entry';
import { StatusChip } from '@/components/status-chip';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { SPACING } from '@/theme/tokens';

import { MeasureChart } from './measure-chart';
import { getTrend } from './trend';

const RELIABLE_CHANGE_STYLES = {
  improvement: { tone: 'success', icon: 'arrow-bottom-right' },
  deterioration: { tone: 'danger', icon: 'arrow-top-right' },
};

/** A scored measure's latest total, its change since the first, and its history. The heading opens the latest entry. */
export const MeasureCard = memo(function MeasureCard({ history }) {
  const { title, points, change, reliableChange } = history;
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const openEntry = useOpenEntry();
  const latest = points.at(-1);
  const band = getBandName(latest.severityBand).toLowerCase();
  const changeKey = change === null ? 'first' : getTrend(change);

  return (
    <Card isPadded={false}>
      <Touchable style={styles.heading} onPress={() => openEntry(latest.responseId)}>
        <View style={styles.text}>
          <Text variant="bodyBold">{t('overview.measure.latest', { title, total: latest.total, band })}</Text>
          <Text variant="secondary">
            {t(`overview.measure.change.${changeKey}`, {
              amount: Math.abs(change),
              date: formatShortDate(points[0].date),
            })}
          </Text>
        </View>
        {reliableChange ? (
          <StatusChip label={t(`overview.measure.${reliableChange}`)} {...RELIABLE_CHANGE_STYLES[reliableChange]} />
        ) : null}
      </Touchable>
      <View style={styles.chart}>
        <MeasureChart history={history} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  chart: { paddingBottom: SPACING.md, paddingHorizontal: SPACING.lg },
});
