import { StyleSheet, View } from 'react-native';

import { StatusChip } from '@/components/status-chip';
import { SPACING } from '@/theme/tokens';

/** Wrapping status chips. `chips` is a list of `StatusChip` props with distinct labels. */
export function ChipRow({ chips }) {
  if (chips.length === 0) {
    return null;
  }

  return (
    <View style={styles.row}>
      {chips.map((chip) => (
        <StatusChip key={chip.label} {...chip} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: SPACING.xs },
});
