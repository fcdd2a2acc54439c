import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressTab } from '../support/actions';
import { MINUTE_MS } from '../support/clock';
import { createMessagingEnvironment, openMessages } from '../support/environments/messaging';
import { CHANNEL_ID, CLIENT_ID } from '../support/fixtures/clients';
import { buildClientMessage, buildHistory } from '../support/fixtures/messages';
import { navigateToClientTab } from '../support/navigation';
import { setAppState, setOnline } from '../support/phone';
import { renderApp } from '../support/render-app';

const HISTORY_URL = `/channels/${CHANNEL_ID}/messages`;

const getReceipts = ({ socketServer }) => socketServer.getPayloads('message:read');
const getListedSequences = () => screen.getByTestId('message-list').props.data.map(({ sequence }) => sequence);
const scrollToTop = () => fireEvent(screen.getByTestId('message-list'), 'endReached');

describe('catching up', () => {
  test('three messages that arrive while disconnected appear after the reconnect', async () => {
    const environment = createMessagingEnvironment({ messages: buildHistory(1) });
    const { channel, socketServer } = environment;
    await openMessages(environment);
    await act(async () => socketServer.dropConnections());
    for (const text of ['One', 'Two', 'Three']) {
      await channel.receiveMessage(text);
    }

    await act(async () => socketServer.acceptReconnections());

    await screen.findByText('Three');
    expect(getListedSequences()).toEqual([4, 3, 2, 1]);
  });

  test('returning to the foreground reconnects at once', async () => {
    const environment = createMessagingEnvironment();
    await openMessages(environment);
    await setAppState(environment.services, 'background');
    await act(async () => environment.socketServer.dropConnections());

    await setAppState(environment.services, 'active');

    expect(environment.socketServer.isConnected()).toBe(true);
  });

  test('several pages of missed messages leave no gap', async () => {
    const environment = createMessagingEnvironment({ messages: buildHistory(1) });
    await openMessages(environment);
    await setOnline(environment.services, false);
    for (let index = 0; index < 120; index += 1) {
      await environment.channel.receiveMessage('Missed');
    }

    await setOnline(environment.services, true);

    await waitFor(() => expect(getListedSequences()).toHaveLength(121));
  });
});

describe('read receipts', () => {
  test('opening the thread marks it read through the newest message', async () => {
    const environment = createMessagingEnvironment({ messages: [buildClientMessage(1), buildClientMessage(2)] });

    await openMessages(environment);

    await waitFor(() => expect(getReceipts(environment)).toEqual([{ channelId: CHANNEL_ID, sequence: 2 }]));
  });

  test('a message that arrives in the background is marked read only on return', async () => {
    const environment = createMessagingEnvironment();
    await openMessages(environment);
    await setAppState(environment.services, 'background');

    await environment.channel.receiveMessage('Hello');
    await screen.findByText('Hello', { includeHiddenElements: true });
    expect(getReceipts(environment)).toEqual([]);

    await setAppState(environment.services, 'active');
    expect(getReceipts(environment)).toEqual([{ channelId: CHANNEL_ID, sequence: 1 }]);
  });

  test('a message that arrives in the background is not marked read behind the lock', async () => {
    const environment = createMessagingEnvironment();
    await openMessages(environment);
    environment.services.biometrics.isAccepted = false;
    await setAppState(environment.services, 'background');
    await environment.channel.receiveMessage('Hello');
    await screen.findByText('Hello', { includeHiddenElements: true });

    const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 6 * MINUTE_MS);
    await setAppState(environment.services, 'active');
    dateSpy.mockRestore();

    await screen.findByText('Midweek is locked');
    expect(getReceipts(environment)).toEqual([]);
  });

  test('a message that arrives under another tab is counted and not marked read', async () => {
    const environment = createMessagingEnvironment();
    await openMessages(environment);
    await pressTab('Files');

    await environment.channel.receiveMessage('Hello');

    expect(await screen.findByRole('tab', { name: 'Messages, 1 new' })).toBeOnTheScreen();
    expect(getReceipts(environment)).toEqual([]);
  });
});

describe('history', () => {
  test('reaching the top loads the previous page', async () => {
    await openMessages(createMessagingEnvironment({ messages: buildHistory(120) }));

    await scrollToTop();

    await waitFor(() => expect(getListedSequences().at(-1)).toBe(21));
  });

  test('a failed page offers Retry and keeps the loaded messages', async () => {
    const environment = createMessagingEnvironment({ messages: buildHistory(60) });
    await openMessages(environment);
    environment.api.onGet(HISTORY_URL).reply(500);
    await scrollToTop();
    await screen.findByText('Something went wrong on our side. Please try again.');
    environment.api.onGet(HISTORY_URL).reply(environment.channel.replyWithPage);

    await pressButton('Retry');

    await waitFor(() => expect(getListedSequences()).toHaveLength(60));
  });

  test('a failed first load offers Retry', async () => {
    const environment = createMessagingEnvironment({ messages: buildHistory(1) });
    environment.api.onGet(HISTORY_URL).reply(500);
    await renderApp(environment);
    await navigateToClientTab('Messages');
    await screen.findByText('Something went wrong on our side. Please try again.');
    environment.api.onGet(HISTORY_URL).reply(environment.channel.replyWithPage);

    await pressButton('Retry');

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });

  test("days are separated in the practitioner's time zone", async () => {
    const createdAts = ['2025-03-04T15:00:00Z', '2025-03-05T04:59:00Z', '2025-03-05T05:00:00Z'];
    const messages = createdAts.map((createdAt, index) => buildClientMessage(index + 1, { createdAt }));

    await openMessages(createMessagingEnvironment({ messages }));

    expect(screen.getAllByText(/^(Mar|Message) \d/).map(({ children }) => children[0])).toEqual([
      'Mar 5, 2025',
      'Message 3',
      'Message 2',
      'Mar 4, 2025',
      'Message 1',
    ]);
  });
});

test('the typing line shows until the message arrives', async () => {
  const environment = createMessagingEnvironment();
  await openMessages(environment);

  await environment.channel.emitEvent('typing', { senderId: CLIENT_ID });
  expect(screen.getByText('Maya is typing…')).toBeOnTheScreen();

  await environment.channel.receiveMessage('Hello');
  expect(screen.queryByText('Maya is typing…')).toBeNull();
});

test('a deleted attachment becomes "File removed"', async () => {
  const attachment = { id: 'file-1', name: 'Notes.pdf', mimeType: 'application/pdf', sizeBytes: 2048 };
  const environment = createMessagingEnvironment({ messages: [buildClientMessage(1, { attachment })] });
  await openMessages(environment);

  await environment.channel.emitEvent('file:changed', { fileId: 'file-1', isDeleted: true });

  expect(await screen.findByText('File removed')).toBeOnTheScreen();
  expect(screen.queryByText('Notes.pdf')).toBeNull();
});
