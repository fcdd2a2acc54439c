import { getToday } from '@/utils/dates';

/**
 * @param {object} dependencies
 * @param {import('axios').AxiosInstance} dependencies.apiClient
 * @param {import('@/sync/socket-connection').SocketConnection} dependencies.connection
 * @param {() => boolean} dependencies.isOnline
 * @returns {Record<string, import('@/sync/outbox-processor').Sender>} A sender for each item kind.
 */
export function createOutboxSenders({ apiClient, connection, isOnline }) {
  async function sendMessage({ id, payload: { channelId, text, attachment, quote } }) {
    const { message } = await connection.sendRequest('message:send', {
      id,
      channelId,
      text,
      attachmentKey: attachment?.storageKey,
      responseId: quote?.responseId,
    });
    return message;
  }

  async function sendAssignment({ id, payload: { request, clientTimeZone } }) {
    const body = moveStartDateToToday(request, clientTimeZone);
    const { data } = await apiClient.post('/assignments', body, { headers: { 'Idempotency-Key': id } });
    return data;
  }

  // Repeating the request yields the assignment's id even when the first reply was lost or is still in flight.
  async function sendCancellation({ payload }) {
    const assignment = await sendAssignment({ id: payload.idempotencyKey, payload });
    if (assignment.status === 'cancelled') {
      return assignment;
    }
    const { data } = await apiClient.patch(`/assignments/${assignment.id}`, { status: 'cancelled' });
    return data;
  }

  return {
    message: { isReady: connection.isConnected, send: sendMessage },
    assignment: { isReady: isOnline, send: sendAssignment },
    cancellation: { isReady: isOnline, send: sendCancellation },
  };
}

// A start date that passed while queued would count as missed days that the client never saw.
function moveStartDateToToday(request, clientTimeZone) {
  const today = getToday(clientTimeZone);
  return request.startDate && request.startDate < today ? { ...request, startDate: today } : request;
}
