import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FilterChip } from '@/components/filter-chip';
import { SPACING } from '@/theme/tokens';

import { FieldFrame } from './field-frame';

const MIN_COLUMN_WIDTH = 124;

/** One choice among `options`, a list of `{ value, label }` that is too long for `SegmentedField`. */
export function ChipField({ control, name, label, hint, options, hasTwoColumns = false }) {
  const { field, fieldState } = useController({ control, name });
  const { fontScale } = useWindowDimensions();

  return (
    <FieldFrame errorMessage={fieldState.error?.message} hint={hint} label={label}>
      <View aria-label={label} role="radiogroup" style={styles.chips}>
        {options.map((option) => (
          <FilterChip
            key={option.value}
            isSelected={option.value === field.value}
            label={option.label}
            style={hasTwoColumns ? [styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }] : null}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, minWidth: '45%' },
});
