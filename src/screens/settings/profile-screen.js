import { useTranslation } from 'react-i18next';

import { usePractitioner } from '@/api/practitioner';
import { createProfileSchema } from '@/auth/profile-schema';
import { ProfileFields } from '@/components/auth/profile-fields';
import { Notice } from '@/components/notice';
import { PractitionerFormScreen } from '@/components/settings/practitioner-form-screen';
import { useDraftForm } from '@/forms/use-draft-form';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { displayName, credential, timeZone, email } = usePractitioner().data;
  const draftForm = useDraftForm('profile', createProfileSchema(), { displayName, credential, timeZone });

  return (
    <PractitionerFormScreen
      draftForm={draftForm}
      savedMessage={t('settings.profile.saved')}
      title={t('settings.profile.title')}
    >
      <ProfileFields control={draftForm.form.control} />
      <Notice icon="email-outline" message={t('settings.profile.email', { email })} />
    </PractitionerFormScreen>
  );
}
