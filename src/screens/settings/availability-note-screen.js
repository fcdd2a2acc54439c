import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { usePractitioner } from '@/api/practitioner';
import { Notice } from '@/components/notice';
import { PractitionerFormScreen } from '@/components/settings/practitioner-form-screen';
import { Text } from '@/components/text';
import { createTextRule } from '@/forms/rules';
import { TextField } from '@/forms/text-field';
import { useScreenForm } from '@/forms/use-screen-form';

const NOTE_LIMIT = 500;

export function AvailabilityNoteScreen() {
  const { t } = useTranslation();
  const availabilityNote = usePractitioner().data.availabilityNote ?? '';
  const screenForm = useScreenForm({
    draftKey: 'availability-note',
    schema: object({ availabilityNote: createTextRule(NOTE_LIMIT) }),
    defaultValues: {
      availabilityNote,
    },
  });

  return (
    <PractitionerFormScreen
      savedMessage={t('settings.availability.saved')}
      screenForm={screenForm}
      title={t('settings.availability.title')}
    >
      <Text color="secondaryText">{t('settings.availability.message')}</Text>
      <TextField
        multiline
        characterLimit={NOTE_LIMIT}
        control={screenForm.form.control}
        label={t('settings.availability.label')}
        name="availabilityNote"
        placeholder={t('settings.availability.placeholder')}
      />
      <Notice
        icon="lifebuoy"
        message={t('settings.availability.crisisMessage')}
        title={t('settings.availability.crisisTitle')}
      />
    </PractitionerFormScreen>
  );
}
