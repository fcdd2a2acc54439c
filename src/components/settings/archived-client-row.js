import { useTranslation } from 'react-i18next';

import { useRestoreLink } from '@/api/archived-links';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useSnackbar } from '@/toast/use-snackbar';

export function ArchivedClientRow({ archivedLink: { linkId, displayName: name, archivedAt } }) {
  const { t } = useTranslation();
  const { formatShortDate, getDate } = useDateFormatter();
  const { showMessage, showError } = useSnackbar();
  const { mutateAsync: restoreLink, isPending } = useRestoreLink(linkId);

  function handleRestore() {
    restoreLink().then(() => showMessage(t('settings.archived.restored', { name })), showError);
  }

  return (
    <ListRow
      accessory={
        <Button
          isCompact
          aria-label={t('settings.archived.restoreClient', { name })}
          isLoading={isPending}
          label={t('settings.archived.restore')}
          variant="tonal"
          onPress={handleRestore}
        />
      }
      leading={<Avatar name={name} />}
      subtitle={t('settings.archived.date', { date: formatShortDate(getDate(archivedAt)) })}
      title={name}
      titleVariant="bodyMedium"
    />
  );
}
