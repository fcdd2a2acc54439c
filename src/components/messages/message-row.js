import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeEntry } from '@/chat/thread-entries';
import { FailedMessageActions } from '@/components/messages/failed-message-actions';
import { MessageBubble } from '@/components/messages/message-bubble';
import { Text } from '@/components/text';
import { SPACING } from '@/theme/tokens';

/** One entry of a thread, under `dayLabel` if it is the first of its day. */
export const MessageRow = memo(function MessageRow({ entry, dayLabel, clientName }) {
  const message = describeEntry(entry);

  return (
    <View style={[styles.row, message.isOwn && styles.ownRow]}>
      {dayLabel ? (
        <Text isCentered role="heading" style={styles.day} variant="secondary">
          {dayLabel}
        </Text>
      ) : null}
      <MessageBubble clientName={clientName} linkId={entry.linkId} message={message} />
      {message.status === 'failed' ? <FailedMessageActions item={entry} /> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: SPACING.xs },
  ownRow: { alignItems: 'flex-end' },
  day: { alignSelf: 'stretch', paddingBottom: SPACING.sm, paddingTop: SPACING.sm },
});
