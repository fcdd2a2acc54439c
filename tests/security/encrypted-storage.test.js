import { generateEncryptionKey } from '@/security/cipher';
import { createEncryptedStorage } from '@/security/encrypted-storage';

import { createFakeStorage } from '../../dev/fakes/fake-storage';

function createStorages() {
  const keyValueStorage = createFakeStorage();
  const storage = createEncryptedStorage({ keyValueStorage, encryptionKey: generateEncryptionKey(), prefix: 'test.' });
  return { keyValueStorage, storage };
}

test('a short write that follows a long one is the stored value', async () => {
  const { storage } = createStorages();

  await Promise.all([storage.setItem('key', 'a'.repeat(200_000)), storage.setItem('key', 'newest')]);

  expect(await storage.getItem('key')).toBe('newest');
});

test('a failed write does not block the next one', async () => {
  const { keyValueStorage, storage } = createStorages();
  jest.spyOn(keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await expect(storage.setItem('key', 'first')).rejects.toThrow('disk full');

  await storage.setItem('key', 'second');

  expect(await storage.getItem('key')).toBe('second');
});

test('drops a write that follows close', async () => {
  const { keyValueStorage, storage } = createStorages();
  await storage.close();

  await storage.setItem('key', 'late');

  expect(await keyValueStorage.getAllKeys()).toEqual([]);
});

test('reads a corrupt value as missing', async () => {
  const { keyValueStorage, storage } = createStorages();
  await keyValueStorage.setItem('test.key', 'corrupt');

  expect(await storage.getItem('key')).toBeNull();
});
