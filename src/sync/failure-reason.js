import { i18n } from '@/i18n';
import { getErrorMessage } from '@/utils/error-message';

/** The user's wording for a failed outbox item's `errorCode`. */
export function getFailureReason(errorCode) {
  return i18n.t(`messages.outbox.reasons.${errorCode}`, { defaultValue: getErrorMessage({ code: errorCode }) });
}
