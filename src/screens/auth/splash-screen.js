import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '@/components/logo';
import { createStyleHook } from '@/theme/create-style-hook';
import { SPACING } from '@/theme/tokens';

export function SplashScreen({ children }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      <View accessible aria-label={t('auth.appName')} role="heading">
        <Logo />
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { alignItems: 'center', backgroundColor: colors.header, flex: 1, gap: SPACING.xl, justifyContent: 'center' },
}));
