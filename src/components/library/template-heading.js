import { StyleSheet, View } from 'react-native';

import { CategoryTile } from '@/components/category-tile';
import { Text } from '@/components/text';
import { SPACING } from '@/theme/tokens';

export function TemplateHeading({ category, title, subtitle, titleLineCount = 3 }) {
  return (
    <View style={styles.heading}>
      <CategoryTile category={category} />
      <View style={styles.text}>
        <Text numberOfLines={titleLineCount} role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="secondary">{subtitle}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
