import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';

const LABEL_HEIGHT = 24;
const LABEL_WIDTH = 128;
const OFFSETS_BY_ALIGNMENT = { left: 0, center: LABEL_WIDTH / 2, right: LABEL_WIDTH };

/** Screen readers read the chart as `summary`. `children` is a function of the available width. */
export function ChartFrame({ summary, height, children }) {
  const [width, setWidth] = useState(0);

  return (
    <View
      accessible
      aria-label={summary}
      role="img"
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 ? children(width) : null}
    </View>
  );
}

/** Text at a point of a `ChartFrame`. Unlike SVG text, it follows the system's font and text size. */
export function ChartLabel({ x, y, align = 'center', color = 'secondaryText', children }) {
  return (
    <View style={[styles.label, { left: x - OFFSETS_BY_ALIGNMENT[align], top: y - LABEL_HEIGHT / 2 }]}>
      <Text color={color} maxFontSizeMultiplier={1.2} numberOfLines={1} style={{ textAlign: align }} variant="caption">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { height: LABEL_HEIGHT, justifyContent: 'center', position: 'absolute', width: LABEL_WIDTH },
});
