import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';

import { useApiClient } from '@/api/api-client-context';
import { useAuth } from '@/auth/auth-context';
import { useServices } from '@/services/services-context';
import { createOutbox } from '@/sync/outbox';
import { createSocketConnection } from '@/sync/socket-connection';
import { startSync } from '@/sync/start-sync';
import { SyncContext } from '@/sync/sync-context';
import { useDateChangeRefetch } from '@/sync/use-date-change-refetch';
import { useOfflinePrefetch } from '@/sync/use-offline-prefetch';
import { useReportFailedItem } from '@/sync/use-report-failed-item';

/** Runs the socket, the outbox, the offline prefetch and the refetch at midnight for one auth session. */
export function SyncProvider({ children }) {
  const { transport } = useServices();
  const { accountId, getAccessToken, refreshAccessToken } = useAuth();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const store = useStore();
  const [sync] = useState(() => ({
    connection: createSocketConnection({ transport, getAccessToken, refreshAccessToken }),
    outbox: createOutbox(store),
  }));
  const { connection } = sync;
  const reportFailedItem = useEffectEvent(useReportFailedItem());

  useEffect(
    () => startSync({ accountId, apiClient, connection, queryClient, store, onItemFailed: reportFailedItem }),
    [accountId, apiClient, connection, queryClient, store],
  );
  useOfflinePrefetch();
  useDateChangeRefetch();

  return <SyncContext value={sync}>{children}</SyncContext>;
}
