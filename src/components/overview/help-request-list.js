import { useNavigation } from '@react-navigation/native';

import { HelpRequestCard } from '@/components/entries/help-request-card';
import { openReply } from '@/components/entries/open-reply';
import { useOpenEntry } from '@/components/entries/use-open-entry';

export function HelpRequestList({ helpRequests }) {
  const navigation = useNavigation();
  const openEntry = useOpenEntry();

  function replyToRequest(helpRequest) {
    // The text of a self-harm request is only the chosen option, which means nothing as a quote.
    const excerpt = helpRequest.kind === 'need_help' ? helpRequest.text : null;

    openReply(navigation, helpRequest.linkId, { ...helpRequest, excerpt });
  }

  return helpRequests.map((helpRequest) => (
    <HelpRequestCard
      key={helpRequest.id}
      helpRequest={helpRequest}
      onOpen={() => openEntry(helpRequest.responseId)}
      onReply={() => replyToRequest(helpRequest)}
    />
  ));
}
