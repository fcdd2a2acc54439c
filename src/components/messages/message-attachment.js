import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FileThumbnail } from '@/components/files/file-thumbnail';
import { FileSummary } from '@/components/messages/file-summary';
import { Touchable } from '@/components/touchable';
import { ROUTES } from '@/navigation/routes';
import { createStyleHook } from '@/theme/create-style-hook';
import { RADIUS, SPACING } from '@/theme/tokens';
import { isImage } from '@/utils/files';

export function MessageAttachment({ file, linkId }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={t('messages.openFile', { name: file.name })}
      style={[styles.attachment, !isImage(file) && styles.document]}
      onPress={() => navigation.navigate(ROUTES.FILE_VIEWER, { linkId, file })}
    >
      {isImage(file) ? <FileThumbnail file={file} linkId={linkId} style={styles.image} /> : <FileSummary file={file} />}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  attachment: { borderRadius: RADIUS.control, marginTop: SPACING.xs },
  document: { backgroundColor: colors.surface, padding: SPACING.sm },
  // A fixed height keeps the list still while the image loads.
  image: { height: 180 },
}));
