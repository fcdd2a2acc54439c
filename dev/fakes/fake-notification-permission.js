/** Assign `status`, and `promptAnswer` for the answer to a request that is made while it is `undetermined`. */
export function createFakeNotificationPermission() {
  const permission = {
    status: 'granted',
    promptAnswer: 'granted',
    getStatus: async () => permission.status,
    async request() {
      if (permission.status === 'undetermined') {
        permission.status = permission.promptAnswer;
      }
      return permission.status;
    },
  };
  return permission;
}
