import { string } from 'yup';

import { i18n } from '@/i18n';
import { collapseWhitespace, countCodePoints } from '@/utils/text';

const NAME_LIMIT = 60;
export const PASSWORD_MIN_LENGTH = 12;
const PASSWORD_MAX_LENGTH = 128;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

function limitLength(schema, limit) {
  return schema.test(
    'limit',
    i18n.t('common.validation.tooLong', { limit }),
    (value = '') => countCodePoints(value) <= limit,
  );
}

/** Trimmed text of at most `limit` code points, which is how the server counts. */
export function createTextRule(limit) {
  return limitLength(string().trim(), limit);
}

export function createNameRule() {
  return createTextRule(NAME_LIMIT).transform(collapseWhitespace).required(i18n.t('common.validation.nameRequired'));
}

export function createEmailRule() {
  return string()
    .trim()
    .required(i18n.t('common.validation.emailRequired'))
    .matches(EMAIL_PATTERN, { excludeEmptyString: true, message: i18n.t('common.validation.emailInvalid') });
}

export function createPasswordRule() {
  return string().required(i18n.t('common.validation.passwordRequired'));
}

export function createNewPasswordRule() {
  return limitLength(string(), PASSWORD_MAX_LENGTH).test(
    'minimum',
    i18n.t('common.validation.passwordTooShort', { minimum: PASSWORD_MIN_LENGTH }),
    (value = '') => countCodePoints(value) >= PASSWORD_MIN_LENGTH,
  );
}
