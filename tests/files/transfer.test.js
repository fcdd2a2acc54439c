import { createAnonymousApiClient } from '@/api/api-client';
import { requestTransfer } from '@/api/transfer';

function startUpload() {
  const abortController = new AbortController();
  const server = {};
  const httpAdapter = (config) =>
    new Promise((resolve, reject) => {
      server.reportProgress = () => config.onUploadProgress({ progress: 0.5 });
      server.reply = () => resolve({ status: 201, data: 'stored', headers: {}, config });
      config.signal.addEventListener('abort', () => reject(new Error('aborted')));
    });
  const apiClient = createAnonymousApiClient({ apiUrl: 'https://api.example.com', httpAdapter });
  const result = requestTransfer(apiClient, { method: 'post', url: '/files', signal: abortController.signal }).then(
    ({ data }) => data,
    ({ code }) => code,
  );

  return { server, abortController, result };
}

beforeEach(() => jest.useFakeTimers());

test('a transfer that keeps progressing has no 15 s timeout', async () => {
  const { server, result } = startUpload();

  await jest.advanceTimersByTimeAsync(14_000);
  server.reportProgress();
  await jest.advanceTimersByTimeAsync(14_000);
  server.reply();

  expect(await result).toBe('stored');
});

test('a transfer times out after 15 s without progress', async () => {
  const { result } = startUpload();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toBe('timeout');
});

test('an aborted transfer is cancelled, not timed out', async () => {
  const { abortController, result } = startUpload();

  await jest.advanceTimersByTimeAsync(0);
  abortController.abort();

  expect(await result).toBe('cancelled');
});
