import { StyleSheet, View } from 'react-native';

import { CategoryTile } from '@/components/category-tile';
import { ChipRow } from '@/components/chip-row';
import { DetailsText } from '@/components/details-text';
import { StatusChip } from '@/components/status-chip';
import { Text } from '@/components/text';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { SPACING } from '@/theme/tokens';

/** The content of an assignment's card, sent or not. `chip` holds the props of its `StatusChip`. */
export function AssignmentCardLayout({ category, isMeasure, title, details, chip, note, accessory, children }) {
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <View accessible aria-label={`${title}, ${chip.label}, ${details}`} role="group" style={styles.summary}>
          <CategoryTile category={category} isMeasure={isMeasure} />
          <View style={styles.text}>
            <View style={styles.titleRow}>
              <Text style={styles.title} variant="bodyMedium">
                {title}
              </Text>
              {isNarrowWindow ? null : <StatusChip {...chip} />}
            </View>
            <DetailsText>{details}</DetailsText>
            {isNarrowWindow ? <ChipRow chips={[chip]} /> : null}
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
  header: { flexDirection: 'row' },
  summary: { flex: 1, flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  titleRow: { alignItems: 'flex-start', flexDirection: 'row', gap: SPACING.sm },
  title: { flex: 1 },
  // Centers the button on the first line of the title.
  accessory: { marginLeft: -SPACING.xs, marginRight: -SPACING.lg, marginTop: -11 },
});
