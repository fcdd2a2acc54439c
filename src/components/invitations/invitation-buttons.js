import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useResolveInvitation } from '@/api/invitations';
import { Button } from '@/components/button';
import { ErrorNotice } from '@/components/error-notice';
import { isAwaitingAnswer, isAwaitingClient } from '@/components/invitations/invitation-status';
import { useConfirm } from '@/confirm/use-confirm';
import { openClient } from '@/navigation/open-client';
import { ROUTES } from '@/navigation/routes';
import { SPACING } from '@/theme/tokens';
import { useSnackbar } from '@/toast/use-snackbar';
import { joinPhrases } from '@/utils/text';

/** The buttons that the invitation's status allows, and the failure of the last one pressed. */
export function InvitationButtons({ invitation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const { showMessage } = useSnackbar();
  const { mutate, isPending, variables, error } = useResolveInvitation(invitation.id);
  const name = invitation.counterpartName;

  function acceptInvitation() {
    mutate('accept', {
      onSuccess: (link) =>
        showMessage(t('invitations.accept.done', { name: link.displayName }), {
          label: t('invitations.accept.open'),
          onPress: () => openClient(navigation, link.id),
        }),
    });
  }

  async function closeInvitation(action) {
    const isConfirmed = await requestConfirmation({
      title: t(`invitations.${action}.title`),
      message: t(`invitations.${action}.message`, { name }),
      confirmLabel: t(`invitations.${action}.label`),
      isDestructive: true,
    });

    if (isConfirmed) {
      mutate(action, { onSuccess: () => showMessage(t(`invitations.${action}.done`, { name })) });
    }
  }

  function renderButton(action, variant, onPress) {
    const label = t(`invitations.${action}.label`);

    return (
      <Button
        isCompact
        aria-label={joinPhrases(label, name)}
        isDisabled={isPending ? variables !== action : false}
        isLoading={isPending ? variables === action : false}
        label={label}
        style={styles.button}
        variant={variant}
        onPress={onPress}
      />
    );
  }

  return (
    <>
      <ErrorNotice error={error} />
      {isAwaitingAnswer(invitation) ? (
        <View style={styles.buttons}>
          {renderButton('decline', 'outline', () => closeInvitation('decline'))}
          {renderButton('accept', 'primary', acceptInvitation)}
        </View>
      ) : null}
      {isAwaitingClient(invitation) ? (
        <View style={styles.buttons}>
          {renderButton('revoke', 'outline', () => closeInvitation('revoke'))}
          {renderButton('showCode', 'tonal', () => navigation.navigate(ROUTES.INVITATION_CODE, { invitation }))}
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.md },
  button: { flex: 1 },
});
