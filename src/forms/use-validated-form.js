import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

/** `useForm` with a yup `schema`. A field is validated on its first blur and on submit. */
export function useValidatedForm(schema, defaultValues) {
  return useForm({ defaultValues, mode: 'onTouched', resolver: yupResolver(schema) });
}
