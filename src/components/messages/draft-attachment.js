import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDeleteFile } from '@/api/files';
import { FileThumbnail } from '@/components/files/file-thumbnail';
import { DraftStrip } from '@/components/messages/draft-strip';
import { FileSummary } from '@/components/messages/file-summary';
import { useSnackbar } from '@/toast/use-snackbar';
import { isImage } from '@/utils/files';

/** The upload has already shared `file` with the client, so removing it from the draft also deletes it. */
export function DraftAttachment({ file, onRemove }) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const deleteFile = useDeleteFile(file.linkId);

  function removeFile() {
    deleteFile.mutateAsync(file.id).catch((error) => {
      if (error.code !== 'not_found') {
        showMessage(t('messages.composer.attachmentKept', { name: file.name }));
      }
    });
    onRemove();
  }

  return (
    <DraftStrip removeLabel={t('messages.composer.removeAttachment', { name: file.name })} onRemove={removeFile}>
      <FileSummary
        file={file}
        leading={isImage(file) ? <FileThumbnail file={file} linkId={file.linkId} style={styles.image} /> : undefined}
        note={t('messages.composer.attachmentShared')}
      />
    </DraftStrip>
  );
}

const styles = StyleSheet.create({
  image: { height: 44, width: 44 },
});
