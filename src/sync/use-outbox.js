import { useContext } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { selectOutboxItems } from '@/store/outbox-slice';
import { SyncContext } from '@/sync/sync-context';

/** @returns {ReturnType<typeof import('@/sync/outbox').createOutbox>} */
export function useOutbox() {
  return useContext(SyncContext).outbox;
}

/**
 * Returns a link's unsent items, oldest first. The server's list can already hold an item whose acknowledgement is
 * missing, so a screen drops the items whose `id` it finds there.
 *
 * @param {{ linkId: string, kind?: 'message' | 'assignment' }} filter
 * @returns {import('@/store/outbox-slice').OutboxItem[]}
 */
export function useOutboxItems({ linkId, kind }) {
  return useSelector(
    (state) => selectOutboxItems(state).filter((item) => item.linkId === linkId && (!kind || item.kind === kind)),
    shallowEqual,
  );
}
