import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/icon-tile';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { Text } from '@/components/text';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { SPACING } from '@/theme/tokens';

/** One step of signing in or setting up an account: an optional icon, a title and a message above `children`. */
export function AuthStep({ header, icon, title, message, footer, children }) {
  const isShortWindow = useIsShortWindow();

  return (
    <Screen background="surface" footer={footer} hasOfflineBanner={false} header={header}>
      <ScrollBody contentStyle={styles.content}>
        <View style={styles.introduction}>
          {icon && !isShortWindow ? (
            <View style={styles.icon}>
              <IconTile isRound icon={icon} size={96} />
            </View>
          ) : null}
          <Text isCentered role="heading" variant="heading">
            {title}
          </Text>
          <Text isCentered color="secondaryText">
            {message}
          </Text>
        </View>
        {children}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xl },
  introduction: { gap: SPACING.sm },
  icon: { alignItems: 'center', paddingBottom: SPACING.sm, paddingTop: SPACING.md },
});
