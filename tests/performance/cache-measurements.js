import { base64 } from '@scure/base';

import { queryKeys } from '@/api/query-keys';
import { createQueryClient } from '@/cache/query-client';
import { startQueryPersistence } from '@/cache/query-persistence';
import { generateEncryptionKey } from '@/security/cipher';
import { createEncryptedStorage } from '@/security/encrypted-storage';

import { createFakeStorage } from '../../dev/fakes/fake-storage';
import { buildLink } from '../support/fixtures/clients';
import { buildHistory } from '../support/fixtures/messages';
import { buildOverview } from '../support/fixtures/overview';
import { buildPage } from '../support/mock-api';
import { buildClients, buildEntries } from './practice';

const PAGE_SIZE = 50;
const LONG_MESSAGE_TEXT = 'a'.repeat(4_000);
// A 24-byte nonce and a 16-byte tag.
const CHUNK_OVERHEAD_BYTES = 40;

const listPlaintextSizes = (ciphertext) =>
  ciphertext.split('.').map((chunk) => base64.decode(chunk).length - CHUNK_OVERHEAD_BYTES);
const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/** Caches what a visit to every client loads. The last client's messages have the maximum length. */
function fillCache(queryClient, clientCount) {
  const clients = buildClients(clientCount);

  queryClient.setQueryData(queryKeys.clients, clients);
  for (const { linkId } of clients) {
    queryClient.setQueryData(queryKeys.link(linkId), buildLink());
    queryClient.setQueryData(queryKeys.overview(linkId), buildOverview());
    queryClient.setQueryData(queryKeys.responses(linkId), {
      pages: [buildPage(buildEntries(PAGE_SIZE))],
      pageParams: [null],
    });
    queryClient.setQueryData(queryKeys.messages(linkId), buildHistory(PAGE_SIZE));
  }
  queryClient.setQueryData(queryKeys.messages(clients.at(-1).linkId), (messages) =>
    messages.map((message) => ({ ...message, text: LONG_MESSAGE_TEXT })),
  );
}

/** Reads the sizes off the ciphertext that reaches the device's storage. Needs real timers. */
export async function measureCacheWrites(clientCount) {
  const keyValueStorage = createFakeStorage();
  const setItem = jest.spyOn(keyValueStorage, 'setItem');
  const storage = createEncryptedStorage({ keyValueStorage, encryptionKey: generateEncryptionKey(), prefix: '' });
  const queryClient = createQueryClient();
  const persistence = await startQueryPersistence(queryClient, storage);

  fillCache(queryClient, clientCount);
  await persistence.flush();
  persistence.stop();

  const writes = setItem.mock.calls.map(([, ciphertext]) => listPlaintextSizes(ciphertext));
  const storedValues = [...keyValueStorage.entries.values()];
  return {
    writtenBytes: sumValues(writes.flat()),
    largestEntryBytes: Math.max(...writes.map(sumValues)),
    largestEncryptionBytes: Math.max(...writes.flat()),
    storedEntryCount: storedValues.length,
    storedBytes: sumValues(storedValues.flatMap(listPlaintextSizes)),
  };
}
