export function createEmitter() {
  const handlers = new Set();

  function unsubscribe(handler) {
    handlers.delete(handler);
  }

  return {
    hasHandlers: () => handlers.size > 0,
    emit: (...args) => [...handlers].forEach((handler) => handler(...args)),
    subscribe(handler) {
      handlers.add(handler);
      return () => unsubscribe(handler);
    },
    unsubscribe,
  };
}
