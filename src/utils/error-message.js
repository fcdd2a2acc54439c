import { i18n } from '@/i18n';

/** The user's wording for an `ApiError`, or for any object with its `code`. */
export function getErrorMessage({ code, message, retryAfterSeconds }) {
  if (code === 'invalid_credentials') {
    return message;
  }

  if (code === 'rate_limited' && retryAfterSeconds) {
    return i18n.t('errors.rateLimitedFor', { count: Math.ceil(retryAfterSeconds / 60) });
  }

  return i18n.t([`errors.${code}`, 'errors.internal_error']);
}

/** Whether the same request can succeed later without a change by the user. */
export function isRetryableError({ status }) {
  return !status || status === 429 || status >= 500;
}
