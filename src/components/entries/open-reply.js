import { openClient } from '@/navigation/open-client';
import { ROUTES } from '@/navigation/routes';

/** Opens the client's messages with a response quoted in the composer. */
export function openReply(navigation, linkId, { responseId, title, entryDate, excerpt }) {
  openClient(navigation, linkId, ROUTES.MESSAGES, { quote: { responseId, title, entryDate, excerpt } });
}
