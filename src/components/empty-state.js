import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/icon-tile';
import { Text } from '@/components/text';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { SPACING } from '@/theme/tokens';

/** `children` are the actions that resolve the state. */
export function EmptyState({ icon, tone, title, message, children }) {
  const isShortWindow = useIsShortWindow();

  return (
    <View style={[styles.state, isShortWindow && styles.compactState]}>
      <IconTile isRound icon={icon} size={isShortWindow ? 56 : 96} tone={tone} />
      <View style={styles.text}>
        <Text isCentered role="heading" variant="heading">
          {title}
        </Text>
        {message ? (
          <Text isCentered color="secondaryText">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', flexGrow: 1, gap: SPACING.lg, justifyContent: 'center', padding: SPACING.xl },
  compactState: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  text: { alignSelf: 'stretch', gap: SPACING.sm },
  actions: { gap: SPACING.xs, maxWidth: '100%', minWidth: 160 },
});
