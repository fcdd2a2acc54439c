import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/icon';
import { NumericBadge } from '@/components/numeric-badge';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { SPACING } from '@/theme/tokens';

// The narrowest window in which every label fits its tab at the default text size.
const MIN_WINDOW_WIDTH = 310;

/** One tab of either tab bar. `icon` names a filled icon that has an `-outline` variant. */
export function TabButton({ label, icon, badgeCount, isSelected, onPress }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const color = isSelected ? 'primary' : 'secondaryText';

  return (
    <Touchable
      aria-label={badgeCount ? t('common.tabs.withCount', { label, count: badgeCount }) : label}
      aria-selected={isSelected}
      role="tab"
      style={styles.tab}
      onPress={onPress}
    >
      <View style={styles.icon}>
        <Icon color={color} name={isSelected ? icon : `${icon}-outline`} size={24} />
        <NumericBadge count={badgeCount} style={styles.badge} />
      </View>
      <Text
        adjustsFontSizeToFit
        color={color}
        maxFontSizeMultiplier={Math.max(1, width / MIN_WINDOW_WIDTH)}
        numberOfLines={1}
        variant="caption"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { alignItems: 'center', flex: 1, gap: 2, justifyContent: 'center', minHeight: 56, paddingVertical: SPACING.xs },
  icon: { alignItems: 'center', width: 64 },
  badge: { left: 36, position: 'absolute', top: -3 },
});
