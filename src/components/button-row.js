import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

const MIN_BUTTON_WIDTH = 120;

/** Buttons of equal width, side by side. They stack when a row cannot give each its minimum width. */
export function ButtonRow({ children }) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1 },
});
