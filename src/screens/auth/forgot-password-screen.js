import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useApiClient } from '@/api/api-client-context';
import { requestPasswordReset } from '@/api/auth';
import { AuthStep } from '@/components/auth/auth-step';
import { DetailHeader } from '@/components/detail-header';
import { EmailField } from '@/forms/email-field';
import { createEmailRule } from '@/forms/rules';
import { SubmitControls } from '@/forms/submit-controls';
import { useFormSubmission } from '@/forms/use-form-submission';
import { useValidatedForm } from '@/forms/use-validated-form';
import { ROUTES } from '@/navigation/routes';

export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const form = useValidatedForm(object({ email: createEmailRule() }), { email: route.params.email });
  const submission = useFormSubmission(form, async ({ email }) => {
    const { challengeToken } = await requestPasswordReset(apiClient, email);
    navigation.navigate(ROUTES.RESET_PASSWORD, { challengeToken, email });
  });

  return (
    <AuthStep
      header={<DetailHeader title={t('auth.resetPassword.header')} />}
      icon="lock-reset"
      message={t('auth.forgotPassword.message')}
      title={t('auth.forgotPassword.title')}
    >
      <EmailField
        control={form.control}
        enterKeyHint="send"
        label={t('auth.email')}
        name="email"
        onSubmitEditing={submission.submit}
      />
      <SubmitControls label={t('auth.forgotPassword.submit')} submission={submission} />
    </AuthStep>
  );
}
