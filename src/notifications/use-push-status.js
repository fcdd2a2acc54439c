import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/api/query-keys';
import { useServices } from '@/services/services-context';

/**
 * Registers for pushes and returns `{ token, permission }`, or undefined until that finishes. `token` is null without a
 * push provider, in which case the permission is not requested.
 */
export function usePushStatus() {
  const { push, notificationPermission } = useServices();

  return useQuery({
    queryKey: queryKeys.pushStatus,
    queryFn: async () => {
      const { token = null } = await push.register();
      const permission = await notificationPermission.getStatus();

      return {
        token,
        permission: token && permission === 'undetermined' ? await notificationPermission.request() : permission,
      };
    },
    networkMode: 'always',
    // The permission can change in the system settings while the app is in the background.
    refetchOnWindowFocus: 'always',
    meta: { persist: false },
  }).data;
}
