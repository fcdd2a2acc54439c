import { useCallback, useContext, useSyncExternalStore } from 'react';

import { SyncContext } from '@/sync/sync-context';

/** @returns {import('@/sync/socket-connection').SocketConnection} */
export function useSocketConnection() {
  return useContext(SyncContext).connection;
}

export function useIsSocketConnected() {
  const connection = useSocketConnection();
  const subscribe = useCallback(
    (handleChange) => {
      const unsubscribers = ['connect', 'disconnect'].map((event) => connection.subscribe(event, handleChange));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [connection],
  );
  return useSyncExternalStore(subscribe, connection.isConnected);
}
