import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

export function CheckboxRow({ label, isChecked, onChange }) {
  return (
    <Touchable
      aria-checked={isChecked}
      aria-label={label}
      role="checkbox"
      style={styles.row}
      onPress={() => onChange(!isChecked)}
    >
      <Icon
        color={isChecked ? 'primary' : 'secondaryText'}
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
      />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  label: { flex: 1 },
});
