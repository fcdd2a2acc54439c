import { useRef } from 'react';

/** Returns a handler that validates `form` and calls `onValid`, and ignores calls until the promise of `onValid` settles. */
export function useSubmit(form, onValid) {
  const isSubmittingRef = useRef(false);

  return async function submitForm() {
    if (isSubmittingRef.current) {
      return;
    }

    isSubmittingRef.current = true;
    await form
      .handleSubmit(onValid)()
      .finally(() => {
        isSubmittingRef.current = false;
      });
  };
}
