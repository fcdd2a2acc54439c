import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

export function StatusChip({ label, tone = 'neutral', icon, isSolid = false }) {
  const colors = useColors();
  const foreground = isSolid ? 'onPrimary' : tone;

  return (
    <View style={[styles.chip, { backgroundColor: colors[isSolid ? tone : `${tone}Tint`] }]}>
      {icon ? <Icon color={foreground} name={icon} size={14} /> : null}
      <Text color={foreground} style={styles.label} variant="caption">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
  },
  label: { flexShrink: 1 },
});
