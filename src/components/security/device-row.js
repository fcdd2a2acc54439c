import { useTranslation } from 'react-i18next';

import { useRevokeAuthSession } from '@/api/account-security';
import { Button } from '@/components/button';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { useConfirm } from '@/confirm/use-confirm';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useSnackbar } from '@/toast/use-snackbar';
import { joinDetails } from '@/utils/text';

export function DeviceRow({ authSession: { id, deviceName, ipAddress, lastUsedAt, isCurrent } }) {
  const { t } = useTranslation();
  const { formatElapsed } = useDateFormatter();
  const { showMessage, showError } = useSnackbar();
  const requestConfirmation = useConfirm();
  const { mutateAsync: revokeAuthSession, isPending } = useRevokeAuthSession();
  const name = deviceName || t('security.devices.unknown');
  const activity = isCurrent
    ? t('security.devices.activeNow')
    : t('security.devices.active', { time: formatElapsed(lastUsedAt) });

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('security.devices.confirmTitle', { name }),
      message: t('security.devices.confirmMessage'),
      confirmLabel: t('auth.signOut.action'),
      isDestructive: true,
    });

    if (isConfirmed) {
      revokeAuthSession(id).then(() => showMessage(t('security.devices.signedOut', { name })), showError);
    }
  }

  return (
    <ListRow
      accessory={
        isCurrent ? null : (
          <Button
            isCompact
            aria-label={t('security.devices.signOut', { name })}
            isLoading={isPending}
            label={t('auth.signOut.action')}
            variant="dangerText"
            onPress={confirmSignOut}
          />
        )
      }
      leading={<IconTile icon="cellphone" tone={isCurrent ? 'primary' : 'neutral'} />}
      subtitle={joinDetails(activity, ipAddress)}
      title={name}
      titleVariant="bodyMedium"
    />
  );
}
