import { REQUEST_TIMEOUT_MS } from '@/api/api-client';
import { ApiError } from '@/api/api-error';

/**
 * Sends an upload or download that times out after `REQUEST_TIMEOUT_MS` without progress, however long it takes in all.
 *
 * @param {import('axios').AxiosInstance} apiClient
 * @param {import('axios').AxiosRequestConfig & { signal: AbortSignal }} config
 */
export async function requestTransfer(apiClient, { signal, onUploadProgress, ...config }) {
  const abortController = new AbortController();
  const abortTransfer = () => abortController.abort();
  let timerId = null;

  function restartTimeout() {
    clearTimeout(timerId);
    timerId = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
  }

  signal.addEventListener('abort', abortTransfer);
  restartTimeout();

  try {
    return await apiClient.request({
      ...config,
      signal: abortController.signal,
      timeout: 0,
      onDownloadProgress: restartTimeout,
      onUploadProgress: (event) => {
        restartTimeout();
        onUploadProgress?.(event);
      },
    });
  } catch (error) {
    throw error.code === 'cancelled' && !signal.aborted ? new ApiError({ code: 'timeout' }) : error;
  } finally {
    clearTimeout(timerId);
    signal.removeEventListener('abort', abortTransfer);
  }
}
