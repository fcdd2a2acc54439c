import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { DetailHeader } from '@/components/detail-header';
import { EmptyState } from '@/components/empty-state';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { ROUTES } from '@/navigation/routes';
import { useOutbox, useOutboxItems } from '@/sync/use-outbox';

/** Replaces the screens of a link that was archived on another device. */
export function ClientUnavailable({ linkId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outbox = useOutbox();
  const unsentItems = useOutboxItems({ linkId });

  return (
    <Screen header={<DetailHeader title={t('clients.header.fallbackTitle')} />}>
      <ScrollBody>
        {unsentItems.length > 0 ? (
          <Notice
            action={{
              label: t('common.delete'),
              onPress: () => unsentItems.forEach((item) => outbox.deleteItem(item.id)),
            }}
            icon="alert-circle-outline"
            message={t('clients.unavailable.unsentItems', { count: unsentItems.length })}
            title={t('clients.chips.notSent')}
            tone="danger"
          />
        ) : null}
        <EmptyState
          icon="archive-outline"
          message={t('clients.unavailable.message')}
          title={t('clients.unavailable.title')}
          tone="neutral"
        >
          <Button
            label={t('clients.unavailable.backToClients')}
            onPress={() => navigation.popTo(ROUTES.HOME, { screen: ROUTES.CLIENTS })}
          />
          <Button
            label={t('clients.unavailable.archivedClients')}
            variant="text"
            onPress={() => navigation.replace(ROUTES.ARCHIVED_CLIENTS)}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
