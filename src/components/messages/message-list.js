import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { isUnsent } from '@/chat/thread-entries';
import { IconButton } from '@/components/icon-button';
import { MessageRow } from '@/components/messages/message-row';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { createStyleHook } from '@/theme/create-style-hook';
import { SPACING } from '@/theme/tokens';
import { useIsMotionReduced } from '@/theme/use-is-motion-reduced';

// Within this many points of the newest message the list follows new ones; beyond it, the reader's position holds.
const FOLLOW_DISTANCE = 120;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };

/** `entries` are newest first, and the list is inverted, so `top` is its footer. */
export function MessageList({ entries, clientName, top, onTopReached }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getDate, formatDay } = useDateFormatter();
  const isMotionReduced = useIsMotionReduced();
  const listRef = useRef(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const newestUnsentId = isUnsent(entries[0]) ? entries[0].id : null;

  useEffect(() => {
    if (newestUnsentId) {
      listRef.current.scrollToOffset({ offset: 0, animated: !isMotionReduced });
    }
  }, [isMotionReduced, newestUnsentId]);

  // An unsent message gets its date when the server stores it.
  const getInstant = (entry) => (isUnsent(entry) ? Date.now() : entry.createdAt);

  function renderEntry({ item: entry, index }) {
    const olderEntry = entries[index + 1];
    const startsDay = !olderEntry || getDate(getInstant(olderEntry)) !== getDate(getInstant(entry));
    const dayLabel = startsDay ? formatDay(getInstant(entry)) : null;
    return <MessageRow clientName={clientName} dayLabel={dayLabel} entry={entry} />;
  }

  return (
    <View style={styles.frame}>
      <FlatList
        ref={listRef}
        inverted
        contentContainerStyle={styles.content}
        data={entries}
        initialNumToRender={15}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={top}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        renderItem={renderEntry}
        testID="message-list"
        windowSize={5}
        onEndReached={onTopReached}
        onScroll={({ nativeEvent }) => setIsScrolledUp(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)}
      />
      {isScrolledUp ? (
        <IconButton
          color="primary"
          icon="chevron-down"
          label={t('messages.scrollToLatest')}
          style={styles.latestButton}
          onPress={() => listRef.current.scrollToOffset({ offset: 0, animated: !isMotionReduced })}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  latestButton: {
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderWidth: 1,
    bottom: SPACING.md,
    position: 'absolute',
    right: SPACING.md,
  },
}));
