import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUpdateLink } from '@/api/links';
import { BottomBar } from '@/components/bottom-bar';
import { Notice } from '@/components/notice';
import { ROUTES } from '@/navigation/routes';
import { useSnackbar } from '@/toast/use-snackbar';
import { getFirstName } from '@/utils/text';

/** Replaces the composer, and leads to the switch that is off. */
export function MessagingOffNote({ link, isOffForAllClients }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError, showMessage } = useSnackbar();
  const updateLink = useUpdateLink(link.id);
  const name = getFirstName(link.displayName);
  const scope = isOffForAllClients ? 'practitioner' : 'link';

  function openSettings() {
    navigation.navigate(ROUTES.HOME, { screen: ROUTES.SETTINGS }, { pop: true });
  }

  function turnOnForLink() {
    updateLink
      .mutateAsync({ messagingEnabled: true })
      .then(() => showMessage(t('messages.off.turnedOn', { name })), showError);
  }

  return (
    <BottomBar>
      <Notice
        action={{
          label: t(`messages.off.${scope}Action`),
          isLoading: updateLink.isPending,
          onPress: isOffForAllClients ? openSettings : turnOnForLink,
        }}
        icon="message-off-outline"
        message={t(`messages.off.${scope}Message`)}
        title={t(`messages.off.${scope}Title`, { name })}
      />
    </BottomBar>
  );
}
