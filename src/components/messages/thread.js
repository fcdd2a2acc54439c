import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLoadOlderMessages, useThread } from '@/api/messages';
import { hasOlderMessages } from '@/chat/thread';
import { getThreadEntries } from '@/chat/thread-entries';
import { useReadReceipts } from '@/chat/use-read-receipts';
import { EmptyState } from '@/components/empty-state';
import { ErrorNotice } from '@/components/error-notice';
import { MessageList } from '@/components/messages/message-list';
import { ThreadPlaceholder } from '@/components/messages/thread-placeholder';
import { ThreadSkeleton } from '@/components/messages/thread-skeleton';
import { Notice } from '@/components/notice';
import { QueryPlaceholder } from '@/components/query-placeholder';
import { Spinner } from '@/components/spinner';
import { useOutboxItems } from '@/sync/use-outbox';
import { SPACING } from '@/theme/tokens';
import { getFirstName } from '@/utils/text';

export function Thread({ link }) {
  const { t } = useTranslation();
  const channel = { linkId: link.id, channelId: link.chatChannelId };
  // One component reads both, so a sent item leaves the outbox and joins the thread in the same render.
  const threadQuery = useThread(channel);
  const outboxItems = useOutboxItems({ linkId: link.id, kind: 'message' });
  const olderMessages = useLoadOlderMessages(channel);
  const thread = threadQuery.data ?? [];
  const entries = getThreadEntries(thread, outboxItems);
  const clientName = getFirstName(link.displayName);

  useReadReceipts(link.chatChannelId, thread);

  function loadOlderMessages() {
    if (hasOlderMessages(thread) && !olderMessages.isPending) {
      olderMessages.mutate(thread[0].sequence);
    }
  }

  function renderTop() {
    if (olderMessages.error) {
      return <ErrorNotice error={olderMessages.error} onRetry={loadOlderMessages} />;
    }
    if (!threadQuery.data && threadQuery.isPaused) {
      return <Notice icon="cloud-off-outline" message={t('messages.historyNotCached')} tone="neutral" />;
    }
    return hasOlderMessages(thread) || threadQuery.isLoading ? <Spinner style={styles.spinner} /> : null;
  }

  if (entries.length === 0) {
    return (
      <ThreadPlaceholder>
        {threadQuery.data && !threadQuery.error ? (
          <EmptyState
            icon="message-text-outline"
            message={t('messages.emptyMessage', { name: clientName })}
            title={t('messages.emptyTitle')}
          />
        ) : (
          <QueryPlaceholder query={threadQuery} skeleton={<ThreadSkeleton />} />
        )}
      </ThreadPlaceholder>
    );
  }

  return (
    <>
      <ErrorNotice error={threadQuery.error} style={styles.error} onRetry={threadQuery.refetch} />
      <MessageList
        clientName={clientName}
        entries={entries}
        top={renderTop()}
        // The error notice changes the list's length, which reports the top again.
        onTopReached={olderMessages.error ? null : loadOlderMessages}
      />
    </>
  );
}

const styles = StyleSheet.create({
  error: { margin: SPACING.md },
  spinner: { padding: SPACING.lg },
});
