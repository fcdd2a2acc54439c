import { object } from 'yup';

import { createPasswordRule } from '@/forms/rules';
import { useFormSubmission } from '@/forms/use-form-submission';
import { useValidatedForm } from '@/forms/use-validated-form';

/** A form whose only field is `password`. A wrong password appears under the field. */
export function usePasswordForm(sendPassword) {
  const form = useValidatedForm(object({ password: createPasswordRule() }), { password: '' });
  const submission = useFormSubmission(form, ({ password }) => sendPassword(password), {
    invalid_credentials: 'password',
  });
  return { control: form.control, ...submission };
}
