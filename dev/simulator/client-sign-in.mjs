import { createDevApi } from './dev-api.mjs';
import { createHttpClient } from './http-client.mjs';
import { createSimulatedClient } from './simulated-client.mjs';

// The dev server's mail stand-in serves as the client's mailbox.
async function authenticateClient(apiUrl, route, email) {
  const http = createHttpClient(apiUrl);
  const devApi = createDevApi(apiUrl);
  const { password } = await devApi.getLogins();
  const { challengeToken } = await http.post(route, { email, password, role: 'client' });
  const code = await devApi.getLatestEmailedCode(email);
  const { accessToken } = await http.post('/auth/mfa', { challengeToken, code });
  return createSimulatedClient({ apiUrl, accessToken });
}

export function signInClient(apiUrl, email) {
  return authenticateClient(apiUrl, '/auth/login', email);
}

export async function signUpClient(apiUrl, { email, displayName }) {
  const client = await authenticateClient(apiUrl, '/auth/signup', email);
  await client.updateProfile({ displayName, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone });
  return client;
}
