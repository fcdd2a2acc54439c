import { Text as NativeText } from 'react-native';

import { TYPOGRAPHY } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

/** `variant` is a key of `TYPOGRAPHY` and `color` a key of the palette. */
export function Text({ variant = 'body', color, isCentered = false, style, ...textProps }) {
  const colors = useColors();
  const colorName = color ?? (variant === 'secondary' ? 'secondaryText' : 'text');

  return (
    <NativeText
      style={[TYPOGRAPHY[variant], { color: colors[colorName] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
