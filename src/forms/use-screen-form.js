import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDiscardGuard } from './use-discard-guard';
import { useDraftForm } from './use-draft-form';

/** A `useDraftForm` on a screen that asks before discarding it. After a save, call `finishEditing` and then navigate. */
export function useScreenForm(formOptions) {
  const navigation = useNavigation();
  const { form, clearDraft } = useDraftForm(formOptions);
  const { isDirty } = form.formState;
  const { allowLeaving } = useDiscardGuard(isDirty, clearDraft);

  // A change that was reverted leaves a draft behind, whose values would replace newer defaults on the next visit.
  useEffect(
    () => (isDirty ? undefined : navigation.addListener('beforeRemove', clearDraft)),
    [clearDraft, isDirty, navigation],
  );

  function finishEditing() {
    clearDraft();
    allowLeaving();
  }

  return { form, finishEditing };
}
