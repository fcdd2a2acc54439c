import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useMarkAllNotificationsRead, useMarkNotificationRead, useNotifications } from '@/api/notifications';
import { EmptyState } from '@/components/empty-state';
import { Header } from '@/components/header';
import { NotificationRow } from '@/components/notifications/notification-row';
import { QueryList } from '@/components/query-list';
import { Screen } from '@/components/screen';
import { ListSkeleton } from '@/components/skeleton';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { openNotificationSource } from '@/notifications/open-notification-source';
import { useSnackbar } from '@/toast/use-snackbar';
import { groupItems } from '@/utils/group-items';

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const { showMessage, showError } = useSnackbar();
  const query = useNotifications();
  const { mutate: markNotificationRead } = useMarkNotificationRead();
  const markAllRead = useMarkAllNotificationsRead();

  const openNotification = useCallback(
    (notification) => {
      openNotificationSource(navigation, notification);

      if (!notification.read) {
        markNotificationRead(notification.id);
      }
    },
    [markNotificationRead, navigation],
  );

  const markAllAction = {
    icon: 'check-all',
    label: t('notifications.markAllRead'),
    isDisabled: !query.data?.unreadCount || markAllRead.isPending,
    onPress: () =>
      markAllRead.mutate(undefined, { onSuccess: () => showMessage(t('notifications.allRead')), onError: showError }),
  };

  return (
    <Screen header={<Header action={markAllAction} title={t('notifications.title')} />}>
      <QueryList
        empty={
          <EmptyState
            icon="bell-check-outline"
            message={t('notifications.emptyMessage')}
            title={t('notifications.emptyTitle')}
          />
        }
        query={query}
        renderItem={(notification) => <NotificationRow notification={notification} onOpen={openNotification} />}
        sections={groupItems(query.data?.items ?? [], ({ createdAt }) => formatDay(createdAt))}
        skeleton={<ListSkeleton isLeadingRound />}
      />
    </Screen>
  );
}
