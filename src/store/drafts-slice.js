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
    fileDeleted(state, { payload: fileId }) {
      for (const draft of Object.values(state)) {
        if (draft.attachment?.id === fileId) {
          draft.attachment = null;
        }
      }
    },
  },
});

export const { draftCleared, draftUpdated, fileDeleted } = draftsSlice.actions;
export const draftsReducer = draftsSlice.reducer;

export const selectDraft = (state, draftKey) => state.drafts[draftKey];
