import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';

import { createServiceError } from './service-error';

const IDLE_TIMEOUT_MS = 15_000;
const PROGRESS_INTERVAL_MS = 200;
// Longer than IDLE_TIMEOUT_MS, because the library's timeout errors look like any other network error.
const NATIVE_TIMEOUT_MS = 2 * IDLE_TIMEOUT_MS;

function createDownloadError(code) {
  return createServiceError(`The download ended with code ${code}.`, { code });
}

/**
 * Streams `url` to `filePath`. The idle timer and `signal` reject directly: on iOS, the library's promise never settles
 * when an interrupted download is resumable.
 */
export async function downloadToFile({ url, headers, filePath, onProgress, signal }) {
  if (signal.aborted) {
    throw createDownloadError('cancelled');
  }

  let idleTimer;
  let cancelDownload;
  const { statusCode } = await new Promise((resolve, reject) => {
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: filePath,
      headers,
      cacheable: false,
      connectionTimeout: NATIVE_TIMEOUT_MS,
      readTimeout: NATIVE_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress({ bytesWritten }) {
        restartIdleTimer();
        onProgress(bytesWritten);
      },
    });

    function abortDownload(code) {
      reject(createDownloadError(code));
      stopDownload(jobId);
    }

    function restartIdleTimer() {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => abortDownload('timeout'), IDLE_TIMEOUT_MS);
    }

    cancelDownload = () => abortDownload('cancelled');
    signal.addEventListener('abort', cancelDownload);
    restartIdleTimer();
    promise.then(resolve, () => reject(createDownloadError('network_error')));
  }).finally(() => {
    clearTimeout(idleTimer);
    signal.removeEventListener('abort', cancelDownload);
  });

  if (statusCode !== 200) {
    throw createServiceError(`The download returned HTTP status ${statusCode}.`, { status: statusCode });
  }
}
