import { Sheet } from '@/components/sheet';

import { useDiscardConfirmation } from './use-discard-confirmation';

/** A `Sheet` that asks before it closes while `isDirty`. */
export function FormSheet({ isDirty, onClose, ...sheetProps }) {
  const confirmDiscard = useDiscardConfirmation();

  async function handleDismiss() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return <Sheet onDismiss={handleDismiss} {...sheetProps} />;
}
