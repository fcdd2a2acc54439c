import { string } from 'yup';

import { i18n } from '@/i18n';

const QR_PREFIX = 'midweek://invite/';
const CODE_PATTERN = /^[A-Z0-9]{6}$/;
// Phone keyboards can turn a hyphen into one of the dashes from U+2010 to U+2015.
const SEPARATORS = /[\s\-\u2010-\u2015]/g;

export function toQrText(code) {
  return `${QR_PREFIX}${code}`;
}

export function isInvitationQrText(text) {
  return text.startsWith(QR_PREFIX);
}

/** Takes a code as typed or pasted, or the text of its QR code. */
export function normalizeCode(text) {
  return text.replace(SEPARATORS, '').replace(QR_PREFIX, '').toUpperCase();
}

export function createCodeRule() {
  return string().transform(normalizeCode).matches(CODE_PATTERN, i18n.t('invitations.redeem.invalidCode'));
}
