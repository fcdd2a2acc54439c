import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';

import { downloadToFile } from '@/services/native/download';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mock-file-system'));

/** Without `nativePromise`, the native download never settles. `outcome` resolves to the error, if there is one. */
function startDownload({ nativePromise = new Promise(() => {}), controller = new AbortController() } = {}) {
  const onProgress = jest.fn();
  downloadFile.mockReturnValue({ jobId: 7, promise: nativePromise });
  const outcome = downloadToFile({
    url: 'https://example.com/files/1',
    headers: {},
    filePath: '/cache/a.pdf',
    onProgress,
    signal: controller.signal,
  }).catch((error) => error);
  return { controller, onProgress, outcome };
}

function emitProgress(bytesWritten) {
  const [{ progress }] = downloadFile.mock.lastCall;
  progress({ bytesWritten });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => jest.clearAllTimers());

test('progress is reported in bytes', () => {
  const { onProgress } = startDownload();

  emitProgress(8192);

  expect(onProgress).toHaveBeenCalledWith(8192);
});

test('an HTTP error rejects with its status', async () => {
  const { outcome } = startDownload({ nativePromise: Promise.resolve({ statusCode: 401 }) });

  expect(await outcome).toMatchObject({ status: 401 });
});

test('a native failure rejects with network_error', async () => {
  const { outcome } = startDownload({ nativePromise: Promise.reject(new Error('Connection reset')) });

  expect(await outcome).toMatchObject({ code: 'network_error' });
});

test('15 s without progress rejects with timeout', async () => {
  const { outcome } = startDownload();

  jest.advanceTimersByTime(15_000);

  expect(await outcome).toMatchObject({ code: 'timeout' });
});

test('progress restarts the timeout', () => {
  startDownload();

  jest.advanceTimersByTime(14_000);
  emitProgress(8192);
  jest.advanceTimersByTime(14_000);

  expect(stopDownload).not.toHaveBeenCalled();
});

test('an abort rejects with cancelled', async () => {
  const { controller, outcome } = startDownload();

  controller.abort();

  expect(await outcome).toMatchObject({ code: 'cancelled' });
});

test('an abort stops the native download', () => {
  const { controller } = startDownload();

  controller.abort();

  expect(stopDownload).toHaveBeenCalledWith(7);
});

test('an already aborted signal starts no download', () => {
  const controller = new AbortController();
  controller.abort();

  startDownload({ controller });

  expect(downloadFile).not.toHaveBeenCalled();
});
