import { ScrollView, StyleSheet } from 'react-native';

import { useBottomInset } from '@/hooks/use-bottom-inset';
import { SPACING } from '@/theme/tokens';

/** Scrolling content with the standard padding and gap. */
export function ScrollBody({ contentStyle, ...scrollViewProps }) {
  const bottomInset = useBottomInset();

  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + bottomInset }, contentStyle]}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
});
