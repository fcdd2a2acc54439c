import { View } from 'react-native';

import { createStyleHook } from '@/theme/create-style-hook';
import { RADIUS, SPACING } from '@/theme/tokens';

export function Card({ isPadded = true, style, ...viewProps }) {
  const styles = useStyles();

  return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}

const useStyles = createStyleHook((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.cardBorder,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  padded: { gap: SPACING.sm, padding: SPACING.lg },
}));
