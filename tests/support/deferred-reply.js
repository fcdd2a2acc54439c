import { act } from '@testing-library/react-native';

/** `handler` is for the `reply` of a mocked route. Its request stays pending until `sendReply(status, body)`. */
export function createDeferredReply() {
  let resolveReply;
  const reply = new Promise((resolve) => {
    resolveReply = resolve;
  });

  return { handler: () => reply, sendReply: (status, body) => act(async () => resolveReply([status, body])) };
}
