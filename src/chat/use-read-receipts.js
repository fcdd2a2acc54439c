import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { getUnreadClientMessages, hasGap } from '@/chat/thread';
import { useIsAppActive } from '@/security/use-is-app-active';
import { useIsSocketConnected, useSocketConnection } from '@/sync/use-socket-connection';

/** Marks the thread read while it is on screen, in the foreground and unlocked. */
export function useReadReceipts(channelId, thread) {
  const connection = useSocketConnection();
  const isConnected = useIsSocketConnected();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  // A receipt covers all earlier messages, including those in a gap that has not been fetched yet.
  const sequence = hasGap(thread) ? undefined : getUnreadClientMessages(thread).at(-1)?.sequence;

  useEffect(() => {
    if (sequence && isConnected && isFocused && isAppActive) {
      connection.sendEvent('message:read', { channelId, sequence });
    }
  }, [channelId, connection, isAppActive, isConnected, isFocused, sequence]);
}
