import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { SPACING } from '@/theme/tokens';

/** A field's label above it, and its error or hint and its counter below it. */
export function FieldFrame({ label, hint, errorMessage, counter, style, children }) {
  const description = errorMessage ?? hint;

  useAnnouncement(errorMessage);

  return (
    <View style={[styles.frame, style]}>
      <Text variant="label">{label}</Text>
      {children}
      {description || counter ? (
        <View style={styles.footer}>
          <Text
            color={errorMessage ? 'danger' : undefined}
            role={errorMessage ? 'alert' : undefined}
            style={styles.description}
            variant="secondary"
          >
            {description}
          </Text>
          {counter ? <Text variant="secondary">{counter}</Text> : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  footer: { flexDirection: 'row', gap: SPACING.md },
  description: { flex: 1 },
});
