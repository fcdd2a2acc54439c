import { useFormDraft } from '@/sync/use-form-draft';

import { useValidatedForm } from './use-validated-form';

/** A validated form for a `FormSheet`. Its input is kept under `draftKey` until `closeSheet`, which calls `onClose`. */
export function useSheetForm({ draftKey, schema, defaultValues, onClose }) {
  const form = useValidatedForm(schema, defaultValues);
  const { clearDraft } = useFormDraft(draftKey, form);

  function closeSheet() {
    clearDraft();
    onClose();
  }

  return { form, closeSheet };
}
