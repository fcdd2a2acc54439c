import { useTranslation } from 'react-i18next';

import { useAuth } from '@/auth/auth-context';
import { SIGN_OUT_REASONS } from '@/auth/sign-out-reasons';
import { Button } from '@/components/button';
import { useConfirm } from '@/confirm/use-confirm';

/** Signs out and keeps the account's outbox and drafts. */
export function SwitchAccountButton({ variant = 'text' }) {
  const { t } = useTranslation();
  const authSession = useAuth();
  const requestConfirmation = useConfirm();

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('auth.signOut.title'),
      message: t('auth.signOut.message'),
      confirmLabel: t('auth.signOut.action'),
    });
    if (isConfirmed) {
      authSession.end(SIGN_OUT_REASONS.SWITCH_ACCOUNT);
    }
  }

  return <Button isCompact label={t('auth.signOut.action')} variant={variant} onPress={confirmSignOut} />;
}
