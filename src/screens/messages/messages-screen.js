import { useEffect } from 'react';
import { View } from 'react-native';

import { useLink } from '@/api/links';
import { usePractitioner } from '@/api/practitioner';
import { useUpdateMessageDraft } from '@/chat/use-message-draft';
import { ChannelStatus } from '@/components/messages/channel-status';
import { Composer } from '@/components/messages/composer';
import { MessagingOffNote } from '@/components/messages/messaging-off-note';
import { Thread } from '@/components/messages/thread';
import { ThreadPlaceholder } from '@/components/messages/thread-placeholder';
import { ThreadSkeleton } from '@/components/messages/thread-skeleton';
import { QueryPlaceholder } from '@/components/query-placeholder';
import { useClientLinkId } from '@/navigation/client-link-context';
import { createStyleHook } from '@/theme/create-style-hook';

export function MessagesScreen({ navigation, route }) {
  const styles = useStyles();
  const linkId = useClientLinkId();
  const linkQuery = useLink(linkId);
  const { data: practitioner } = usePractitioner();
  const updateDraft = useUpdateMessageDraft(linkId);
  const link = linkQuery.data;
  const quote = route.params?.quote;

  // The quote moves into the draft, where it can be removed and survives a restart.
  useEffect(() => {
    if (quote) {
      updateDraft({ quote });
      navigation.setParams({ quote: undefined });
    }
  }, [navigation, quote, updateDraft]);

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
        <Composer link={link} />
      ) : (
        <MessagingOffNote isOffForAllClients={!practitioner.messagingEnabled} link={link} />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { backgroundColor: colors.surface, flex: 1 },
}));
