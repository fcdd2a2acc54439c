import { measureCacheWrites } from './cache-measurements';

test('a cached thread of over 200 KB is encrypted 96 KB at a time', async () => {
  const { largestEntryBytes, largestEncryptionBytes } = await measureCacheWrites(1);

  expect(largestEntryBytes).toBeGreaterThan(200_000);
  expect(largestEncryptionBytes).toBe(96_000);
});
