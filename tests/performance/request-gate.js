/** Wraps an axios adapter. After `holdRequests`, a request reaches `adapter` only through `releaseRequests`. */
export function createRequestGate(adapter) {
  let heldRequests = [];
  let isHolding = false;

  return {
    async httpAdapter(config) {
      if (isHolding) {
        await new Promise((release) => heldRequests.push({ url: config.url, release }));
      }
      return adapter(config);
    },

    holdRequests() {
      isHolding = true;
    },

    /** Completes one round trip, and returns the URLs of its requests. Later requests are held again. */
    releaseRequests() {
      const requests = heldRequests;
      heldRequests = [];
      requests.forEach(({ release }) => release());
      return requests.map(({ url }) => url);
    },
  };
}
