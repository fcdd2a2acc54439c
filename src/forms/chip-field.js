import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FilterChip } from '@/components/filter-chip';
import { SPACING } from '@/theme/tokens';

import { FieldFrame } from './field-frame';

/** One choice among `options`, a list of `{ value, label }` that is too long for `SegmentedField`. */
export function ChipField({ control, name, label, hint, options }) {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldFrame errorMessage={fieldState.error?.message} hint={hint} label={label}>
      <View aria-label={label} role="radiogroup" style={styles.chips}>
        {options.map((option) => (
          <FilterChip
            key={option.value}
            isSelected={option.value === field.value}
            label={option.label}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' },
});
