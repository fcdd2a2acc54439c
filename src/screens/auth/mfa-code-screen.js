import { useTranslation } from 'react-i18next';

import { useSignInFlow } from '@/auth/sign-in-flow';
import { AuthStep } from '@/components/auth/auth-step';
import { CodeForm } from '@/components/auth/code-form';
import { Button } from '@/components/button';
import { DetailHeader } from '@/components/detail-header';
import { ROUTES } from '@/navigation/routes';

export function MfaCodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { completeSignIn } = useSignInFlow();
  const { challengeToken } = route.params;

  return (
    <AuthStep
      header={<DetailHeader title={t('auth.mfa.header')} />}
      icon="shield-key-outline"
      message={t('auth.mfa.message')}
      title={t('auth.mfa.title')}
    >
      <CodeForm onRestart={navigation.popToTop} onSubmit={(code) => completeSignIn({ challengeToken, code })} />
      <Button
        isCompact
        label={t('auth.mfa.useRecoveryCode')}
        variant="text"
        onPress={() => navigation.navigate(ROUTES.RECOVERY_CODE, { challengeToken })}
      />
    </AuthStep>
  );
}
