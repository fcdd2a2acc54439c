import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/confirm/use-confirm';

/** Returns a function that asks whether to discard unsaved input, and resolves to the answer. */
export function useDiscardConfirmation() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();

  return () =>
    requestConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
}
