import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { useApiClient } from '@/api/api-client-context';
import { requestPasswordReset, resetPassword } from '@/api/auth';
import { CODE_LENGTH, extractDigits } from '@/auth/codes';
import { AuthStep } from '@/components/auth/auth-step';
import { ResendCodeButton } from '@/components/auth/resend-code-button';
import { SubmissionError } from '@/components/auth/submission-error';
import { Button } from '@/components/button';
import { DetailHeader } from '@/components/detail-header';
import { PasswordField } from '@/forms/password-field';
import { createNewPasswordRule, PASSWORD_MIN_LENGTH } from '@/forms/rules';
import { TextField } from '@/forms/text-field';
import { useFormSubmission } from '@/forms/use-form-submission';
import { useValidatedForm } from '@/forms/use-validated-form';
import { ROUTES } from '@/navigation/routes';
import { useSnackbar } from '@/toast/use-snackbar';

function createSchema(t) {
  return object({
    code: string().transform(extractDigits).length(CODE_LENGTH, t('auth.resetPassword.emailCodeInvalid')),
    newPassword: createNewPasswordRule(),
    secondFactorCode: string().trim().required(t('auth.resetPassword.secondFactorRequired')),
  });
}

export function ResetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const { showMessage } = useSnackbar();
  const { challengeToken, email } = route.params;
  const form = useValidatedForm(createSchema(t), { code: '', newPassword: '', secondFactorCode: '' });

  async function saveNewPassword(values) {
    await resetPassword(apiClient, { challengeToken, ...values });
    navigation.reset({ routes: [{ name: ROUTES.SIGN_IN, params: { email } }] });
    showMessage(t('auth.resetPassword.done'));
  }

  async function resendCode() {
    navigation.setParams(await requestPasswordReset(apiClient, email));
    form.resetField('code');
  }

  const { submit, isPending, error } = useFormSubmission(form, saveNewPassword, { password_too_common: 'newPassword' });

  // The authenticator code comes last, because it expires within a minute.
  return (
    <AuthStep
      header={<DetailHeader title={t('auth.resetPassword.header')} />}
      message={t('auth.resetPassword.message', { email })}
      title={t('auth.resetPassword.title')}
    >
      <TextField
        autoComplete="one-time-code"
        control={form.control}
        enterKeyHint="next"
        inputMode="numeric"
        label={t('auth.resetPassword.emailCode')}
        name="code"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        enterKeyHint="next"
        hint={t('auth.newPasswordHint', { minimum: PASSWORD_MIN_LENGTH })}
        label={t('auth.resetPassword.newPassword')}
        name="newPassword"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('secondFactorCode')}
      />
      <TextField
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        control={form.control}
        enterKeyHint="go"
        hint={t('auth.resetPassword.secondFactorHint')}
        label={t('auth.resetPassword.secondFactor')}
        name="secondFactorCode"
        onSubmitEditing={submit}
      />
      <SubmissionError error={error} onRestart={navigation.goBack} onRetry={submit} />
      <Button isLoading={isPending} label={t('auth.resetPassword.submit')} onPress={submit} />
      <ResendCodeButton email={email} onResend={resendCode} />
    </AuthStep>
  );
}
