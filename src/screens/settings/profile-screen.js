import { useTranslation } from 'react-i18next';

import { usePractitioner } from '@/api/practitioner';
import { createProfileSchema } from '@/auth/profile-schema';
import { ProfileFields } from '@/components/auth/profile-fields';
import { Notice } from '@/components/notice';
import { PractitionerFormScreen } from '@/components/settings/practitioner-form-screen';
import { useScreenForm } from '@/forms/use-screen-form';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { displayName, credential, timeZone, email } = usePractitioner().data;
  const screenForm = useScreenForm({
    draftKey: 'profile',
    schema: createProfileSchema(),
    defaultValues: { displayName, credential, timeZone },
  });

  return (
    <PractitionerFormScreen
      savedMessage={t('settings.profile.saved')}
      screenForm={screenForm}
      title={t('settings.profile.title')}
    >
      <ProfileFields control={screenForm.form.control} />
      <Notice icon="email-outline" message={t('settings.profile.email', { email })} />
    </PractitionerFormScreen>
  );
}
