import { Button } from '@/components/button';
import { ErrorNotice } from '@/components/error-notice';

/** The failure and the button of `submission`, a result of `useFormSubmission`. */
export function SubmitControls({ label, submission: { submit, isPending, error } }) {
  return (
    <>
      <ErrorNotice error={error} onRetry={submit} />
      <Button isLoading={isPending} label={label} onPress={submit} />
    </>
  );
}
