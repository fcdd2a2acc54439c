import { useFormDraft } from '@/sync/use-form-draft';

import { useDiscardGuard } from './use-discard-guard';
import { useValidatedForm } from './use-validated-form';

/**
 * A validated form whose input is kept under `draftKey`, on a screen that asks before discarding it. After a save, call
 * `finishEditing` and then navigate.
 */
export function useDraftForm(draftKey, schema, defaultValues) {
  const form = useValidatedForm(schema, defaultValues);
  const { clearDraft } = useFormDraft(draftKey, form);
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty, clearDraft);

  function finishEditing() {
    clearDraft();
    allowLeaving();
  }

  return { form, finishEditing };
}
