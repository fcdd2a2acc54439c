import { createEmitter } from './emitter';

/** Assign `null` to `token` to behave like a build that has no push provider. */
export function createFakePush(token = 'fake-push-token') {
  const receivedPushes = createEmitter();
  const openedPushes = createEmitter();
  let launchPush = null;

  const service = {
    token,
    register: async () => (service.token ? { status: 'registered', token: service.token } : { status: 'unavailable' }),
    onReceive: receivedPushes.subscribe,
    onOpen(handler) {
      if (launchPush) {
        const push = launchPush;
        launchPush = null;
        handler(push);
      }
      return openedPushes.subscribe(handler);
    },
    deliverPush: receivedPushes.emit,
    openPush(push) {
      if (openedPushes.hasHandlers()) {
        openedPushes.emit(push);
      } else {
        launchPush = push;
      }
    },
  };
  return service;
}
