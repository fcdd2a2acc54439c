/** Assign `status`. A request that is made while it is `undetermined` is granted. */
export function createFakeNotificationPermission() {
  const permission = {
    status: 'granted',
    getStatus: async () => permission.status,
    async request() {
      if (permission.status === 'undetermined') {
        permission.status = 'granted';
      }
      return permission.status;
    },
  };
  return permission;
}
