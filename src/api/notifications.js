import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/api/api-client-context';
import { usePagedQuery } from '@/api/paged-query';
import { queryKeys } from '@/api/query-keys';

/** @typedef {import('./schema').components['schemas']['NotificationPage']} NotificationPage */

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<NotificationPage>} */
export function useNotifications() {
  return usePagedQuery(queryKeys.notifications, '/notifications');
}

function useReadMutation(getPath) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (variables) => apiClient.post(getPath(variables)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.notifications }),
  });
}

/** `mutate` takes the notification's id. */
export function useMarkNotificationRead() {
  return useReadMutation((notificationId) => `/notifications/${notificationId}/read`);
}

export function useMarkAllNotificationsRead() {
  return useReadMutation(() => '/notifications/read-all');
}

/** `mutate` takes the push provider's device token. */
export function useSavePushToken() {
  const apiClient = useApiClient();

  return useMutation({ mutationFn: (token) => apiClient.put('/me/push-token', { token }), retry: 3 });
}
