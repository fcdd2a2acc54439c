export const CODE_LENGTH = 6;

/** Authenticator apps and mail show a code as `123 456`, and people paste it that way. */
export function extractDigits(text) {
  return text.replace(/\D/g, '');
}

/** React Native's `URL` implements only part of the standard, so the parameter is matched directly. */
export function getTotpSecret(totpUri) {
  return totpUri.match(/[?&]secret=([^&]+)/)[1];
}
