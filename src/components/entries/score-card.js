import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { StatusChip } from '@/components/status-chip';
import { Text } from '@/components/text';
import { SPACING } from '@/theme/tokens';

import { Figure } from './figure';
import { getBandName, getBandTone } from './severity-bands';

export function ScoreCard({ score: { total, maximum, severityBand } }) {
  const { t } = useTranslation();
  const band = getBandName(severityBand);

  return (
    <Card accessible aria-label={t('entries.scoreSummary', { total, maximum, band })} role="img">
      <Text color="secondaryText" variant="label">
        {t('entries.score')}
      </Text>
      <View style={styles.row}>
        <Figure maximum={maximum} value={total} />
        <StatusChip label={band} tone={getBandTone(severityBand)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
