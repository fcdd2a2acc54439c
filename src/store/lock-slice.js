import { createSlice } from '@reduxjs/toolkit';

/** `reason` is `launch`, `background` or `idle` while the app is locked. Never persisted, so a cold start is locked. */
const lockSlice = createSlice({
  name: 'lock',
  initialState: { reason: 'launch' },
  reducers: {
    appLocked: (_state, action) => ({ reason: action.payload }),
    appUnlocked: () => ({ reason: null }),
  },
  selectors: {
    selectIsLocked: (state) => state.reason !== null,
    selectLockReason: (state) => state.reason,
  },
});

export const lockReducer = lockSlice.reducer;
export const { appLocked, appUnlocked } = lockSlice.actions;
export const { selectIsLocked, selectLockReason } = lockSlice.selectors;
