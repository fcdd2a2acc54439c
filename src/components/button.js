import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Spinner } from '@/components/spinner';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { FIELD_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  outline: { border: 'primary', foreground: 'primary' },
  tonal: { background: 'primaryTint', foreground: 'primary' },
  text: { foreground: 'primary' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  dangerText: { foreground: 'danger' },
  inverse: { background: 'onHeader', foreground: 'header' },
  inverseText: { foreground: 'onHeader' },
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const { background, border, foreground } = VARIANTS[variant];

  return (
    <Touchable
      aria-busy={isLoading}
      aria-label={label}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        border && { borderColor: colors[border], borderWidth: 1 },
        isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading ? <Spinner aria-hidden color={foreground} /> : null}
      {icon && !isLoading ? <Icon color={foreground} name={icon} size={20} /> : null}
      <Text isCentered color={foreground} style={styles.label} variant={isCompact ? 'label' : 'bodyMedium'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  compact: { gap: SPACING.xs, minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
