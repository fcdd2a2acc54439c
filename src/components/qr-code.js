import { View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { createStyleHook } from '@/theme/create-style-hook';
import { LIGHT_COLORS, RADIUS, SPACING } from '@/theme/tokens';

/** Dark on light in both themes, because many scanners cannot read an inverted code. */
export function QrCode({ value, label, size }) {
  const styles = useStyles();

  return (
    <View accessible aria-label={label} role="img" style={styles.frame}>
      <QrCodeSvg backgroundColor={LIGHT_COLORS.surface} color={LIGHT_COLORS.text} size={size} value={value} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    alignSelf: 'center',
    backgroundColor: LIGHT_COLORS.surface,
    borderColor: colors.cardBorder,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    padding: SPACING.lg,
  },
}));
