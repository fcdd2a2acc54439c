import { useTranslation } from 'react-i18next';

import { useApiClient } from '@/api/api-client-context';
import { resendEmailCode, verifyEmail } from '@/api/auth';
import { AuthStep } from '@/components/auth/auth-step';
import { CodeForm } from '@/components/auth/code-form';
import { ResendCodeButton } from '@/components/auth/resend-code-button';
import { DetailHeader } from '@/components/detail-header';
import { Text } from '@/components/text';
import { ROUTES } from '@/navigation/routes';

export function VerifyEmailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const { challengeToken, email } = route.params;

  async function submitCode(code) {
    const challenge = await verifyEmail(apiClient, { challengeToken, code });
    // The account now exists, so going back leads to Sign in, where enrollment resumes.
    navigation.reset({
      index: 1,
      routes: [
        { name: ROUTES.SIGN_IN, params: { email } },
        { name: ROUTES.ENROLL_AUTHENTICATOR, params: challenge },
      ],
    });
  }

  async function resendCode() {
    navigation.setParams(await resendEmailCode(apiClient, challengeToken));
  }

  return (
    <AuthStep
      header={<DetailHeader title={t('auth.verifyEmail.header')} />}
      icon="email-outline"
      message={t('auth.verifyEmail.message', { email })}
      title={t('auth.verifyEmail.title')}
    >
      <CodeForm key={challengeToken} onRestart={navigation.goBack} onSubmit={submitCode} />
      <ResendCodeButton email={email} onResend={resendCode} />
      <Text isCentered variant="secondary">
        {t('auth.verifyEmail.help')}
      </Text>
    </AuthStep>
  );
}
