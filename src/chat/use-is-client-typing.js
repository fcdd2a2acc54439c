import { useEffect, useState } from 'react';

import { useAuth } from '@/auth/auth-context';
import { useIsSocketConnected, useSocketConnection } from '@/sync/use-socket-connection';

const TYPING_TIMEOUT_MS = 5_000;

export function useIsClientTyping(channelId) {
  const { accountId } = useAuth();
  const connection = useSocketConnection();
  const isConnected = useIsSocketConnected();
  const [isTyping, setIsTyping] = useState(false);

  // Only the channel's room receives `typing`, and a reconnected socket is in no room.
  useEffect(() => {
    if (isConnected) {
      connection.sendEvent('channel:join', { channelId });
    }
  }, [channelId, connection, isConnected]);

  useEffect(() => {
    let timer;
    const createHandler = (isTypingNow) => (event) => {
      if (event.channelId === channelId && event.senderId !== accountId) {
        setIsTyping(isTypingNow);
        clearTimeout(timer);
        timer = setTimeout(() => setIsTyping(false), TYPING_TIMEOUT_MS);
      }
    };
    const unsubscribers = [
      connection.subscribe('typing', createHandler(true)),
      connection.subscribe('message:new', createHandler(false)),
    ];
    return () => {
      clearTimeout(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [accountId, channelId, connection]);

  return isTyping;
}
