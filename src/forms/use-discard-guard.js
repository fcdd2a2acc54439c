import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDiscardConfirmation } from './use-discard-confirmation';

/** Asks before the screen closes while `isDirty`. After a save, call the returned `allowLeaving` and then navigate. */
export function useDiscardGuard(isDirty, onDiscard) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isLeavingAllowedRef.current) {
      const isConfirmed = await confirmDiscard();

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
