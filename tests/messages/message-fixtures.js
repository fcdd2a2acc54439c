import { ACCOUNT_ID } from '../support/test-environment';

export const CLIENT_ID = 'client-1';
export const LINK_ID = 'link-1';
export const CHANNEL_ID = 'channel-1';

export function buildClientMessage(sequence, overrides) {
  return {
    id: `message-${sequence}`,
    channelId: CHANNEL_ID,
    linkId: LINK_ID,
    senderId: CLIENT_ID,
    senderRole: 'client',
    sequence,
    text: `Message ${sequence}`,
    attachment: null,
    isAttachmentRemoved: false,
    quote: null,
    createdAt: new Date().toISOString(),
    readBy: [],
    ...overrides,
  };
}

export function buildOwnMessage(sequence, overrides) {
  return buildClientMessage(sequence, { senderId: ACCOUNT_ID, senderRole: 'practitioner', ...overrides });
}

/** Returns `count` messages from the client that were already read. */
export function buildHistory(count) {
  return Array.from({ length: count }, (_, index) => buildClientMessage(index + 1, { readBy: [ACCOUNT_ID] }));
}
