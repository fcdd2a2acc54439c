import { screen } from '@testing-library/react-native';

import * as threadEntries from '@/chat/thread-entries';

import { buildHistory } from './message-fixtures';
import { createMessagingEnvironment, openMessages, typeMessage } from './open-messages';

/** A row describes its entry once per render. */
function spyOnRowRenders() {
  return jest.spyOn(threadEntries, 'describeEntry');
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('a keystroke re-renders no message', async () => {
  const rowRenders = spyOnRowRenders();
  await openMessages(createMessagingEnvironment({ messages: buildHistory(10) }));
  expect(rowRenders).toHaveBeenCalled();
  rowRenders.mockClear();

  await typeMessage('H');

  expect(rowRenders).not.toHaveBeenCalled();
});

test('an incoming message renders only its own row', async () => {
  const environment = createMessagingEnvironment({ messages: buildHistory(10) });
  await openMessages(environment);
  const rowRenders = spyOnRowRenders();

  await environment.channel.receiveMessage('Hello');
  await screen.findByText('Hello');

  expect(new Set(rowRenders.mock.calls.map(([entry]) => entry.text))).toEqual(new Set(['Hello']));
});

test('a thread of 5,000 loaded messages mounts 15 rows', async () => {
  const environment = createMessagingEnvironment();
  environment.api.onGet('/channels/channel-1/messages').reply(200, { items: buildHistory(5_000), nextCursor: null });

  await openMessages(environment);

  expect(screen.getAllByText(/^Message \d+$/)).toHaveLength(15);
});
