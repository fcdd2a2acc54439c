import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useServices } from '@/services/services-context';
import { createStyleHook } from '@/theme/create-style-hook';
import { RADIUS, SPACING } from '@/theme/tokens';
import { getErrorMessage } from '@/utils/error-message';

/** The progress or the failure of `fileUpload`, the result of `useFileUpload`. */
export function UploadStatus({ fileUpload: { upload, error, cancelUpload, dismissError } }) {
  if (upload) {
    return <UploadProgress upload={upload} onCancel={cancelUpload} />;
  }

  return error ? <UploadError error={error} onDismiss={dismissError} /> : null;
}

function UploadProgress({ upload, onCancel }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(upload.progress * 100);
  const label = t('files.uploading', { name: upload.name });

  return (
    <View style={styles.row}>
      <View
        accessible
        aria-label={label}
        aria-valuemax={100}
        aria-valuemin={0}
        aria-valuenow={percent}
        role="progressbar"
        style={styles.progress}
      >
        <Text numberOfLines={1} variant="note">
          {label}
        </Text>
        <View style={styles.progressTrack}>
          <View style={[styles.progressBar, { width: `${percent}%` }]} />
        </View>
      </View>
      <IconButton icon="close" label={t('files.cancelUpload')} onPress={onCancel} />
    </View>
  );
}

function UploadError({ error, onDismiss }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const message = getErrorMessage(error);

  useAnnouncement(message);

  function openSettings() {
    onDismiss();
    device.openSettings();
  }

  const action =
    error.code === 'permission_denied'
      ? { label: t('common.openSettings'), onPress: openSettings }
      : { label: t('files.dismiss'), onPress: onDismiss };

  return (
    <Notice
      action={action}
      icon="alert-circle-outline"
      message={message}
      role="alert"
      title={t('files.uploadFailed')}
      tone="danger"
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  progress: { flex: 1, gap: 6 },
  progressTrack: { backgroundColor: colors.neutralTint, borderRadius: RADIUS.pill, height: 6, overflow: 'hidden' },
  progressBar: { backgroundColor: colors.primary, height: 6 },
}));
