import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { createStyleHook } from '@/theme/create-style-hook';
import { RADIUS, SPACING } from '@/theme/tokens';

import { TitledCard } from './titled-card';

const COLLAPSED_ROW_COUNT = 6;

/** `emotions` are ranked by count. */
export function EmotionsCard({ emotions }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const isNarrowWindow = useIsNarrowWindow();
  const shownEmotions = isExpanded ? emotions : emotions.slice(0, COLLAPSED_ROW_COUNT);
  const summary = shownEmotions.map((emotion) => t('overview.emotions.count', emotion)).join(', ');
  const expandAction = {
    label: isExpanded ? t('overview.emotions.showFewer') : t('overview.emotions.showAll', { count: emotions.length }),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <TitledCard
      action={emotions.length > COLLAPSED_ROW_COUNT ? expandAction : null}
      title={t('overview.emotions.title')}
    >
      {emotions.length === 0 ? (
        <Text color="secondaryText" variant="note">
          {t('overview.emotions.none')}
        </Text>
      ) : (
        <View accessible aria-label={summary} role="img" style={styles.rows}>
          {shownEmotions.map(({ name, count }) => (
            <View key={name} style={styles.row}>
              <Text style={isNarrowWindow ? styles.wideName : styles.name} variant="note">
                {name}
              </Text>
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${(100 * count) / emotions[0].count}%` }]} />
              </View>
              <Text style={styles.count} variant="label">
                {count}
              </Text>
            </View>
          ))}
        </View>
      )}
    </TitledCard>
  );
}

const useStyles = createStyleHook((colors) => ({
  rows: { gap: SPACING.sm },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  name: { flex: 2 },
  wideName: { flex: 4 },
  track: { backgroundColor: colors.neutralTint, borderRadius: RADIUS.pill, flex: 3, height: 8 },
  bar: { backgroundColor: colors.primary, borderRadius: RADIUS.pill, height: 8 },
  count: { fontWeight: '700', minWidth: 18, textAlign: 'right' },
}));
