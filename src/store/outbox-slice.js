import { createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {object} OutboxItem
 * @property {string} id Also the message id or the `Idempotency-Key`, so that a retry never duplicates.
 * @property {'message' | 'assignment' | 'cancellation'} kind A cancellation undoes an assignment that may have been sent.
 * @property {string} linkId
 * @property {'queued' | 'sending' | 'failed'} status
 * @property {string | null} errorCode Set while `status` is `failed`.
 * @property {boolean} wasAttempted Whether the server may hold the item.
 * @property {string} createdAt
 * @property {object} payload
 */

function updateItem(state, itemId, changes) {
  const item = state.items.find(({ id }) => id === itemId);
  if (item) {
    Object.assign(item, changes);
  }
}

const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { items: [] },
  reducers: {
    itemAdded(state, { payload: item }) {
      state.items.push({ ...item, status: 'queued', errorCode: null, wasAttempted: false });
    },
    itemAttempted(state, { payload: itemId }) {
      updateItem(state, itemId, { status: 'sending', wasAttempted: true });
    },
    itemRequeued(state, { payload: itemId }) {
      updateItem(state, itemId, { status: 'queued', errorCode: null });
    },
    itemFailed(state, { payload: { itemId, errorCode } }) {
      updateItem(state, itemId, { status: 'failed', errorCode });
    },
    itemRemoved(state, { payload: itemId }) {
      state.items = state.items.filter(({ id }) => id !== itemId);
    },
  },
});

export const { itemAdded, itemAttempted, itemFailed, itemRemoved, itemRequeued } = outboxSlice.actions;
export const outboxReducer = outboxSlice.reducer;

/** @returns {OutboxItem[]} Oldest first. */
export const selectOutboxItems = (state) => state.outbox.items;

export const selectOutboxItem = (state, itemId) => selectOutboxItems(state).find(({ id }) => id === itemId);

export const selectUnsentItemCount = (state) => selectOutboxItems(state).length;
