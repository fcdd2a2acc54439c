import { base64 } from '@scure/base';

import { decryptText, encryptText, generateEncryptionKey } from '@/security/cipher';

const key = generateEncryptionKey();

test('restores text in any script', async () => {
  const ciphertext = await encryptText(key, 'label', 'План 测试 🙂');

  expect(decryptText(key, 'label', ciphertext)).toBe('План 测试 🙂');
});

test('restores a character that spans two chunks', async () => {
  const text = `a${'🙂'.repeat(30_000)}`;

  expect(decryptText(key, 'label', await encryptText(key, 'label', text))).toBe(text);
});

test('encrypts at most 100 KB at a time', async () => {
  const ciphertext = await encryptText(key, 'label', 'a'.repeat(250_000));

  const chunkLengths = ciphertext.split('.').map((chunk) => base64.decode(chunk).length);
  expect(chunkLengths).toEqual([96_040, 96_040, 58_040]);
});

test('produces a different ciphertext each time', async () => {
  expect(await encryptText(key, 'label', 'text')).not.toBe(await encryptText(key, 'label', 'text'));
});

test('refuses another key', async () => {
  const ciphertext = await encryptText(key, 'label', 'text');

  expect(() => decryptText(generateEncryptionKey(), 'label', ciphertext)).toThrow('invalid tag');
});

test('refuses a value that was moved to another label', async () => {
  const ciphertext = await encryptText(key, 'label', 'text');

  expect(() => decryptText(key, 'other-label', ciphertext)).toThrow('invalid tag');
});

test('refuses a value that lost its last chunk', async () => {
  const [firstChunk] = (await encryptText(key, 'label', 'a'.repeat(100_000))).split('.');

  expect(() => decryptText(key, 'label', firstChunk)).toThrow('invalid tag');
});
