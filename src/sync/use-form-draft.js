import { useCallback, useEffect } from 'react';
import { useStore } from 'react-redux';

import { draftCleared, draftUpdated, selectDraft } from '@/store/drafts-slice';

/**
 * Keeps a form's input across a restart or a session expiry. Call `clearDraft` after a save or a discard.
 *
 * @param {string} draftKey
 * @param {import('react-hook-form').UseFormReturn} form Its values must be JSON and hold no password.
 */
export function useFormDraft(draftKey, { getValues, reset, watch }) {
  const store = useStore();

  useEffect(() => {
    const draft = selectDraft(store.getState(), draftKey);
    if (draft) {
      reset({ ...getValues(), ...draft }, { keepDefaultValues: true });
    }
    // `name` is absent for a reset, which is not the user's input.
    const subscription = watch((values, { name }) => {
      if (name) {
        // The store freezes what it holds, and the form goes on mutating nested values.
        store.dispatch(draftUpdated({ draftKey, values: JSON.parse(JSON.stringify(values)) }));
      }
    });
    return () => subscription.unsubscribe();
  }, [draftKey, getValues, reset, store, watch]);

  const clearDraft = useCallback(() => store.dispatch(draftCleared(draftKey)), [draftKey, store]);
  return { clearDraft };
}
