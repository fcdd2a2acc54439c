import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFiles } from '@/api/files';
import { useLink } from '@/api/links';
import { BottomBar } from '@/components/bottom-bar';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { FileRow } from '@/components/files/file-row';
import { FileSourceSheet } from '@/components/files/file-source-sheet';
import { UploadStatus } from '@/components/files/upload-status';
import { QueryList } from '@/components/query-list';
import { useFileUpload } from '@/hooks/use-file-upload';
import { useClientLinkId } from '@/navigation/client-link-context';
import { ROUTES } from '@/navigation/routes';
import { useSnackbar } from '@/toast/use-snackbar';
import { getFirstName } from '@/utils/text';

export function FilesScreen({ navigation }) {
  const { t } = useTranslation();
  const linkId = useClientLinkId();
  const { data: link } = useLink(linkId);
  const query = useFiles(linkId);
  const fileUpload = useFileUpload(linkId);
  const { showMessage } = useSnackbar();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const clientFirstName = link ? getFirstName(link.displayName) : t('files.yourClient');
  const openFile = useCallback(
    (file) => navigation.navigate(ROUTES.FILE_VIEWER, { linkId, file }),
    [linkId, navigation],
  );

  async function shareFile(source) {
    const sharedFile = await fileUpload.uploadFile(source);

    if (sharedFile) {
      showMessage(t('files.shared', { name: sharedFile.name, clientName: clientFirstName }));
    }
  }

  return (
    <>
      <QueryList
        empty={
          <EmptyState
            icon="folder-outline"
            message={t('files.emptyMessage', { name: clientFirstName })}
            title={t('files.emptyTitle')}
          />
        }
        query={query}
        renderItem={(file) => <FileRow clientFirstName={clientFirstName} file={file} onOpen={openFile} />}
        sections={[{ items: query.data?.items ?? [] }]}
      />
      <BottomBar>
        <UploadStatus fileUpload={fileUpload} />
        {fileUpload.upload ? null : (
          <Button icon="tray-arrow-up" label={t('files.share')} onPress={() => setIsSheetOpen(true)} />
        )}
      </BottomBar>
      {isSheetOpen ? <FileSourceSheet onDismiss={() => setIsSheetOpen(false)} onSelect={shareFile} /> : null}
    </>
  );
}
