import { View } from 'react-native';

import { Logo } from '@/components/logo';
import { createStyleHook } from '@/theme/create-style-hook';
import { SPACING } from '@/theme/tokens';

export function SplashScreen({ children }) {
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      <Logo />
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { alignItems: 'center', backgroundColor: colors.header, flex: 1, gap: SPACING.xl, justifyContent: 'center' },
}));
