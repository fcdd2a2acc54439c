import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import {
  createMessagingEnvironment,
  getComposer,
  openMessages,
  sendMessage,
  typeMessage,
} from '../support/environments/messaging';
import { CLIENT_ID } from '../support/fixtures/clients';
import { navigateToClientTab } from '../support/navigation';
import { flushStorage, setOnline } from '../support/phone';
import { findButton } from '../support/queries';

async function openWithRefusedMessage(code) {
  const environment = createMessagingEnvironment();
  environment.socketServer.onEvent('message:send', () => ({ error: { code } }));
  await openMessages(environment);
  await sendMessage('Hello');
  await screen.findByLabelText('You: Hello, Not sent');
  return environment;
}

test('a message goes from sending to sent to read', async () => {
  const environment = createMessagingEnvironment();
  const { channel, socketServer } = environment;
  let acknowledge;
  socketServer.onEvent(
    'message:send',
    (payload) => new Promise((resolve) => (acknowledge = () => resolve(channel.storeMessage(payload)))),
  );
  await openMessages(environment);

  await sendMessage('  Hello  ');
  expect(screen.getByLabelText('You: Hello, Sending')).toBeOnTheScreen();

  await act(async () => acknowledge());
  expect(screen.getByLabelText(/^You: Hello, .* Sent$/)).toBeOnTheScreen();

  await channel.emitEvent('message:read', { sequence: 1, readerId: CLIENT_ID });
  expect(await screen.findByLabelText(/^You: Hello, .* Read$/)).toBeOnTheScreen();
});

test('a committed message whose acknowledgement is lost is stored and shown once', async () => {
  const environment = createMessagingEnvironment();
  const { channel, socketServer } = environment;
  socketServer.onEvent('message:send', (payload) => {
    channel.storeMessage(payload);
    return new Promise(() => {});
  });
  await openMessages(environment);
  await sendMessage('Hello');

  await setOnline(environment.services, false);
  await setOnline(environment.services, true);

  await screen.findByLabelText(/^You: Hello, .* Sent$/);
  expect(socketServer.getPayloads('message:send')).toHaveLength(2);
  expect(channel.getTexts()).toEqual(['Hello']);
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

test('two taps on Send before the next render send one message', async () => {
  const environment = createMessagingEnvironment();
  await openMessages(environment);
  await typeMessage('Hello');
  const sendButton = screen.getByRole('button', { name: 'Send message' });

  await act(async () => {
    await fireEvent.press(sendButton);
    await fireEvent.press(sendButton);
  });

  await screen.findByLabelText(/^You: Hello, .* Sent$/);
  expect(environment.channel.getTexts()).toEqual(['Hello']);
});

test('messages sent offline stay queued across a kill, then are delivered once, in order', async () => {
  const environment = createMessagingEnvironment();
  const { relaunch } = await openMessages(environment);
  await setOnline(environment.services, false);
  await sendMessage('First');
  await sendMessage('Second');
  await flushStorage(environment.services);

  await relaunch();
  await navigateToClientTab('Messages');
  expect(await screen.findByLabelText('You: First, Queued')).toBeOnTheScreen();
  await setOnline(environment.services, true);

  await screen.findByLabelText(/^You: Second, .* Sent$/);
  expect(environment.socketServer.getPayloads('message:send').map(({ text }) => text)).toEqual(['First', 'Second']);
});

test('a message to an archived link fails with the reason', async () => {
  await openWithRefusedMessage('not_found');

  expect(screen.getByText('This client has been archived.')).toBeOnTheScreen();
});

test('the snackbar names the client of a failed message', async () => {
  await openWithRefusedMessage('not_found');

  expect(screen.getByText('Your message to Maya Okafor wasn’t sent. This client has been archived.')).toBeOnTheScreen();
});

test('Retry sends a failed message', async () => {
  const { channel, socketServer } = await openWithRefusedMessage('messaging_disabled');
  socketServer.onEvent('message:send', channel.storeMessage);

  await pressButton('Retry');

  expect(await screen.findByLabelText(/^You: Hello, .* Sent$/)).toBeOnTheScreen();
});

test('Delete removes a failed message after a confirmation', async () => {
  await openWithRefusedMessage('messaging_disabled');

  await pressButton('Delete');
  await screen.findByText('Delete this message?');
  await pressButton('Delete');

  await waitFor(() => expect(screen.queryByText('Hello')).toBeNull());
});

test('4,000 emoji are delivered', async () => {
  const environment = createMessagingEnvironment();
  await openMessages(environment);

  await sendMessage('🙂'.repeat(4_000));

  expect(environment.channel.getTexts()).toEqual(['🙂'.repeat(4_000)]);
});

test('4,001 characters are refused with the limit, and the draft is kept', async () => {
  const environment = createMessagingEnvironment();
  await openMessages(environment);

  await typeMessage('a'.repeat(4_001));
  await userEvent.press(await findButton('Send message'));

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 4,000 characters/);
  expect(getComposer()).toHaveDisplayValue('a'.repeat(4_001));
  expect(environment.channel.getTexts()).toEqual([]);
});

test('blank text cannot be sent', async () => {
  await openMessages(createMessagingEnvironment());

  await typeMessage(' \n ');

  expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
});
