import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useAuth } from '@/auth/auth-context';
import { Button } from '@/components/button';
import { useConfirm } from '@/confirm/use-confirm';
import { selectUnsentItemCount } from '@/store/outbox-slice';

export function SignOutButton() {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const requestConfirmation = useConfirm();
  const unsentItemCount = useSelector(selectUnsentItemCount);
  const hasUnsentItems = unsentItemCount > 0;

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('auth.signOut.title'),
      message: hasUnsentItems
        ? t('settings.signOut.unsent', { count: unsentItemCount })
        : t('settings.signOut.message'),
      confirmLabel: hasUnsentItems ? t('settings.signOut.anyway') : t('auth.signOut.action'),
      isDestructive: hasUnsentItems,
    });

    if (isConfirmed) {
      signOut();
    }
  }

  return <Button label={t('auth.signOut.action')} variant="outline" onPress={confirmSignOut} />;
}
