import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTotpSecret } from '@/auth/codes';
import { CodeForm } from '@/components/auth/code-form';
import { EnrollmentStep } from '@/components/auth/enrollment-step';
import { SecretText } from '@/components/auth/secret-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { QrCode } from '@/components/qr-code';
import { Text } from '@/components/text';
import { useServices } from '@/services/services-context';
import { SPACING } from '@/theme/tokens';
import { useSnackbar } from '@/toast/use-snackbar';

const groupCharacters = (secret) => secret.match(/.{1,4}/g).join(' ');

/** Three ways to add `totpUri` to an authenticator app, then the field for its first code. */
export function AuthenticatorEnrollment({ totpUri, onSubmit, onRestart }) {
  const { t } = useTranslation();
  const { clipboard, device } = useServices();
  const { showMessage } = useSnackbar();
  const secret = getTotpSecret(totpUri);

  async function openAuthenticator() {
    if (!(await device.openUrl(totpUri))) {
      showMessage(t('auth.enroll.noAuthenticator'));
    }
  }

  function copySecret() {
    clipboard.setText(secret);
    showMessage(t('auth.enroll.keyCopied'));
  }

  return (
    <>
      <EnrollmentStep number={1} title={t('auth.enroll.addStep')}>
        <Button icon="open-in-new" label={t('auth.enroll.open')} variant="outline" onPress={openAuthenticator} />
        <Text isCentered variant="secondary">
          {t('auth.enroll.alternatives')}
        </Text>
        <QrCode label={t('auth.enroll.qrLabel')} size={132} value={totpUri} />
        <Card isPadded={false} style={styles.keyCard}>
          <View style={styles.key}>
            <Text variant="secondary">{t('auth.enroll.key')}</Text>
            <SecretText variant="label">{groupCharacters(secret)}</SecretText>
          </View>
          <IconButton color="primary" icon="content-copy" label={t('auth.enroll.copyKey')} onPress={copySecret} />
        </Card>
      </EnrollmentStep>
      <EnrollmentStep number={2} title={t('auth.enroll.codeStep')}>
        <CodeForm autoFocus={false} onRestart={onRestart} onSubmit={onSubmit} />
      </EnrollmentStep>
    </>
  );
}

const styles = StyleSheet.create({
  keyCard: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  key: { flex: 1 },
});
