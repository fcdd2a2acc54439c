import { getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

import { secureStorage } from '@/services/native/secure-storage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('getItem returns the stored value', async () => {
  getGenericPassword.mockResolvedValue({ username: 'cacheKey', password: 'secret' });

  await expect(secureStorage.getItem('cacheKey')).resolves.toBe('secret');
});

test('getItem returns null for a missing key', async () => {
  getGenericPassword.mockResolvedValue(false);

  await expect(secureStorage.getItem('cacheKey')).resolves.toBeNull();
});

test('getItem rejects when the Keychain is unavailable', async () => {
  getGenericPassword.mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(secureStorage.getItem('cacheKey')).rejects.toThrow('User interaction is not allowed.');
});

test('setItem stores a value that is readable only on this device while it is unlocked', async () => {
  await secureStorage.setItem('cacheKey', 'secret');

  expect(setGenericPassword).toHaveBeenCalledWith('cacheKey', 'secret', {
    service: 'cacheKey',
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('removeItem resets only the service of its key', async () => {
  await secureStorage.removeItem('cacheKey');

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'cacheKey' });
});
