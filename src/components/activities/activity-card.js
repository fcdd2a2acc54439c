import { StyleSheet, View } from 'react-native';

import { CategoryTile } from '@/components/category-tile';
import { StatusChip } from '@/components/status-chip';
import { Text } from '@/components/text';
import { SPACING } from '@/theme/tokens';

const TEXT_MIN_WIDTH = 140;

/** The content of an assignment's card, sent or not. `chip` holds the props of its `StatusChip`. */
export function ActivityCard({ category, title, details, chip, note, accessory, children }) {
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <View accessible aria-label={`${title}, ${chip.label}, ${details}`} role="group" style={styles.summary}>
          <CategoryTile category={category} />
          <View style={styles.textAndChip}>
            <View style={styles.text}>
              <Text variant="bodyMedium">{title}</Text>
              <Text variant="secondary">{details}</Text>
            </View>
            <StatusChip {...chip} />
          </View>
        </View>
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
      {note ? (
        <Text color="secondaryText" numberOfLines={2} variant="note">
          “{note}”
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  header: { alignItems: 'center', flexDirection: 'row' },
  summary: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACING.md },
  // On a narrow screen the chip wraps below the text.
  textAndChip: { alignItems: 'center', flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  text: { flexBasis: TEXT_MIN_WIDTH, flexGrow: 1, flexShrink: 1, gap: 2 },
  accessory: { marginLeft: -SPACING.xs, marginRight: -SPACING.lg },
});
