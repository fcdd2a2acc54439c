import { useTranslation } from 'react-i18next';

import { useApiClient } from '@/api/api-client-context';
import { reauthenticate } from '@/api/auth';
import { usePasswordForm } from '@/auth/use-password-form';
import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { ErrorNotice } from '@/components/error-notice';
import { PasswordField } from '@/forms/password-field';

export function ReauthenticationDialog({ onConfirm, onCancel }) {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const { control, submit, isPending, error } = usePasswordForm(async (password) =>
    onConfirm(await reauthenticate(apiClient, password)),
  );

  return (
    <Dialog
      actions={
        <>
          <Button isLoading={isPending} label={t('common.continue')} onPress={submit} />
          <Button label={t('common.cancel')} variant="text" onPress={onCancel} />
        </>
      }
      message={t('auth.reauthenticate.message')}
      title={t('auth.reauthenticate.title')}
      onDismiss={onCancel}
    >
      <PasswordField
        autoFocus
        control={control}
        enterKeyHint="go"
        label={t('auth.password')}
        name="password"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} onRetry={submit} />
    </Dialog>
  );
}
