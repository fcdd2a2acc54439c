import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFileContent } from '@/api/files';
import { DetailHeader } from '@/components/detail-header';
import { EmptyState } from '@/components/empty-state';
import { ImageViewer } from '@/components/files/image-viewer';
import { QueryPlaceholder } from '@/components/query-placeholder';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { useServices } from '@/services/services-context';
import { isImage } from '@/utils/files';

export function FileViewerScreen({ route }) {
  const { linkId, file } = route.params;
  const query = useFileContent(linkId, file.id);
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={420} />
    </Skeleton>
  );

  return (
    <Screen header={<DetailHeader title={file.name} />}>
      {query.data ? (
        <FileContent dataUrl={query.data} file={file} />
      ) : (
        <ScrollBody>
          <QueryPlaceholder query={query} skeleton={skeleton} />
        </ScrollBody>
      )}
    </Screen>
  );
}

function FileContent({ file, dataUrl }) {
  const { t } = useTranslation();
  const { PdfViewer } = useServices();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const handleError = useCallback(() => setIsUnreadable(true), []);

  if (isUnreadable) {
    return (
      <ScrollBody>
        <EmptyState
          icon="file-alert-outline"
          message={t('files.unreadableMessage')}
          title={t('files.unreadableTitle')}
          tone="warning"
        />
      </ScrollBody>
    );
  }

  return isImage(file) ? (
    <ImageViewer dataUrl={dataUrl} name={file.name} onError={handleError} />
  ) : (
    <PdfViewer base64={dataUrl.slice(dataUrl.indexOf(',') + 1)} onError={handleError} />
  );
}
