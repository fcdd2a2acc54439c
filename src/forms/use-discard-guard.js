import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/confirm/use-confirm';

/** Asks before the screen closes while `isDirty`. After a save, call the returned `allowLeaving` and then navigate. */
export function useDiscardGuard(isDirty, onDiscard) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isLeavingAllowedRef.current) {
      const isConfirmed = await requestConfirmation({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      });

      if (!isConfirmed) {
        return;
      }

      onDiscard?.();
    }

    navigation.dispatch(data.action);
  });

  return {
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}
