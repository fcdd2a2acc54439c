// Vite proxies this path to the dev server, so the server needs no CORS configuration.
export const API_URL = `${location.origin}/api`;
