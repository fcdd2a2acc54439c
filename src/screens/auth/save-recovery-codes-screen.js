import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { AuthStep } from '@/components/auth/auth-step';
import { RecoveryCodeList } from '@/components/auth/recovery-code-list';
import { RecoveryCodesConfirmation } from '@/components/auth/recovery-codes-confirmation';
import { Header } from '@/components/header';
import { recoveryCodesSaved } from '@/store/recovery-codes-slice';

export function SaveRecoveryCodesScreen({ recoveryCodes }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return (
    <AuthStep
      footer={
        <RecoveryCodesConfirmation
          buttonLabel={t('common.continue')}
          onConfirm={() => dispatch(recoveryCodesSaved())}
        />
      }
      header={<Header title={t('auth.recoveryCodes.header')} />}
      message={t('auth.recoveryCodes.message')}
      title={t('auth.recoveryCodes.title')}
    >
      <RecoveryCodeList recoveryCodes={recoveryCodes} />
    </AuthStep>
  );
}
