import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';

export function IconButton({
  icon,
  label,
  color = 'secondaryText',
  iconSize = 24,
  isDisabled = false,
  style,
  onPress,
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled, style]}
      onPress={onPress}
    >
      <Icon color={color} name={icon} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
  disabled: { opacity: 0.4 },
});
