import { io } from 'socket.io-client';

import { createHttpClient } from './http-client.mjs';
import { createSampleAnswers } from './sample-answers.mjs';

const ACK_TIMEOUT_MS = 15_000;

/**
 * Plays the companion app for one signed-in client, through the public API only. Link-scoped methods act on the
 * client's first link.
 *
 * @param {{ apiUrl: string, accessToken: string, headers?: Record<string, string> }} options
 */
export function createSimulatedClient({ apiUrl, accessToken, headers }) {
  const http = createHttpClient(apiUrl, { ...headers, Authorization: `Bearer ${accessToken}` });

  async function getLink() {
    const [link] = (await http.get('/companion/links')).items;
    if (!link) {
      throw new Error('The client has no active link');
    }
    return link;
  }

  async function getSlots() {
    return (await http.get('/companion/slots')).items;
  }

  async function getMessages() {
    return (await http.get(`/channels/${(await getLink()).chatChannelId}/messages`)).items;
  }

  async function sendChannelEvent(event, payload) {
    const channelId = (await getLink()).chatChannelId;
    const socket = io(new URL(apiUrl).origin, {
      auth: { token: accessToken },
      extraHeaders: headers,
      forceNew: true,
      transports: ['websocket'],
    });
    try {
      await emitEvent(socket, 'channel:join', { channelId });
      return await emitEvent(socket, event, { channelId, ...payload });
    } finally {
      socket.disconnect();
    }
  }

  async function sendMessage(text, fields = {}) {
    return (await sendChannelEvent('message:send', { id: crypto.randomUUID(), text, ...fields })).message;
  }

  async function uploadFile(file) {
    const formData = new FormData();
    formData.append('file', file);
    return http.post(`/links/${(await getLink()).id}/files`, formData);
  }

  return {
    http,
    getLink,
    getSlots,
    getMessages,
    sendMessage,
    uploadFile,
    updateProfile: (profile) => http.patch('/companion/me', profile),
    invitePractitioner: (inviteeEmail) => http.post('/companion/invitations', { inviteeEmail }),
    redeemCode: (code) => http.post('/companion/invitations/redeem', { code }),
    sendTyping: () => sendChannelEvent('typing'),

    /**
     * Answers the newest slot that matches `title` and `dueDate`. `answers` overrides sample answers by prompt key;
     * the remaining options (`mood`, `emotions`, `text`, `needHelp`) override them by prompt type.
     */
    async answerSlot({ title, dueDate, answers, ...sampleOptions } = {}) {
      const slot = (await getSlots())
        .filter((candidate) => (!title || candidate.title === title) && (!dueDate || candidate.dueDate === dueDate))
        .sort((first, second) => first.dueDate.localeCompare(second.dueDate))
        .at(-1);
      if (!slot) {
        throw new Error(`No answerable slot matches ${JSON.stringify({ title, dueDate })}`);
      }
      return http.put(`/companion/assignments/${slot.assignmentId}/responses/${slot.dueDate}`, {
        answers: { ...createSampleAnswers(slot.prompts, sampleOptions), ...answers },
      });
    },

    async readMessages() {
      const lastMessage = (await getMessages()).at(-1);
      if (lastMessage) {
        await sendChannelEvent('message:read', { sequence: lastMessage.sequence });
      }
    },

    /** @param {File} file */
    async sendAttachment(file, text = '') {
      return sendMessage(text, { attachmentKey: (await uploadFile(file)).storageKey });
    },
  };
}

async function emitEvent(socket, event, payload) {
  const acknowledgement = await socket.timeout(ACK_TIMEOUT_MS).emitWithAck(event, payload);
  if (acknowledgement?.error) {
    const { code, message } = acknowledgement.error;
    throw Object.assign(new Error(`${event} failed: ${code}: ${message}`), { code });
  }
  return acknowledgement;
}
