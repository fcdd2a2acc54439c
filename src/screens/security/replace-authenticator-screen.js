import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAuthenticator, startAuthenticatorReplacement } from '@/api/account-security';
import { useApiClient } from '@/api/api-client-context';
import { AuthStep } from '@/components/auth/auth-step';
import { AuthenticatorEnrollment } from '@/components/auth/authenticator-enrollment';
import { DetailHeader } from '@/components/detail-header';
import { ReauthenticationStep } from '@/components/security/reauthentication-step';
import { useLeaveScreen } from '@/navigation/use-leave-screen';
import { useSnackbar } from '@/toast/use-snackbar';

export function ReplaceAuthenticatorScreen() {
  const { t } = useTranslation();
  const { closeScreen } = useLeaveScreen();
  const apiClient = useApiClient();
  const { showMessage } = useSnackbar();
  const [enrollment, setEnrollment] = useState(null);
  const header = <DetailHeader title={t('security.authenticator.header')} />;

  async function startEnrollment(reauthenticationToken) {
    setEnrollment(await startAuthenticatorReplacement(apiClient, reauthenticationToken));
  }

  async function confirmCode(code) {
    await confirmAuthenticator(apiClient, { challengeToken: enrollment.challengeToken, code });
    closeScreen();
    showMessage(t('security.authenticator.replaced'));
  }

  if (!enrollment) {
    return (
      <ReauthenticationStep
        buttonLabel={t('security.authenticator.start')}
        header={header}
        icon="shield-key-outline"
        message={t('security.authenticator.message')}
        title={t('security.authenticator.title')}
        onStart={startEnrollment}
      />
    );
  }

  return (
    <AuthStep header={header} message={t('security.authenticator.enrollMessage')} title={t('auth.enroll.title')}>
      <AuthenticatorEnrollment
        totpUri={enrollment.totpUri}
        onRestart={() => setEnrollment(null)}
        onSubmit={confirmCode}
      />
    </AuthStep>
  );
}
