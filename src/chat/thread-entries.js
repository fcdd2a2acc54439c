import { isReadByRecipient } from '@/chat/thread';

/** @typedef {import('@/api/messages').Message | import('@/store/outbox-slice').OutboxItem} ThreadEntry */

/**
 * Returns the unsent items and the stored messages, newest first. A message that is in both appears once.
 *
 * @returns {ThreadEntry[]}
 */
export function getThreadEntries(thread, outboxItems) {
  const storedIds = new Set(thread.map(({ id }) => id));
  return [...thread, ...outboxItems.filter(({ id }) => !storedIds.has(id))].reverse();
}

export function isUnsent(entry) {
  return entry.sequence === undefined;
}

/** Gives both kinds of entry one shape. `status` is `null` for the client's messages, `sentAt` for unsent ones. */
export function describeEntry(entry) {
  if (isUnsent(entry)) {
    const { text, attachment, quote } = entry.payload;
    return { text, attachment, quote, isAttachmentRemoved: false, isOwn: true, sentAt: null, status: entry.status };
  }
  const { text, attachment, quote, isAttachmentRemoved, createdAt, senderRole } = entry;
  const isOwn = senderRole === 'practitioner';
  const ownStatus = isReadByRecipient(entry) ? 'read' : 'sent';
  return { text, attachment, quote, isAttachmentRemoved, isOwn, sentAt: createdAt, status: isOwn ? ownStatus : null };
}
