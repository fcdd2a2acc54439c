import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { changePassword } from '@/api/account-security';
import { useApiClient } from '@/api/api-client-context';
import { reauthenticate } from '@/api/auth';
import { AuthStep } from '@/components/auth/auth-step';
import { DetailHeader } from '@/components/detail-header';
import { PasswordField } from '@/forms/password-field';
import { createNewPasswordRule, createPasswordRule, PASSWORD_MIN_LENGTH } from '@/forms/rules';
import { SubmitControls } from '@/forms/submit-controls';
import { useDiscardGuard } from '@/forms/use-discard-guard';
import { useFormSubmission } from '@/forms/use-form-submission';
import { useValidatedForm } from '@/forms/use-validated-form';
import { useLeaveScreen } from '@/navigation/use-leave-screen';
import { useUpdatePasswordVerifier } from '@/security/use-update-password-verifier';
import { useSnackbar } from '@/toast/use-snackbar';

const FIELD_NAMES_BY_ERROR_CODE = { invalid_credentials: 'currentPassword', password_too_common: 'newPassword' };

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const { closeScreen } = useLeaveScreen();
  const apiClient = useApiClient();
  const { showMessage } = useSnackbar();
  const updatePasswordVerifier = useUpdatePasswordVerifier();
  const form = useValidatedForm(
    object({ currentPassword: createPasswordRule(), newPassword: createNewPasswordRule() }),
    { currentPassword: '', newPassword: '' },
  );
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  async function savePassword({ currentPassword, newPassword }) {
    await changePassword(apiClient, await reauthenticate(apiClient, currentPassword), newPassword);
    await updatePasswordVerifier(newPassword);
    allowLeaving();
    closeScreen();
    showMessage(t('security.password.saved'));
  }

  const submission = useFormSubmission(form, savePassword, FIELD_NAMES_BY_ERROR_CODE);

  return (
    <AuthStep
      footer={<SubmitControls label={t('auth.resetPassword.submit')} submission={submission} />}
      header={<DetailHeader title={t('security.password.title')} />}
      message={t('security.password.message')}
      title={t('auth.resetPassword.title')}
    >
      <PasswordField
        control={form.control}
        enterKeyHint="next"
        label={t('security.password.current')}
        name="currentPassword"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        enterKeyHint="go"
        hint={t('auth.newPasswordHint', { minimum: PASSWORD_MIN_LENGTH })}
        label={t('auth.resetPassword.newPassword')}
        name="newPassword"
        onSubmitEditing={submission.submit}
      />
    </AuthStep>
  );
}
