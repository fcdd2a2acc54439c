import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ButtonRow } from '@/components/button-row';
import { QrCode } from '@/components/qr-code';
import { Text } from '@/components/text';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useServices } from '@/services/services-context';
import { SPACING } from '@/theme/tokens';
import { useSnackbar } from '@/toast/use-snackbar';
import { getFirstName } from '@/utils/text';

import { toQrText } from './invitation-code';
import { InvitationStatusChip } from './invitation-status-chip';

const QR_CODE_SIZE = 188;
const COMPACT_QR_CODE_SIZE = 132;

/** A sent invitation's code, with the ways to hand it to the client. */
export function InvitationCard({ invitation }) {
  const { code, inviteeEmail: email, expiresAt } = invitation;
  const { t } = useTranslation();
  const { clipboard, share } = useServices();
  const { showMessage } = useSnackbar();
  const { getDate, formatShortDate } = useDateFormatter();
  const isShortWindow = useIsShortWindow();
  const name = getFirstName(invitation.counterpartName);

  function copyCode() {
    clipboard.setText(code);
    showMessage(t('invitations.code.copied'));
  }

  function shareCode() {
    share
      .shareText(t('invitations.code.shareText', { code, email, date: formatShortDate(getDate(expiresAt)) }))
      .catch(() => showMessage(t('invitations.code.shareFailed')));
  }

  return (
    <View style={styles.card}>
      <View style={styles.text}>
        <Text isCentered role="heading" variant="heading">
          {t('invitations.code.title', { name })}
        </Text>
        <Text isCentered color="secondaryText">
          {t('invitations.code.message', { name })}
        </Text>
      </View>
      <QrCode
        label={t('invitations.code.qrLabel')}
        size={isShortWindow ? COMPACT_QR_CODE_SIZE : QR_CODE_SIZE}
        value={toQrText(code)}
      />
      <View accessible aria-label={t('invitations.code.codeLabel', { characters: [...code].join(' ') })} role="img">
        <Text maxFontSizeMultiplier={1.2} style={styles.code} variant="figure">
          {code}
        </Text>
      </View>
      <InvitationStatusChip invitation={invitation} />
      <ButtonRow>
        <Button icon="content-copy" label={t('invitations.code.copy')} variant="outline" onPress={copyCode} />
        <Button
          icon="share-variant-outline"
          label={t('invitations.code.share')}
          variant="outline"
          onPress={shareCode}
        />
      </ButtonRow>
      <Text isCentered style={styles.text} variant="secondary">
        {t('invitations.code.restriction', { email })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexGrow: 1, gap: SPACING.lg, justifyContent: 'center' },
  text: { alignSelf: 'stretch', gap: SPACING.sm },
  code: { fontSize: 34, letterSpacing: 6, lineHeight: 42 },
});
