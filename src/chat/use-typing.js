import { useEffect, useRef, useState } from 'react';

import { useAuth } from '@/auth/auth-context';
import { useIsSocketConnected, useSocketConnection } from '@/sync/use-socket-connection';

const TYPING_INTERVAL_MS = 3_000;
const TYPING_TIMEOUT_MS = 5_000;

/** Returns a function to call on each keystroke. It sends at most one `typing` event per interval. */
export function useReportTyping(channelId) {
  const connection = useSocketConnection();
  const reportedAtRef = useRef(0);

  return function reportTyping() {
    if (Date.now() - reportedAtRef.current >= TYPING_INTERVAL_MS) {
      reportedAtRef.current = Date.now();
      connection.sendEvent('typing', { channelId });
    }
  };
}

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
