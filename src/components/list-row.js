import { StyleSheet, View } from 'react-native';

import { DetailsText } from '@/components/details-text';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { SPACING } from '@/theme/tokens';
import { joinPhrases } from '@/utils/text';

// Below this width, relative to the text size, a `leading` tile would make words break.
const MIN_WINDOW_WIDTH_WITH_TILE = 260;

/**
 * `trailing` is display-only and part of the row's touch target. `accessory` is a control of its own beside that target,
 * because screen readers cannot reach a control nested in another.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  accessory,
  hasChevron = false,
  titleVariant = 'body',
  titleColor,
  onPress,
  ...rowProps
}) {
  const tile = useIsNarrowWindow(MIN_WINDOW_WIDTH_WITH_TILE) ? null : leading;
  const Container = onPress ? Touchable : View;

  return (
    <View style={styles.row}>
      <Container
        accessible
        aria-label={onPress ? joinPhrases(title, subtitle) : undefined}
        style={[styles.main, !!accessory && styles.mainBesideAccessory]}
        onPress={onPress}
        {...rowProps}
      >
        {icon ? <Icon color={titleColor} name={icon} /> : tile}
        <View style={styles.text}>
          <Text color={titleColor} variant={titleVariant}>
            {title}
          </Text>
          {subtitle ? <DetailsText>{subtitle}</DetailsText> : null}
        </View>
        {trailing}
        {hasChevron ? <Icon name="chevron-right" /> : null}
      </Container>
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  main: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  mainBesideAccessory: { paddingRight: SPACING.sm },
  text: { flex: 1, gap: 2 },
  accessory: { paddingRight: SPACING.md },
});
