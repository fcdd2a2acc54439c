import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '@/components/logo';
import { Text } from '@/components/text';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { createStyleHook } from '@/theme/create-style-hook';
import { SPACING } from '@/theme/tokens';

export function BrandBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();

  if (isShortWindow) {
    return (
      <View style={[styles.banner, styles.compactBanner]}>
        <Logo width={48} />
        <Text color="onHeader" variant="rootTitle">
          {t('auth.appName')}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.banner}>
      <Logo />
      <Text color="onHeader" style={styles.name} variant="figure">
        {t('auth.appName')}
      </Text>
      <Text isCentered color="onHeader">
        {t('auth.tagline')}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    alignItems: 'center',
    backgroundColor: colors.header,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 40,
  },
  compactBanner: { flexDirection: 'row', gap: SPACING.md, justifyContent: 'center', paddingVertical: SPACING.lg },
  name: { fontSize: 32, lineHeight: 38, marginTop: SPACING.lg },
}));
