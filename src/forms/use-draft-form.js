import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useFormDraft } from '@/sync/use-form-draft';

import { useDiscardGuard } from './use-discard-guard';
import { useValidatedForm } from './use-validated-form';

/**
 * A validated form whose input is kept under `draftKey`, on a screen that asks before discarding it. After a save, call
 * `finishEditing` and then navigate.
 */
export function useDraftForm(draftKey, schema, defaultValues) {
  const navigation = useNavigation();
  const form = useValidatedForm(schema, defaultValues);
  const { isDirty } = form.formState;
  const { clearDraft } = useFormDraft(draftKey, form);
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
