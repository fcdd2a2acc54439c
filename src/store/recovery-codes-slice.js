import { createSlice } from '@reduxjs/toolkit';

/** The server shows recovery codes once, so they stay here, across restarts, until the user confirms saving them. */
const recoveryCodesSlice = createSlice({
  name: 'recoveryCodes',
  initialState: { unsavedCodes: null },
  reducers: {
    recoveryCodesIssued: (_state, action) => ({ unsavedCodes: action.payload }),
    recoveryCodesSaved: () => ({ unsavedCodes: null }),
  },
  selectors: {
    selectUnsavedRecoveryCodes: (state) => state.unsavedCodes,
  },
});

export const recoveryCodesReducer = recoveryCodesSlice.reducer;
export const { recoveryCodesIssued, recoveryCodesSaved } = recoveryCodesSlice.actions;
export const { selectUnsavedRecoveryCodes } = recoveryCodesSlice.selectors;
