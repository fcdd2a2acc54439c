import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { createAuthSession } from '@/auth/auth-session';
import { loadTokens, saveTokens, toTokens } from '@/auth/auth-session-storage';

import { createFakeStorage } from '../../dev/fakes/fake-storage';
import { getRequestBodies } from '../support/mock-api';

const UNAUTHORIZED_REPLY = [401, { code: 'unauthorized', message: 'access token expired' }];
const NEW_TOKEN_REPLY = { accountId: 'account-1', accessToken: 'access-2', refreshToken: 'refresh-2' };

const replyToNewTokenOnly = ({ headers }) =>
  headers.Authorization === 'Bearer access-2' ? [200, { isAuthorized: true }] : UNAUTHORIZED_REPLY;

async function startAuthSession() {
  const server = new MockAdapter(axios.create());
  const secureStorage = createFakeStorage();
  const onEnd = jest.fn();
  const initialTokens = toTokens({ accountId: 'account-1', accessToken: 'access-1', refreshToken: 'refresh-1' });
  await saveTokens(secureStorage, initialTokens);
  const transport = { apiUrl: 'https://api.test', httpAdapter: server.adapter() };
  const authSession = createAuthSession({ transport, secureStorage }, { initialTokens, onEnd });
  const getRefreshBodies = () => getRequestBodies(server, 'post', '/auth/refresh');
  return { apiClient: authSession.apiClient, authSession, getRefreshBodies, onEnd, secureStorage, server };
}

describe('errors', () => {
  test('a request times out after 15 s', async () => {
    const { apiClient, server } = await startAuthSession();
    server.onGet('/clients').timeout();

    await expect(apiClient.get('/clients')).rejects.toMatchObject({ code: 'timeout', status: null });
    expect(server.history.get[0].timeout).toBe(15_000);
  });

  test('an aborted request is reported as cancelled', async () => {
    const { apiClient } = await startAuthSession();

    await expect(apiClient.get('/clients', { signal: AbortSignal.abort() })).rejects.toMatchObject({
      code: 'cancelled',
    });
  });

  test('a 429 carries its Retry-After', async () => {
    const { apiClient, server } = await startAuthSession();
    server.onGet('/clients').reply(429, { code: 'rate_limited', message: 'limit' }, { 'Retry-After': '30' });

    await expect(apiClient.get('/clients')).rejects.toMatchObject({ code: 'rate_limited', retryAfterSeconds: 30 });
  });

  test("a proxy's error page is reported as a server error", async () => {
    const { apiClient, server } = await startAuthSession();
    server.onGet('/clients').reply(502, '<html>Bad Gateway</html>');

    await expect(apiClient.get('/clients')).rejects.toMatchObject({ code: 'internal_error', status: 502 });
  });
});

describe('token refresh', () => {
  test('simultaneous 401s share one refresh', async () => {
    const { apiClient, getRefreshBodies, server } = await startAuthSession();
    server.onGet().reply(replyToNewTokenOnly);
    server.onPost('/auth/refresh').reply(200, NEW_TOKEN_REPLY);

    const responses = await Promise.all(['/me', '/clients', '/templates'].map((path) => apiClient.get(path)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(getRefreshBodies()).toEqual([{ refreshToken: 'refresh-1' }]);
  });

  test('a 401 that arrives after the refresh does not start another', async () => {
    const { apiClient, getRefreshBodies, server } = await startAuthSession();
    server.onGet('/slow').replyOnce(() => apiClient.get('/fast').then(() => UNAUTHORIZED_REPLY));
    server.onGet().reply(replyToNewTokenOnly);
    server.onPost('/auth/refresh').reply(200, NEW_TOKEN_REPLY);

    await apiClient.get('/slow');

    expect(getRefreshBodies()).toHaveLength(1);
  });

  test('a repeated request keeps its body and headers', async () => {
    const { apiClient, server } = await startAuthSession();
    server.onPost('/auth/refresh').reply(200, NEW_TOKEN_REPLY);
    server.onPost('/assignments').reply(replyToNewTokenOnly);

    await apiClient.post('/assignments', { note: 'text' }, { headers: { 'Idempotency-Key': 'key-1' } });

    expect(server.history.post.at(-1)).toMatchObject({
      data: '{"note":"text"}',
      headers: { 'Idempotency-Key': 'key-1' },
    });
  });

  test('a request is repeated only once', async () => {
    const { apiClient, server } = await startAuthSession();
    server.onGet('/clients').reply(...UNAUTHORIZED_REPLY);
    server.onPost('/auth/refresh').reply(200, NEW_TOKEN_REPLY);

    await expect(apiClient.get('/clients')).rejects.toMatchObject({ code: 'unauthorized' });
    expect(server.history.get).toHaveLength(2);
  });

  test('a wrong password starts no refresh', async () => {
    const { apiClient, getRefreshBodies, server } = await startAuthSession();
    server.onPost('/auth/reauthenticate').reply(401, { code: 'invalid_credentials', message: 'Wrong password.' });

    await expect(apiClient.post('/auth/reauthenticate')).rejects.toMatchObject({ code: 'invalid_credentials' });
    expect(getRefreshBodies()).toEqual([]);
  });

  test('the rotated refresh token is stored', async () => {
    const { authSession, secureStorage, server } = await startAuthSession();
    server.onPost('/auth/refresh').reply(200, NEW_TOKEN_REPLY);

    await authSession.refreshAccessToken();

    expect(await loadTokens(secureStorage)).toMatchObject({ refreshToken: 'refresh-2' });
  });

  test('after a lost refresh reply the app retries the same token and stays signed in', async () => {
    const { apiClient, getRefreshBodies, onEnd, server } = await startAuthSession();
    server.onGet().reply(replyToNewTokenOnly);
    server.onPost('/auth/refresh').networkErrorOnce();
    server.onPost('/auth/refresh').reply(200, NEW_TOKEN_REPLY);
    await expect(apiClient.get('/clients')).rejects.toMatchObject({ code: 'network_error' });

    const response = await apiClient.get('/clients');

    expect(response.status).toBe(200);
    expect(getRefreshBodies()).toEqual([{ refreshToken: 'refresh-1' }, { refreshToken: 'refresh-1' }]);
    expect(onEnd).not.toHaveBeenCalled();
  });

  test('a token that could not be stored is not used', async () => {
    const { authSession, secureStorage, server } = await startAuthSession();
    server.onPost('/auth/refresh').reply(200, NEW_TOKEN_REPLY);
    jest.spyOn(secureStorage, 'setItem').mockRejectedValueOnce(new Error('Keychain is locked'));

    await expect(authSession.refreshAccessToken()).rejects.toThrow('Keychain is locked');
    expect(authSession.getAccessToken()).toBe('access-1');
  });

  test('a refused refresh ends the auth session', async () => {
    const { apiClient, onEnd, server } = await startAuthSession();
    server.onAny().reply(...UNAUTHORIZED_REPLY);

    await expect(apiClient.get('/clients')).rejects.toMatchObject({ status: 401 });
    expect(onEnd.mock.calls).toEqual([['expired']]);
  });

  test('a refresh that finishes after sign-out stores nothing', async () => {
    const { authSession, secureStorage, server } = await startAuthSession();
    server.onPost('/auth/refresh').reply(200, NEW_TOKEN_REPLY);
    const refresh = authSession.refreshAccessToken();

    authSession.signOut();
    await refresh;

    expect(await loadTokens(secureStorage)).toMatchObject({ refreshToken: 'refresh-1' });
  });
});
