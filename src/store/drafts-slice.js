import { createSlice } from '@reduxjs/toolkit';

// The state maps a draft key to the values of one form or composer.
const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftUpdated(state, { payload: { draftKey, values } }) {
      state[draftKey] = { ...state[draftKey], ...values };
    },
    draftCleared(state, { payload: draftKey }) {
      delete state[draftKey];
    },
  },
});

export const { draftCleared, draftUpdated } = draftsSlice.actions;
export const draftsReducer = draftsSlice.reducer;

export const selectDraft = (state, draftKey) => state.drafts[draftKey];
