import { StyleSheet, View } from 'react-native';

import { CategoryTile } from '@/components/category-tile';
import { DetailsText } from '@/components/details-text';
import { Text } from '@/components/text';
import { SPACING } from '@/theme/tokens';

/** `template` can also be an assignment, which has the same title, category and measure. */
export function TemplateHeading({ template: { title, category, measure }, subtitle, titleLineCount = 3 }) {
  return (
    <View style={styles.heading}>
      <CategoryTile category={category} isMeasure={!!measure} />
      <View style={styles.text}>
        <Text numberOfLines={titleLineCount} role="heading" variant="heading">
          {title}
        </Text>
        <DetailsText>{subtitle}</DetailsText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
