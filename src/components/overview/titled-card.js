import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { SPACING } from '@/theme/tokens';

/** `action` is `{ label, onPress }`. Rows that span the card set `isPadded` to false. */
export function TitledCard({ title, action, isPadded = true, children }) {
  return (
    <Card isPadded={false}>
      <View style={styles.header}>
        <Text role="heading" style={styles.title} variant="bodyBold">
          {title}
        </Text>
        {action ? <Button isCompact variant="text" {...action} /> : null}
      </View>
      <View style={isPadded ? styles.padded : null}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: 48,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
  padded: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: 0 },
});
