import { act } from '@testing-library/react-native';

import { CHANNEL_ID, LINK_ID } from './fixtures/clients';
import { buildClientMessage, buildOwnMessage } from './fixtures/messages';
import { buildPage } from './mock-api';
import { ACCOUNT_ID } from './test-environment';

/** The server's side of one channel: its history route, idempotent sends and relayed read receipts. */
export function createFakeChannel({ api, socketServer }, initialMessages) {
  const messages = [...initialMessages];

  function replyWithPage({ params: { before = Infinity, after, limit } }) {
    const items =
      after === undefined
        ? messages.filter(({ sequence }) => sequence < before).slice(-limit)
        : messages.filter(({ sequence }) => sequence > after).slice(0, limit);
    return [200, buildPage(items)];
  }

  function storeMessage({ id, text }) {
    if (!messages.some((message) => message.id === id)) {
      messages.push(buildOwnMessage(messages.length + 1, { id, text }));
    }
    return { message: messages.find((message) => message.id === id) };
  }

  const emitEvent = (event, payload) =>
    act(async () => socketServer.emit(event, { channelId: CHANNEL_ID, linkId: LINK_ID, ...payload }));

  api.onGet(`/channels/${CHANNEL_ID}/messages`).reply(replyWithPage);
  socketServer.onEvent('message:send', storeMessage);
  socketServer.onEvent('message:read', async ({ sequence }) => {
    const receipt = { linkId: LINK_ID, sequence, readerId: ACCOUNT_ID, unreadMessageCount: 0 };
    socketServer.emit('message:read', receipt);
  });

  return {
    emitEvent,
    replyWithPage,
    storeMessage,
    getTexts: () => messages.map(({ text }) => text),
    receiveMessage(text) {
      messages.push(buildClientMessage(messages.length + 1, { text }));
      return emitEvent('message:new', messages.at(-1));
    },
  };
}
