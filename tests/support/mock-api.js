export const buildPage = (items) => ({ items, nextCursor: null });
export const EMPTY_PAGE = buildPage([]);

export const buildInvalidCredentialsReply = (message) => [401, { code: 'invalid_credentials', message }];

export function getRequests(api, method, url) {
  return api.history[method].filter((request) => request.url === url);
}

export function getRequestBodies(api, method, url) {
  return getRequests(api, method, url).map(({ data }) => JSON.parse(data ?? null));
}
