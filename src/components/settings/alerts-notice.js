import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import { usePushStatus } from '@/notifications/use-push-status';
import { useServices } from '@/services/services-context';

/** Explains why no push will arrive, or renders nothing when pushes work. */
export function AlertsNotice() {
  const { t } = useTranslation();
  const { device } = useServices();
  const pushStatus = usePushStatus();

  if (!pushStatus) {
    return null;
  }

  if (!pushStatus.token) {
    return (
      <Notice
        icon="bell-off-outline"
        message={t('settings.alerts.unavailableMessage')}
        title={t('settings.alerts.unavailableTitle')}
        tone="warning"
      />
    );
  }

  if (pushStatus.permission === 'granted') {
    return null;
  }

  return (
    <Notice
      action={{ label: t('common.openSettings'), onPress: () => device.openSettings() }}
      icon="bell-off-outline"
      message={t('settings.alerts.deniedMessage')}
      title={t('settings.alerts.deniedTitle')}
      tone="warning"
    />
  );
}
