import { useTranslation } from 'react-i18next';

import { useSignInFlow } from '@/auth/sign-in-flow';
import { AuthStep } from '@/components/auth/auth-step';
import { AuthenticatorEnrollment } from '@/components/auth/authenticator-enrollment';
import { DetailHeader } from '@/components/detail-header';

export function EnrollAuthenticatorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { completeSignIn } = useSignInFlow();
  const { challengeToken, totpUri } = route.params;

  return (
    <AuthStep
      header={<DetailHeader title={t('auth.enroll.header')} />}
      message={t('auth.enroll.message')}
      title={t('auth.enroll.title')}
    >
      <AuthenticatorEnrollment
        totpUri={totpUri}
        onRestart={navigation.popToTop}
        onSubmit={(code) => completeSignIn({ challengeToken, code })}
      />
    </AuthStep>
  );
}
