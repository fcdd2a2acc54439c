import { View } from 'react-native';

import { useBottomInset } from '@/hooks/use-bottom-inset';
import { createStyleHook } from '@/theme/create-style-hook';
import { SPACING } from '@/theme/tokens';

export function BottomBar({ children, style }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return <View style={[styles.bar, style, { paddingBottom: Math.max(bottomInset, SPACING.md) }]}>{children}</View>;
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    backgroundColor: colors.surface,
    borderTopColor: colors.cardBorder,
    borderTopWidth: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
}));
