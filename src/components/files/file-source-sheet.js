import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/action-sheet';
import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { useIsOnline } from '@/hooks/use-is-online';

const ICONS_BY_SOURCE = { takePhoto: 'camera-outline', pickPhoto: 'image-outline', pickDocument: 'file-pdf-box' };

/** `onSelect` receives the source to pass to `uploadFile`. */
export function FileSourceSheet({ onSelect, onDismiss }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <Dialog
        actions={<Button label={t('files.offlineDismiss')} onPress={onDismiss} />}
        message={t('files.offlineMessage')}
        title={t('files.offlineTitle')}
        onDismiss={onDismiss}
      />
    );
  }

  const actions = Object.entries(ICONS_BY_SOURCE).map(([source, icon]) => ({
    icon,
    label: t(`files.sources.${source}`),
    onPress: () => onSelect(source),
  }));

  return <ActionSheet actions={actions} title={t('files.share')} onDismiss={onDismiss} />;
}
