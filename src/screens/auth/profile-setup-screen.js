import { useTranslation } from 'react-i18next';

import { useUpdatePractitioner } from '@/api/practitioner';
import { createProfileSchema } from '@/auth/profile-schema';
import { AuthStep } from '@/components/auth/auth-step';
import { ProfileFields } from '@/components/auth/profile-fields';
import { SwitchAccountButton } from '@/components/auth/switch-account-button';
import { Header } from '@/components/header';
import { SubmitControls } from '@/forms/submit-controls';
import { useDraftForm } from '@/forms/use-draft-form';
import { useFormSubmission } from '@/forms/use-form-submission';
import { useServices } from '@/services/services-context';
import { isKnownTimeZone } from '@/utils/dates';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const deviceTimeZone = useServices().locale.getTimeZone();
  const updatePractitioner = useUpdatePractitioner();
  const { form, clearDraft } = useDraftForm({
    draftKey: 'profile-setup',
    schema: createProfileSchema(),
    defaultValues: {
      displayName: '',
      credential: '',
      timeZone: isKnownTimeZone(deviceTimeZone) ? deviceTimeZone : '',
    },
  });
  const submission = useFormSubmission(form, async (profile) => {
    await updatePractitioner.mutateAsync(profile);
    clearDraft();
  });

  return (
    <AuthStep
      footer={<SubmitControls label={t('auth.profile.submit')} submission={submission} />}
      header={<Header title={t('auth.profile.header')} />}
      message={t('auth.profile.message')}
      title={t('auth.profile.title')}
    >
      <ProfileFields control={form.control} />
      <SwitchAccountButton />
    </AuthStep>
  );
}
