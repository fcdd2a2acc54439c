import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { RADIUS } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

const MAX_DISPLAYED_COUNT = 99;

/** Decorative: the enclosing control's label states the count. */
export function NumericBadge({ count, tone = 'danger', style }) {
  const colors = useColors();

  if (!count) {
    return null;
  }

  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors[tone] }, style]}>
      <Text color="onPrimary" maxFontSizeMultiplier={1.2} numberOfLines={1} variant="caption">
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', borderRadius: RADIUS.pill, minWidth: 18, paddingHorizontal: 5, paddingVertical: 1 },
});
