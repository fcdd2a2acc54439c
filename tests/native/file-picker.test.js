import { unlink } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { filePicker } from '@/services/native/file-picker';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mock-file-system'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { pdf: 'application/pdf' },
  pick: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const PHOTO = { uri: 'file:///cache/0B6F.jpg', fileName: '0B6F.jpg', type: 'image/jpg', fileSize: 2048 };
const DOCUMENT = { uri: 'file:///cache/Inbox/Plan%20B.pdf', name: 'Plan B.pdf', type: 'application/pdf', size: 512 };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 14, 5, 9) });
  unlink.mockClear();
});

describe('pickPhoto', () => {
  test.each([
    ['image/jpg', 'image/jpeg', 'IMG_20270111_140509.jpg'],
    ['image/heic', 'image/jpeg', 'IMG_20270111_140509.jpg'],
    ['image/png', 'image/png', 'IMG_20270111_140509.png'],
  ])('maps an %s asset to an %s file named %s', async (assetType, type, name) => {
    launchImageLibrary.mockResolvedValue({ assets: [{ ...PHOTO, type: assetType }] });

    await expect(filePicker.pickPhoto()).resolves.toMatchObject({
      name,
      sizeBytes: 2048,
      formDataValue: { uri: 'file:///cache/0B6F.jpg', name, type },
    });
  });

  test('resolves to null on cancellation', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    await expect(filePicker.pickPhoto()).resolves.toBeNull();
  });

  test.each([
    [{ errorCode: 'permission' }, 'permission_denied'],
    [{ errorCode: 'others' }, 'picker_failed'],
    [{ assets: [] }, 'picker_failed'],
  ])('rejects the response %j with %s', async (response, code) => {
    launchImageLibrary.mockResolvedValue(response);

    await expect(filePicker.pickPhoto()).rejects.toMatchObject({ code });
  });

  test('release deletes the temporary copy', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [PHOTO] });
    const file = await filePicker.pickPhoto();

    await file.release();

    expect(unlink).toHaveBeenCalledWith('file:///cache/0B6F.jpg');
  });
});

describe('takePhoto', () => {
  test('returns the photo when the permission is granted', async () => {
    request.mockResolvedValue('granted');
    launchCamera.mockResolvedValue({ assets: [PHOTO] });

    await expect(filePicker.takePhoto()).resolves.toMatchObject({ name: 'IMG_20270111_140509.jpg' });
  });

  test.each([
    ['denied', 'permission_denied'],
    ['blocked', 'permission_denied'],
    ['unavailable', 'picker_failed'],
  ])('rejects the permission status %s with %s', async (status, code) => {
    request.mockResolvedValue(status);

    await expect(filePicker.takePhoto()).rejects.toMatchObject({ code });
  });
});

describe('pickDocument', () => {
  test('keeps the name and size of the document', async () => {
    pick.mockResolvedValue([DOCUMENT]);

    await expect(filePicker.pickDocument()).resolves.toMatchObject({ name: 'Plan B.pdf', sizeBytes: 512 });
  });

  test('accepts a provider that reports no metadata', async () => {
    pick.mockResolvedValue([{ uri: 'content://provider/1', name: null, type: null, size: null }]);

    await expect(filePicker.pickDocument()).resolves.toMatchObject({
      sizeBytes: null,
      formDataValue: { uri: 'content://provider/1', name: 'document.pdf', type: 'application/pdf' },
    });
  });

  test('resolves to null on cancellation', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    await expect(filePicker.pickDocument()).resolves.toBeNull();
  });

  test('rejects any other error with picker_failed', async () => {
    pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

    await expect(filePicker.pickDocument()).rejects.toMatchObject({ code: 'picker_failed' });
  });

  test('release deletes the copy by its decoded path on iOS', async () => {
    pick.mockResolvedValue([DOCUMENT]);
    const file = await filePicker.pickDocument();

    await file.release();

    expect(unlink).toHaveBeenCalledWith('file:///cache/Inbox/Plan B.pdf');
  });

  test('release keeps the original document on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    pick.mockResolvedValue([{ ...DOCUMENT, uri: 'content://provider/1' }]);
    const file = await filePicker.pickDocument();

    await file.release();

    expect(unlink).not.toHaveBeenCalled();
  });
});
