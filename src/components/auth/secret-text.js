import { Platform, StyleSheet } from 'react-native';

import { Text } from '@/components/text';

/** Selectable monospace text, for keys and codes that people copy by hand. */
export function SecretText(textProps) {
  return <Text selectable style={styles.text} {...textProps} />;
}

const styles = StyleSheet.create({
  text: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
