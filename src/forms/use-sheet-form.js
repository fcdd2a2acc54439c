import { useDraftForm } from './use-draft-form';

/** A `useDraftForm` in a `FormSheet`. `closeSheet` clears the draft and calls `onClose`. */
export function useSheetForm({ onClose, ...formOptions }) {
  const { form, clearDraft } = useDraftForm(formOptions);

  function closeSheet() {
    clearDraft();
    onClose();
  }

  return { form, closeSheet };
}
