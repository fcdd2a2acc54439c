import { AxiosHeaders, isCancel } from 'axios';

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

// For bodies that carry no `code`: a proxy's error page, or the reply to a binary download.
const CODES_BY_STATUS = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  413: 'request_too_large',
  429: 'rate_limited',
};

/** A failed request. `status` is `null` when no reply came: `code` is then `network_error`, `timeout` or `cancelled`. */
export class ApiError extends Error {
  constructor({ code, message = code, status = null, fields = null, retryAfterSeconds = null }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/**
 * Converts an axios error. The original is not kept as `cause`, because it holds the token and the request body.
 *
 * @param {import('axios').AxiosError<import('./schema').components['schemas']['ErrorResponse']>} error
 */
export function convertAxiosError(error) {
  if (isCancel(error)) {
    return new ApiError({ code: 'cancelled' });
  }
  if (!error.response) {
    return new ApiError({ code: TIMEOUT_CODES.includes(error.code) ? 'timeout' : 'network_error' });
  }
  const { status, data, headers } = error.response;
  return new ApiError({
    code: data?.code ?? CODES_BY_STATUS[status] ?? 'internal_error',
    message: data?.message ?? `Request failed with status ${status}`,
    status,
    fields: data?.fields,
    retryAfterSeconds: Number(AxiosHeaders.from(headers).get('Retry-After')) || null,
  });
}
