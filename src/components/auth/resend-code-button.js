import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { useSnackbar } from '@/toast/use-snackbar';

export function ResendCodeButton({ email, onResend }) {
  const { t } = useTranslation();
  const { showError, showMessage } = useSnackbar();
  const resend = useMutation({
    mutationFn: () => onResend(),
    onSuccess: () => showMessage(t('auth.code.resent', { email })),
    onError: (error) => showError(error),
  });

  return (
    <Button
      isCompact
      isLoading={resend.isPending}
      label={t('auth.code.resend')}
      variant="text"
      onPress={() => resend.mutate()}
    />
  );
}
