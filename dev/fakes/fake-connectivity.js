import { createEmitter } from './emitter';

export function createFakeConnectivity() {
  const changes = createEmitter();
  let isOnline = true;
  return {
    subscribe(handler) {
      handler(isOnline);
      return changes.subscribe(handler);
    },
    isOnline: () => isOnline,
    setOnline(value) {
      if (value !== isOnline) {
        isOnline = value;
        changes.emit(value);
      }
    },
  };
}
