import { createEmitter } from './emitter';

export function createFakeAppState() {
  const changes = createEmitter();
  let state = 'active';
  return {
    getState: () => state,
    subscribe: changes.subscribe,
    setState(value) {
      if (value !== state) {
        state = value;
        changes.emit(value);
      }
    },
  };
}
