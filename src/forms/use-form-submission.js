import { useMutation } from '@tanstack/react-query';

import { useSubmit } from '@/forms/use-submit';
import { getErrorMessage } from '@/utils/error-message';

/**
 * Runs `sendValues` with the valid values of `form` and tracks the request. A failure whose code is a key of
 * `fieldNamesByErrorCode` appears under that field; any other is returned as `error`.
 */
export function useFormSubmission(form, sendValues, fieldNamesByErrorCode = {}) {
  const { mutateAsync, isPending, error } = useMutation({ mutationFn: (values) => sendValues(values) });

  function showFieldError(failure) {
    const fieldName = fieldNamesByErrorCode[failure.code];
    if (fieldName) {
      form.setError(fieldName, { message: getErrorMessage(failure) }, { shouldFocus: true });
    }
  }

  const submit = useSubmit(form, (values) => mutateAsync(values).catch(showFieldError));
  return { submit, isPending, error: fieldNamesByErrorCode[error?.code] ? null : error };
}
