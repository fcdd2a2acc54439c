import { createInterface } from 'node:readline';
import { io } from 'socket.io-client';

import { toTokens } from '@/auth/auth-session-storage';
import { openAccount } from '@/auth/open-account';
import { selectOutboxItems } from '@/store/outbox-slice';
import { createOutbox } from '@/sync/outbox';
import { createSocketConnection } from '@/sync/socket-connection';
import { startSync } from '@/sync/start-sync';

import { createFakeAppState } from '../../dev/fakes/fake-app-state';
import { createFakeStorage } from '../../dev/fakes/fake-storage';

/**
 * The app's auth session, store, outbox and socket against a real server, for server/tests_cluster/test_faults.py.
 *
 * Each line of standard input and output is JSON. The first input line is `{ apiUrl, tokenReply }`, and each later one
 * is a list of `{ kind, fields }` to enqueue. Each output line is an item's `{ label, status }`.
 */
async function runHeadlessApp() {
  const lines = createInterface({ input: process.stdin })[Symbol.asyncIterator]();
  const store = await startApp(JSON.parse((await lines.next()).value));
  const outbox = createOutbox(store);
  const enqueueByKind = { message: outbox.enqueueMessage, assignment: outbox.enqueueAssignment };

  for await (const line of lines) {
    JSON.parse(line).forEach(({ kind, fields }) => enqueueByKind[kind](fields));
  }
  process.exit();
}

async function startApp({ apiUrl, tokenReply }) {
  const transport = { apiUrl, httpAdapter: 'http', createSocket: io };
  const services = {
    transport,
    appState: createFakeAppState(),
    keyValueStorage: createFakeStorage(),
    secureStorage: createFakeStorage(),
  };
  const { authSession, queryClient, store } = await openAccount(services, {
    tokens: toTokens(tokenReply),
    onEnd: (reason) => exitWithError(`The auth session ended with reason=${reason}`),
  });

  printStatusChanges(store);
  startSync({
    accountId: authSession.accountId,
    apiClient: authSession.apiClient,
    connection: createSocketConnection({ transport, ...authSession }),
    queryClient,
    store,
    onItemFailed: (item, error) => exitWithError(`Item "${getLabel(item)}" failed with code=${error.code}`),
  });
  return store;
}

/** An item that has left the outbox has the status `sent`. */
function printStatusChanges(store) {
  let previousStatuses = new Map();

  store.subscribe(() => {
    const statuses = new Map(selectOutboxItems(store.getState()).map((item) => [getLabel(item), item.status]));
    for (const label of new Set([...previousStatuses.keys(), ...statuses.keys()])) {
      if (statuses.get(label) !== previousStatuses.get(label)) {
        console.log(JSON.stringify({ label, status: statuses.get(label) ?? 'sent' }));
      }
    }
    previousStatuses = statuses;
  });
}

function getLabel({ kind, payload }) {
  return kind === 'message' ? payload.text : payload.request.note;
}

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

await runHeadlessApp();
