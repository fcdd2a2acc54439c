import { installManualClock } from './clock';
import {
  measureIncomingMessageInClients,
  measureIncomingMessageInThread,
  measureKeystroke,
  measureListMount,
} from './rendering-measurements';

installManualClock();

// The window holds 24 cells, and section titles take some of them.
test.each([
  ['Clients', 200, 23],
  ['Messages', 5_000, 24],
  ['Entries', 1_000, 16],
])('%s with %i items mounts %i rows', async (screenName, itemCount, expectedRowCount) => {
  const { mountedRowCount } = await measureListMount(screenName, itemCount);

  expect(mountedRowCount).toBe(expectedRowCount);
});

test('a keystroke in the composer renders no message', async () => {
  const { rowCounts } = await measureKeystroke(20);

  expect(rowCounts).toEqual({ mounted: 0, updated: 0 });
});

test('an incoming message mounts its own row and renders no other message', async () => {
  const { rowCounts } = await measureIncomingMessageInThread(20);

  expect(rowCounts).toEqual({ mounted: 1, updated: 0 });
});

test('an incoming message renders one row of Clients', async () => {
  const { rowCounts } = await measureIncomingMessageInClients(200);

  expect(rowCounts).toEqual({ mounted: 0, updated: 1 });
});
