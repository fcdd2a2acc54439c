import { ScrollView, View } from 'react-native';

import { Overlay } from '@/components/overlay';
import { Text } from '@/components/text';
import { createStyleHook } from '@/theme/create-style-hook';
import { RADIUS, SPACING } from '@/theme/tokens';

/** A centered dialog, open while mounted. `actions` are its buttons, stacked. */
export function Dialog({ title, message, actions, onDismiss, children }) {
  const styles = useStyles();

  return (
    <Overlay label={title} wrapperStyle={styles.wrapper} onDismiss={onDismiss}>
      <View style={styles.panel}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text color="secondaryText">{message}</Text> : null}
          {children}
          <View style={styles.actions}>{actions}</View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStyleHook((colors) => ({
  wrapper: { paddingHorizontal: SPACING.xl },
  panel: { backgroundColor: colors.surface, borderRadius: RADIUS.sheet, flexShrink: 1 },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.lg },
  actions: { gap: SPACING.sm, paddingTop: SPACING.sm },
}));
