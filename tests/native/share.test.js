import { downloadFile, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { share } from '@/services/native/share';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mock-file-system'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

function shareFile({ fileName = 'Plan #2.pdf', statusCode = 200 } = {}) {
  downloadFile.mockReturnValue({ jobId: 1, promise: Promise.resolve({ statusCode }) });
  return share.shareDownload({
    url: 'https://example.com/files/1',
    headers: {},
    fileName,
    mimeType: 'application/pdf',
    onProgress: () => {},
    signal: new AbortController().signal,
  });
}

beforeEach(() => {
  jest.useFakeTimers({ now: 1000 });
  jest.clearAllMocks();
  Share.open.mockResolvedValue({ success: true });
});

afterEach(() => {
  jest.clearAllTimers();
});

test('shareText resolves to false when the sheet is dismissed', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });

  await expect(share.shareText('K7M2QX')).resolves.toBe(false);
});

test('the downloaded file is shared by its encoded URL', async () => {
  await shareFile();

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/download-1000/Plan%20%232.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test.each([
  ['../../databases/a.pdf', '_._.._databases_a.pdf'],
  ['..', '_.'],
  [`${'語'.repeat(100)}.pdf`, `${'語'.repeat(59)}.pdf`],
])('the file name %s is stored as %s', async (fileName, expectedFileName) => {
  await shareFile({ fileName });

  expect(downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({ toFile: `/cache/download-1000/${expectedFileName}` }),
  );
});

test('the file is deleted after a share on iOS', async () => {
  await shareFile();

  expect(unlink).toHaveBeenCalledWith('/cache/download-1000');
});

test('the file is deleted after a failed download', async () => {
  await shareFile({ statusCode: 500 }).catch(() => {});

  expect(unlink).toHaveBeenCalledWith('/cache/download-1000');
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('the file is kept for the chosen app to read', async () => {
    await shareFile();

    expect(unlink).not.toHaveBeenCalled();
  });

  test('the file is deleted five minutes after a share', async () => {
    await shareFile();

    jest.advanceTimersByTime(300_000);

    expect(unlink).toHaveBeenCalledWith('/cache/download-1000');
  });

  test('the file is deleted at once when the sheet is dismissed', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });

    await shareFile();

    expect(unlink).toHaveBeenCalledWith('/cache/download-1000');
  });
});
