import { useTranslation } from 'react-i18next';

import { useUpdatePractitioner } from '@/api/practitioner';
import { createProfileSchema } from '@/auth/profile-schema';
import { isKnownTimeZone } from '@/auth/time-zones';
import { AuthStep } from '@/components/auth/auth-step';
import { ProfileFields } from '@/components/auth/profile-fields';
import { SwitchAccountButton } from '@/components/auth/switch-account-button';
import { Button } from '@/components/button';
import { ErrorNotice } from '@/components/error-notice';
import { Header } from '@/components/header';
import { useFormSubmission } from '@/forms/use-form-submission';
import { useValidatedForm } from '@/forms/use-validated-form';
import { useServices } from '@/services/services-context';
import { useFormDraft } from '@/sync/use-form-draft';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const deviceTimeZone = useServices().locale.getTimeZone();
  const updatePractitioner = useUpdatePractitioner();
  const form = useValidatedForm(createProfileSchema(), {
    displayName: '',
    credential: '',
    timeZone: isKnownTimeZone(deviceTimeZone) ? deviceTimeZone : '',
  });
  const { clearDraft } = useFormDraft('profile-setup', form);
  const { submit, isPending, error } = useFormSubmission(form, async (profile) => {
    await updatePractitioner.mutateAsync(profile);
    clearDraft();
  });

  return (
    <AuthStep
      footer={
        <>
          <ErrorNotice error={error} onRetry={submit} />
          <Button isLoading={isPending} label={t('auth.profile.submit')} onPress={submit} />
        </>
      }
      header={<Header title={t('auth.profile.header')} />}
      message={t('auth.profile.message')}
      title={t('auth.profile.title')}
    >
      <ProfileFields control={form.control} />
      <SwitchAccountButton />
    </AuthStep>
  );
}
