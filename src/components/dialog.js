import { ScrollView, View } from 'react-native';

import { Overlay } from '@/components/overlay';
import { OverlayHeading } from '@/components/overlay-heading';
import { Text } from '@/components/text';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { createStyleHook } from '@/theme/create-style-hook';
import { RADIUS, SPACING } from '@/theme/tokens';

/** A centered dialog, open while mounted. `actions` are its buttons, stacked, and stay visible while the content scrolls. */
export function Dialog({ title, message, actions, onDismiss, children }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <Overlay bottomMargin={bottomInset + SPACING.sm} label={title} wrapperStyle={styles.wrapper} onDismiss={onDismiss}>
      <View style={styles.panel}>
        <ScrollView persistentScrollbar contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <OverlayHeading>
            <Text role="heading" variant="heading">
              {title}
            </Text>
          </OverlayHeading>
          {message ? <Text color="secondaryText">{message}</Text> : null}
          {children}
        </ScrollView>
        <View style={styles.actions}>{actions}</View>
      </View>
    </Overlay>
  );
}

const useStyles = createStyleHook((colors) => ({
  wrapper: { paddingHorizontal: SPACING.xl },
  panel: {
    backgroundColor: colors.surface,
    borderColor: colors.cardBorder,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    flexShrink: 1,
  },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.sm },
  actions: { gap: SPACING.sm, paddingBottom: SPACING.lg, paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
}));
