import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteFile } from '@/api/files';
import { FileTypeIcon } from '@/components/files/file-type-icon';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { useConfirm } from '@/confirm/use-confirm';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useSnackbar } from '@/toast/use-snackbar';
import { formatFileSize } from '@/utils/files';
import { joinDetails } from '@/utils/text';

export const FileRow = memo(function FileRow({ file, clientFirstName, onOpen }) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const { showMessage, showError } = useSnackbar();
  const requestConfirmation = useConfirm();
  const deleteFile = useDeleteFile(file.linkId);
  const { name } = file;
  const uploader =
    file.uploaderRole === 'client' ? t('files.fromClient', { name: clientFirstName }) : t('files.fromYou');

  async function handleDelete() {
    const isConfirmed = await requestConfirmation({
      title: t('files.deleteTitle'),
      message: t('files.deleteMessage', { name, clientName: clientFirstName }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });

    if (isConfirmed) {
      deleteFile.mutateAsync(file.id).then(() => showMessage(t('files.deleted', { name })), showError);
    }
  }

  return (
    <ListRow
      accessory={
        <IconButton
          icon="trash-can-outline"
          isDisabled={deleteFile.isPending}
          label={t('files.deleteFile', { name })}
          onPress={handleDelete}
        />
      }
      leading={<FileTypeIcon file={file} />}
      subtitle={joinDetails(uploader, formatDay(file.createdAt), formatFileSize(file.sizeBytes))}
      title={name}
      titleVariant="bodyMedium"
      onPress={() => onOpen(file)}
    />
  );
});
