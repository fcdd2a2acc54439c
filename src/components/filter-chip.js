import { Pressable, View } from 'react-native';

import { Text } from '@/components/text';
import { createStyleHook } from '@/theme/create-style-hook';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

export function FilterChip({ label, isSelected, role = 'radio', style, onPress }) {
  const styles = useStyles();

  return (
    <Pressable
      aria-checked={isSelected}
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={onPress}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text isCentered color={isSelected ? 'onPrimary' : 'text'} variant="label">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
  },
  pressed: { opacity: 0.6 },
  chip: {
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
