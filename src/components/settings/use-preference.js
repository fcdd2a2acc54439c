import { usePractitioner, useUpdatePractitioner } from '@/api/practitioner';
import { useSnackbar } from '@/toast/use-snackbar';

/** One field of the practitioner as `[value, setValue]`. A new value shows at once and reverts if its save fails. */
export function usePreference(fieldName) {
  const { data: practitioner } = usePractitioner();
  const { mutate, isPending, variables } = useUpdatePractitioner();
  const { showError } = useSnackbar();

  return [
    (isPending ? variables : practitioner)[fieldName],
    (value) => mutate({ [fieldName]: value }, { onError: showError }),
  ];
}
