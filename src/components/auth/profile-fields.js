import { useTranslation } from 'react-i18next';

import { CREDENTIALS } from '@/auth/profile-schema';
import { TimeZoneField } from '@/components/auth/time-zone-field';
import { ChipField } from '@/forms/chip-field';
import { TextField } from '@/forms/text-field';

/** The fields of `createProfileSchema`. */
export function ProfileFields({ control }) {
  const { t } = useTranslation();
  const credentialOptions = CREDENTIALS.map((value) => ({ value, label: t(`auth.credentials.${value}`) }));

  return (
    <>
      <TextField
        autoCapitalize="words"
        autoComplete="name"
        control={control}
        enterKeyHint="done"
        hint={t('auth.profile.nameHint')}
        label={t('auth.profile.name')}
        name="displayName"
      />
      <ChipField
        hasTwoColumns
        control={control}
        label={t('auth.profile.credential')}
        name="credential"
        options={credentialOptions}
      />
      <TimeZoneField control={control} name="timeZone" />
    </>
  );
}
