import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { useSignInFlow } from '@/auth/sign-in-flow';
import { AuthStep } from '@/components/auth/auth-step';
import { SubmissionError } from '@/components/auth/submission-error';
import { Button } from '@/components/button';
import { DetailHeader } from '@/components/detail-header';
import { Text } from '@/components/text';
import { TextField } from '@/forms/text-field';
import { useFormSubmission } from '@/forms/use-form-submission';
import { useValidatedForm } from '@/forms/use-validated-form';

export function RecoveryCodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { completeSignIn } = useSignInFlow();
  const { challengeToken } = route.params;
  const form = useValidatedForm(object({ code: string().trim().required(t('auth.recoveryCode.required')) }), {
    code: '',
  });
  const { submit, isPending, error } = useFormSubmission(form, ({ code }) => completeSignIn({ challengeToken, code }), {
    invalid_credentials: 'code',
  });

  return (
    <AuthStep
      header={<DetailHeader title={t('auth.mfa.header')} />}
      icon="lifebuoy"
      message={t('auth.recoveryCode.message')}
      title={t('auth.recoveryCode.title')}
    >
      <TextField
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        control={form.control}
        enterKeyHint="go"
        label={t('auth.recoveryCode.label')}
        name="code"
        onSubmitEditing={submit}
      />
      <SubmissionError error={error} onRestart={navigation.popToTop} onRetry={submit} />
      <Button isLoading={isPending} label={t('common.continue')} onPress={submit} />
      <Text isCentered variant="secondary">
        {t('auth.recoveryCode.help')}
      </Text>
    </AuthStep>
  );
}
