import { useRef } from 'react';
import { View } from 'react-native';

import { useLink } from '@/api/links';
import { usePrefetchThread } from '@/api/messages';
import { usePractitioner } from '@/api/practitioner';
import { useReplyQuote } from '@/chat/use-reply-quote';
import { ChannelStatus } from '@/components/messages/channel-status';
import { Composer } from '@/components/messages/composer';
import { MessagingOffNote } from '@/components/messages/messaging-off-note';
import { Thread } from '@/components/messages/thread';
import { ThreadPlaceholder } from '@/components/messages/thread-placeholder';
import { ThreadSkeleton } from '@/components/messages/thread-skeleton';
import { QueryPlaceholder } from '@/components/query-placeholder';
import { useClientLinkId } from '@/navigation/client-link-context';
import { createStyleHook } from '@/theme/create-style-hook';

export function MessagesScreen() {
  const styles = useStyles();
  const linkId = useClientLinkId();
  const linkQuery = useLink(linkId);
  const { data: practitioner } = usePractitioner();
  const inputRef = useRef(null);
  const link = linkQuery.data;

  usePrefetchThread(linkId);
  useReplyQuote(linkId, inputRef);

  if (!link) {
    return (
      <View style={styles.screen}>
        <ThreadPlaceholder>
          <QueryPlaceholder query={linkQuery} skeleton={<ThreadSkeleton />} />
        </ThreadPlaceholder>
      </View>
    );
  }

  return (
    <View style={styles.screen}>
      <Thread link={link} />
      <ChannelStatus link={link} />
      {practitioner.messagingEnabled && link.messagingEnabled ? (
        <Composer inputRef={inputRef} link={link} />
      ) : (
        <MessagingOffNote isOffForAllClients={!practitioner.messagingEnabled} link={link} />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { backgroundColor: colors.surface, flex: 1 },
}));
