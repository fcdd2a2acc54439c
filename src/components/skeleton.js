import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/row-group';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';
import { useIsMotionReduced } from '@/theme/use-is-motion-reduced';

const PULSE_DURATION_MS = 800;

/** Pulses its `SkeletonBlock`s and reads as one "Loading" element. */
export function Skeleton({ children }) {
  const { t } = useTranslation();
  const isMotionReduced = useIsMotionReduced();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }

    const createFade = (toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true, isInteraction: false });
    const pulse = Animated.loop(Animated.sequence([createFade(0.55), createFade(1)]));

    pulse.start();

    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      aria-label={t('common.loading')}
      role="progressbar"
      style={[styles.skeleton, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = '100%', height = 14, borderRadius = RADIUS.control, style }) {
  const colors = useColors();

  return <View style={[{ backgroundColor: colors.neutralTint, borderRadius, height, width }, style]} />;
}

export function ListSkeleton({ rowCount = 6, isLeadingRound = false }) {
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock borderRadius={isLeadingRound ? RADIUS.pill : RADIUS.card} height={44} width={44} />
            <View style={styles.lines}>
              <SkeletonBlock width={index % 2 ? '45%' : '60%'} />
              <SkeletonBlock height={10} width={index % 2 ? '75%' : '40%'} />
            </View>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg },
  lines: { flex: 1, gap: SPACING.sm },
});
