import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { ErrorNotice } from '@/components/error-notice';
import { Spinner } from '@/components/spinner';
import { Text } from '@/components/text';
import { SPACING } from '@/theme/tokens';
import { formatFileSize } from '@/utils/files';

/** The progress or the failure of `recordExport`, the result of `useRecordExport`. */
export function ExportDialog({ displayName, recordExport }) {
  const { t } = useTranslation();
  const { loadedBytes, error, startExport, endExport } = recordExport;

  // A touch on the backdrop, which also postpones the auto-lock, must not cancel the download.
  function handleDismiss() {
    if (error) {
      endExport();
    }
  }

  return (
    <Dialog
      actions={
        <>
          {error ? <Button label={t('common.retry')} onPress={startExport} /> : null}
          <Button label={t('common.cancel')} variant="text" onPress={endExport} />
        </>
      }
      message={error ? null : t('clients.export.message', { name: displayName })}
      title={t(error ? 'clients.export.failedTitle' : 'clients.export.title')}
      onDismiss={handleDismiss}
    >
      {error ? (
        <ErrorNotice error={error} />
      ) : (
        <View style={styles.progress}>
          <Spinner />
          <Text variant="label">
            {loadedBytes > 0
              ? t('clients.export.progress', { size: formatFileSize(loadedBytes) })
              : t('clients.export.preparing')}
          </Text>
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  progress: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.sm },
});
