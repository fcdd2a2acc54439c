import { getBackoffDelayMs } from '@/sync/backoff';

const MAX_SERVER_ERROR_RETRY_COUNT = 5;

// A socket acknowledgement has a code and no HTTP status.
const SERVER_ERROR_CODES = ['internal_error', 'service_unavailable'];

// After `unauthorized` the token is refreshed, or the item waits for the account's next sign-in.
const CONNECTION_ERROR_CODES = ['network_error', 'timeout', 'cancelled', 'unauthorized'];

/**
 * @typedef {object} Retry
 * @property {number} delayMs
 * @property {boolean} isRateLimited Whether `delayMs` also holds after a reconnect.
 * @property {number} failureCount
 * @property {number} serverErrorCount
 */

/**
 * Returns the retry that follows `error`, or `null` when the item fails.
 *
 * @param {import('@/api/api-error').ApiError} error
 * @param {Retry} [previousRetry]
 * @returns {Retry | null}
 */
export function getNextRetry(error, previousRetry) {
  const isServerError = error.status >= 500 || SERVER_ERROR_CODES.includes(error.code);
  const isRateLimited = error.code === 'rate_limited';
  const isConnectionError = error.status === 401 || CONNECTION_ERROR_CODES.includes(error.code);
  const isRefusal = !isServerError && !isRateLimited && !isConnectionError;
  const failureCount = (previousRetry?.failureCount ?? 0) + 1;
  const serverErrorCount = (previousRetry?.serverErrorCount ?? 0) + Number(isServerError);

  if (isRefusal || serverErrorCount > MAX_SERVER_ERROR_RETRY_COUNT) {
    return null;
  }
  const delayMs = error.retryAfterSeconds ? error.retryAfterSeconds * 1000 : getBackoffDelayMs(failureCount);
  return { delayMs, isRateLimited, failureCount, serverErrorCount };
}
