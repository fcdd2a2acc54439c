import { replaceEqualDeep } from '@tanstack/react-query';

// A thread is the cached part of a channel: its messages in ascending `sequence`. The server numbers a channel's
// messages from 1 without gaps.

/** @typedef {import('@/api/messages').Message} Message */

/**
 * Returns the union of both lists. An unchanged message keeps its identity, so its row does not re-render.
 *
 * @param {Message[]} thread
 * @param {Message[]} messages
 */
export function mergeMessages(thread, messages) {
  const messagesBySequence = new Map(thread.map((message) => [message.sequence, message]));
  for (const message of messages) {
    const cachedMessage = messagesBySequence.get(message.sequence);
    if (message !== cachedMessage) {
      // An acknowledgement or a page can be older than a read receipt that was already applied.
      const readBy = [...new Set([...(cachedMessage?.readBy ?? []), ...message.readBy])];
      messagesBySequence.set(message.sequence, replaceEqualDeep(cachedMessage, { ...message, readBy }));
    }
  }
  return [...messagesBySequence.values()].sort((first, second) => first.sequence - second.sequence);
}

/** Returns the last sequence before the thread's first gap, or 0 for an empty thread. */
export function getLastContiguousSequence(thread) {
  const message = thread.find(({ sequence }, index) => thread[index + 1]?.sequence !== sequence + 1);
  return message?.sequence ?? 0;
}

export function hasGap(thread) {
  return thread.length > 0 && getLastContiguousSequence(thread) < thread.at(-1).sequence;
}

export function hasOlderMessages(thread) {
  return thread.length > 0 && thread[0].sequence > 1;
}

export function isReadByRecipient({ readBy, senderId }) {
  return readBy.some((readerId) => readerId !== senderId);
}

export function getUnreadClientMessages(thread) {
  return thread.filter((message) => message.senderRole === 'client' && !isReadByRecipient(message));
}

/** A receipt covers every message from the other participant through `sequence`. */
export function applyReadReceipt(thread, { readerId, sequence }) {
  return thread.map((message) =>
    message.sequence <= sequence && message.senderId !== readerId && !isReadByRecipient(message)
      ? { ...message, readBy: [...message.readBy, readerId] }
      : message,
  );
}

export function removeAttachment(thread, fileId) {
  return thread.map((message) =>
    message.attachment?.id === fileId ? { ...message, attachment: null, isAttachmentRemoved: true } : message,
  );
}
