import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePasswordForm } from '@/auth/use-password-form';
import { Card } from '@/components/card';
import { PasswordField } from '@/forms/password-field';
import { SubmitControls } from '@/forms/submit-controls';
import { SPACING } from '@/theme/tokens';

export function UnlockPasswordForm({ autoFocus, onSubmit }) {
  const { t } = useTranslation();
  const { control, ...submission } = usePasswordForm(onSubmit);

  return (
    <Card style={styles.card}>
      <PasswordField
        autoFocus={autoFocus}
        control={control}
        enterKeyHint="go"
        label={t('auth.password')}
        name="password"
        onSubmitEditing={submission.submit}
      />
      <SubmitControls label={t('lock.unlock')} submission={submission} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
