import { useMutation } from '@tanstack/react-query';

import { AuthStep } from '@/components/auth/auth-step';
import { Button } from '@/components/button';
import { ErrorNotice } from '@/components/error-notice';
import { useReauthentication } from '@/security/use-reauthentication';

/** Explains a sensitive change. Its button asks for the password, then awaits `onStart(reauthenticationToken)`. */
export function ReauthenticationStep({ buttonLabel, onStart, ...stepProps }) {
  const { requestReauthenticationToken } = useReauthentication();
  const { mutate, isPending, error } = useMutation({ mutationFn: (token) => onStart(token) });

  async function handleStart() {
    const reauthenticationToken = await requestReauthenticationToken();

    if (reauthenticationToken) {
      mutate(reauthenticationToken);
    }
  }

  return (
    <AuthStep
      footer={
        <>
          <ErrorNotice error={error} onRetry={handleStart} />
          <Button isLoading={isPending} label={buttonLabel} onPress={handleStart} />
        </>
      }
      {...stepProps}
    />
  );
}
