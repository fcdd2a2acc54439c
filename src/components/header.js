import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { createStyleHook } from '@/theme/create-style-hook';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

/**
 * With `onBack`, a detail header with a centered title; without it, a root header with a large title. `children`
 * replace the title. `action` is `{ icon, label, onPress, isDisabled? }`.
 */
export function Header({ title, onBack, action, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={styles.row}>
        {onBack ? (
          <IconButton color="onHeader" icon="chevron-left" iconSize={30} label={t('common.back')} onPress={onBack} />
        ) : null}
        <View style={[styles.content, !onBack && styles.rootContent]}>
          {children ?? (
            <Text
              color="onHeader"
              isCentered={!!onBack}
              numberOfLines={1}
              role="heading"
              variant={onBack ? 'title' : 'rootTitle'}
            >
              {title}
            </Text>
          )}
        </View>
        <View style={styles.action}>{action ? <IconButton color="onHeader" {...action} /> : null}</View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { backgroundColor: colors.header },
  row: { alignItems: 'center', flexDirection: 'row', minHeight: 56, paddingHorizontal: SPACING.xs },
  content: { flex: 1, paddingVertical: SPACING.xs },
  rootContent: { paddingLeft: SPACING.md },
  action: { width: MIN_TOUCH_SIZE },
}));
