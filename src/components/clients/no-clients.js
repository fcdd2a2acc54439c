import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ROUTES } from '@/navigation/routes';

export function NoClients() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="account-multiple-plus-outline"
      message={t('clients.empty.message')}
      title={t('clients.empty.title')}
    >
      <Button icon="plus" label={t('clients.empty.invite')} onPress={() => navigation.navigate(ROUTES.INVITE_CLIENT)} />
      <Button
        label={t('invitations.scanCode')}
        variant="text"
        onPress={() => navigation.navigate(ROUTES.REDEEM_CODE)}
      />
    </EmptyState>
  );
}
