import { object, string } from 'yup';

import { createNameRule } from '@/forms/rules';
import { i18n } from '@/i18n';

export const CREDENTIALS = ['counselor', 'psychologist', 'coach', 'other'];

export function createProfileSchema() {
  return object({
    displayName: createNameRule(),
    credential: string().required(i18n.t('auth.profile.credentialRequired')),
    timeZone: string().required(i18n.t('auth.timeZone.required')),
  });
}
