import { openClient } from '@/navigation/open-client';
import { ROUTES } from '@/navigation/routes';

/** Opens the client's messages with a response quoted. As on the server, `needHelp` takes precedence over `excerpt`. */
export function openReply(navigation, linkId, { responseId, title, entryDate, needHelp, excerpt }) {
  const quote = { responseId, title, entryDate, excerpt: needHelp ?? excerpt };

  openClient(navigation, linkId, ROUTES.MESSAGES, { quote });
}
