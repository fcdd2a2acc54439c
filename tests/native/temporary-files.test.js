import { readDir, unlink } from '@dr.pogodin/react-native-fs';

import { deleteStaleTemporaryFiles, deleteTemporaryPath } from '@/services/native/temporary-files';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mock-file-system'));

beforeEach(() => unlink.mockReset());

test.each([
  'download-1799645400000',
  'CFNetworkDownload_a1B2c3.tmp',
  'rn_image_picker_lib_temp_0b6f.heic',
  '0B6F3C1E.jpg',
  'com.midweek.practitioner-Inbox',
])('the stale entry %s is deleted', async (name) => {
  readDir.mockResolvedValue([{ name, path: `/cache/${name}` }]);

  await deleteStaleTemporaryFiles();

  expect(unlink).toHaveBeenCalledWith(`/cache/${name}`);
});

test('the caches of other libraries are kept', async () => {
  readDir.mockResolvedValue([{ name: 'http-cache', path: '/cache/http-cache' }]);

  await deleteStaleTemporaryFiles();

  expect(unlink).not.toHaveBeenCalled();
});

test('deleting a missing path resolves', async () => {
  unlink.mockRejectedValue(new Error('ENOENT'));

  await expect(deleteTemporaryPath('/cache/missing.jpg')).resolves.toBeUndefined();
});
