import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/card';
import { Figure } from '@/components/entries/figure';
import { Text } from '@/components/text';
import { SPACING } from '@/theme/tokens';

const MIN_CARD_WIDTH = 120;
const ABSENT_VALUE = '–';

/** Lays out `FigureCard`s side by side. They stack when a row cannot give each its minimum width. */
export function FigureRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

/** One statistic, which screen readers read as `summary`. `value` is null when there is none. */
export function FigureCard({ title, value, maximum, graphic, summary, children }) {
  const { fontScale } = useWindowDimensions();

  return (
    <Card accessible aria-label={summary} role="img" style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}>
      <View style={styles.figure}>
        <View style={styles.text}>
          <Text variant="secondary">{title}</Text>
          <Figure maximum={value === null ? null : maximum} value={value ?? ABSENT_VALUE} />
        </View>
        {graphic}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: { flexGrow: 1, gap: 2, paddingRight: SPACING.md, paddingVertical: 14 },
  figure: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap' },
  text: { flexGrow: 1 },
});
