import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useSignInFlow } from '@/auth/sign-in-flow';
import { AuthStep } from '@/components/auth/auth-step';
import { DetailHeader } from '@/components/detail-header';
import { EmailField } from '@/forms/email-field';
import { PasswordField } from '@/forms/password-field';
import { createEmailRule, createNewPasswordRule, PASSWORD_MIN_LENGTH } from '@/forms/rules';
import { SubmitControls } from '@/forms/submit-controls';
import { useFormSubmission } from '@/forms/use-form-submission';
import { useValidatedForm } from '@/forms/use-validated-form';
import { ROUTES } from '@/navigation/routes';

export function SignUpScreen({ navigation }) {
  const { t } = useTranslation();
  const { startSignUp } = useSignInFlow();
  const form = useValidatedForm(object({ email: createEmailRule(), password: createNewPasswordRule() }), {
    email: '',
    password: '',
  });

  async function createAccount(credentials) {
    const { challengeToken } = await startSignUp(credentials);
    navigation.navigate(ROUTES.VERIFY_EMAIL, { challengeToken, email: credentials.email });
  }

  const submission = useFormSubmission(form, createAccount, { password_too_common: 'password' });

  return (
    <AuthStep
      header={<DetailHeader title={t('auth.signUp.header')} />}
      icon="account-plus-outline"
      message={t('auth.signUp.message')}
      title={t('auth.signUp.title')}
    >
      <EmailField
        control={form.control}
        enterKeyHint="next"
        hint={t('auth.signUp.emailHint')}
        label={t('auth.email')}
        name="email"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={form.control}
        enterKeyHint="go"
        hint={t('auth.newPasswordHint', { minimum: PASSWORD_MIN_LENGTH })}
        label={t('auth.password')}
        name="password"
        onSubmitEditing={submission.submit}
      />
      <SubmitControls label={t('auth.signUp.submit')} submission={submission} />
    </AuthStep>
  );
}
