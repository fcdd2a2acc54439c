const unsubscribe = () => {};

/**
 * No push provider is configured, so no push arrives. docs/mobile.md describes how to add one.
 *
 * @type {import('../interfaces').PushService}
 */
export const push = {
  register: async () => ({ status: 'unavailable' }),
  onReceive: () => unsubscribe,
  onOpen: () => unsubscribe,
};
