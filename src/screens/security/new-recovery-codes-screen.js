import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { replaceRecoveryCodes } from '@/api/account-security';
import { useApiClient } from '@/api/api-client-context';
import { usePractitioner } from '@/api/practitioner';
import { DetailHeader } from '@/components/detail-header';
import { ReauthenticationStep } from '@/components/security/reauthentication-step';
import { recoveryCodesIssued } from '@/store/recovery-codes-slice';

export function NewRecoveryCodesScreen() {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const dispatch = useDispatch();
  const { data: practitioner, refetch: refetchPractitioner } = usePractitioner();

  // The setup gate shows stored codes until the user confirms saving them, so closing the app does not lose them.
  async function issueCodes(reauthenticationToken) {
    const { recoveryCodes } = await replaceRecoveryCodes(apiClient, reauthenticationToken);

    refetchPractitioner();
    dispatch(recoveryCodesIssued(recoveryCodes));
  }

  return (
    <ReauthenticationStep
      buttonLabel={t('security.recoveryCodes.start')}
      header={<DetailHeader title={t('auth.recoveryCodes.header')} />}
      icon="lifebuoy"
      message={t('security.recoveryCodes.message')}
      title={t('security.recoveryCodes.remaining', { count: practitioner.remainingRecoveryCodeCount })}
      onStart={issueCodes}
    />
  );
}
