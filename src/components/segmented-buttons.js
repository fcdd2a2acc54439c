import { View } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyleHook } from '@/theme/create-style-hook';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

/** `options` is a list of `{ value, label }`. */
export function SegmentedButtons({ label, options, value, onChange }) {
  const styles = useStyles();

  return (
    <View aria-label={label} role="radiogroup" style={styles.group}>
      {options.map((option, index) => {
        const isSelected = option.value === value;

        return (
          <Touchable
            key={option.value}
            aria-checked={isSelected}
            role="radio"
            style={[styles.segment, index > 0 && styles.divided, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            <Text isCentered color={isSelected ? 'onPrimary' : 'text'} variant="label">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: {
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    flexDirection: 'row',
    overflow: 'hidden',
  },
  segment: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, padding: SPACING.xs },
  divided: { borderLeftColor: colors.cardBorder, borderLeftWidth: 1 },
  selected: { backgroundColor: colors.primary },
}));
