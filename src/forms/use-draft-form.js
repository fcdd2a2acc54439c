import { useCallback, useEffect } from 'react';
import { useStore } from 'react-redux';

import { draftCleared, draftUpdated, selectDraft } from '@/store/drafts-slice';

import { useValidatedForm } from './use-validated-form';

/**
 * A validated form whose input is kept under `draftKey` across a restart or a session expiry, so its values must be JSON
 * and hold no password. Call `clearDraft` after a save or a discard.
 */
export function useDraftForm({ draftKey, schema, defaultValues }) {
  const form = useValidatedForm(schema, defaultValues);
  const { getValues, reset, watch } = form;
  const store = useStore();

  useEffect(() => {
    const draft = selectDraft(store.getState(), draftKey);
    if (draft) {
      reset({ ...getValues(), ...draft }, { keepDefaultValues: true });
    }
    // `name` is absent for a reset, which is not the user's input.
    const subscription = watch((values, { name }) => {
      if (name) {
        // The store freezes what it holds, and the form continues to mutate nested values.
        store.dispatch(draftUpdated({ draftKey, values: JSON.parse(JSON.stringify(values)) }));
      }
    });
    return () => subscription.unsubscribe();
  }, [draftKey, getValues, reset, store, watch]);

  const clearDraft = useCallback(() => store.dispatch(draftCleared(draftKey)), [draftKey, store]);
  return { form, clearDraft };
}
