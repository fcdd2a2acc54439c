import { StyleSheet } from 'react-native';

import { Text } from '@/components/text';
import { SPACING } from '@/theme/tokens';

export function SectionTitle({ title, style }) {
  return (
    <Text color="secondaryText" role="heading" style={[styles.title, style]} variant="label">
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { fontWeight: '700', paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
});
