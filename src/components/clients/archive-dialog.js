import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useArchiveLink } from '@/api/links';
import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { ErrorNotice } from '@/components/error-notice';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { ROUTES } from '@/navigation/routes';
import { useOutbox, useOutboxItems } from '@/sync/use-outbox';
import { useSnackbar } from '@/toast/use-snackbar';
import { getFirstName } from '@/utils/text';

export function ArchiveDialog({ link, onExport, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMessage } = useSnackbar();
  const outbox = useOutbox();
  const unsentItems = useOutboxItems({ linkId: link.id });
  const name = getFirstName(link.displayName);

  const archiveLink = useArchiveLink(link.id, {
    onArchived: () => {
      unsentItems.forEach((item) => outbox.deleteItem(item.id));
      onClose();
      navigation.popTo(ROUTES.HOME, { screen: ROUTES.CLIENTS });
      showMessage(t('clients.archive.done', { name: link.displayName }));
    },
  });
  const { isPending } = archiveLink;

  return (
    <Dialog
      actions={
        <>
          <Button
            isLoading={isPending}
            label={t('clients.archive.confirm')}
            variant="danger"
            onPress={() => archiveLink.mutate()}
          />
          <Button isDisabled={isPending} label={t('clients.archive.export')} variant="outline" onPress={onExport} />
          <Button isDisabled={isPending} label={t('common.cancel')} variant="text" onPress={onClose} />
        </>
      }
      title={t('clients.archive.title', { name })}
      onDismiss={onClose}
    >
      {link.openHelpRequestCount > 0 ? (
        <Notice
          icon="flag"
          message={t('clients.archive.openHelpRequests', { name, count: link.openHelpRequestCount })}
          tone="danger"
        />
      ) : null}
      {unsentItems.length > 0 ? (
        <Notice
          icon="clock-alert-outline"
          message={t('clients.archive.unsentItems', { count: unsentItems.length })}
          tone="warning"
        />
      ) : null}
      <Text color="secondaryText">{t('clients.archive.consequences', { name })}</Text>
      <Text color="secondaryText">{t('clients.archive.restorable')}</Text>
      <ErrorNotice error={archiveLink.error} />
    </Dialog>
  );
}
