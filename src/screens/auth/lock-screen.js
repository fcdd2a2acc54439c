import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SwitchAccountButton } from '@/components/auth/switch-account-button';
import { UnlockPasswordForm } from '@/components/auth/unlock-password-form';
import { Button } from '@/components/button';
import { Logo } from '@/components/logo';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useBiometricPrompt } from '@/security/use-biometric-prompt';
import { useBiometricType } from '@/security/use-biometric-type';
import { useBlockHiddenInput } from '@/security/use-block-hidden-input';
import { useUnlock } from '@/security/use-unlock';
import { SPACING } from '@/theme/tokens';

export function LockScreen() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { biometricType, isPending } = useBiometricType();
  const { unlockWithBiometrics, unlockWithPassword } = useUnlock();
  const [isPasswordChosen, setIsPasswordChosen] = useState(false);
  const showsPasswordForm = isPasswordChosen || (!isPending && !biometricType);

  useAnnouncement(t('lock.title'));
  useBlockHiddenInput();
  const showBiometricPrompt = useBiometricPrompt({
    isAvailable: !!biometricType && !isPasswordChosen,
    authenticate: unlockWithBiometrics,
  });

  return (
    <Screen background="header" hasOfflineBanner={false}>
      <ScrollBody contentStyle={[styles.content, { paddingTop: top }]}>
        <View style={styles.brand}>
          <Logo />
          <Text isCentered color="onHeader" role="heading" style={styles.title} variant="rootTitle">
            {t('lock.title')}
          </Text>
          <Text isCentered color="onHeader">
            {t('lock.message')}
          </Text>
        </View>
        {showsPasswordForm ? <UnlockPasswordForm autoFocus={isPasswordChosen} onSubmit={unlockWithPassword} /> : null}
        {biometricType ? (
          <Button
            icon={biometricType === 'faceId' ? 'face-recognition' : 'fingerprint'}
            label={t(`lock.unlockWith.${biometricType}`)}
            variant={showsPasswordForm ? 'inverseText' : 'inverse'}
            onPress={showBiometricPrompt}
          />
        ) : null}
        {biometricType && !showsPasswordForm ? (
          <Button label={t('lock.usePassword')} variant="inverseText" onPress={() => setIsPasswordChosen(true)} />
        ) : null}
        <SwitchAccountButton variant="inverseText" />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.xl },
  brand: { alignItems: 'center', flexGrow: 1, gap: SPACING.md, justifyContent: 'center', paddingVertical: SPACING.xl },
  title: { marginTop: SPACING.md },
});
