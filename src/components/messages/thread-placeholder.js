import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

/** Replaces the message list. A skeleton is aligned to the bottom, where the messages will appear. */
export function ThreadPlaceholder({ children }) {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.frame}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'flex-end', padding: SPACING.lg },
});
