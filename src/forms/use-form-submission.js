import { useMutation } from '@tanstack/react-query';

import { i18n } from '@/i18n';
import { getErrorMessage } from '@/utils/error-message';

import { useSubmit } from './use-submit';

/**
 * Runs `sendValues` with the valid values of `form` and tracks the request. A failure whose code is a key of
 * `fieldNamesByErrorCode`, or that names a field of `form`, appears under that field; any other is returned as `error`.
 */
export function useFormSubmission(form, sendValues, fieldNamesByErrorCode = {}) {
  const { mutateAsync, isPending, error } = useMutation({ mutationFn: (values) => sendValues(values) });

  function findFieldError(failure) {
    if (failure.code in fieldNamesByErrorCode) {
      return { name: fieldNamesByErrorCode[failure.code], message: getErrorMessage(failure) };
    }
    const name = Object.keys(form.getValues()).find((fieldName) => failure.fields?.[fieldName]);
    return name ? { name, message: i18n.t('common.validation.refused') } : null;
  }

  function showFieldError(failure) {
    const fieldError = findFieldError(failure);
    if (fieldError) {
      form.setError(fieldError.name, { message: fieldError.message }, { shouldFocus: true });
    }
  }

  const submit = useSubmit(form, (values) => mutateAsync(values).catch(showFieldError));
  return { submit, isPending, error: error && findFieldError(error) ? null : error };
}
