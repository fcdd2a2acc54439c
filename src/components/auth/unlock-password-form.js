import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePasswordForm } from '@/auth/use-password-form';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ErrorNotice } from '@/components/error-notice';
import { PasswordField } from '@/forms/password-field';
import { SPACING } from '@/theme/tokens';

export function UnlockPasswordForm({ autoFocus, onSubmit }) {
  const { t } = useTranslation();
  const { control, submit, isPending, error } = usePasswordForm(onSubmit);

  return (
    <Card style={styles.card}>
      <PasswordField
        autoFocus={autoFocus}
        control={control}
        enterKeyHint="go"
        label={t('auth.password')}
        name="password"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} onRetry={submit} />
      <Button isLoading={isPending} label={t('lock.unlock')} onPress={submit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
