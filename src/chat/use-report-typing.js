import { useRef } from 'react';

import { useSocketConnection } from '@/sync/use-socket-connection';

const TYPING_INTERVAL_MS = 3_000;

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
