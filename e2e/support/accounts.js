import { randomUUID } from 'node:crypto';

import { createDevApi } from '../../dev/simulator/dev-api.mjs';
import { createHttpClient } from '../../dev/simulator/http-client.mjs';
import { createSimulatedClient } from '../../dev/simulator/simulated-client.mjs';
import logins from '../../server/dev/logins.json';
import { serverUrl } from './settings';
import { getBackdatingHeaders, getTimeHeaders, TIME_ZONE } from './time';

export const PASSWORD = logins.password;
export const devApi = createDevApi(serverUrl);

export function createUniqueEmail() {
  return `test-${randomUUID().slice(0, 8)}@example.com`;
}

/** The returned account has `createMethods`' methods. Those of `backdateByDays` and `backdateTo` act in the past. */
async function createAccount(specification, createMethods) {
  const account = { email: createUniqueEmail(), timeZone: TIME_ZONE, ...specification };
  const { accountId, accessToken } = await devApi.createAccount(account);
  const createMethodsWithHeaders = (headers) => createMethods({ apiUrl: serverUrl, accessToken, headers });
  return {
    ...account,
    ...createMethodsWithHeaders({}),
    id: accountId,
    backdateByDays: (dayCount) => createMethodsWithHeaders(getBackdatingHeaders(dayCount)),
    backdateTo: (time) => createMethodsWithHeaders(getTimeHeaders(time)),
  };
}

export function createClient(specification) {
  return createAccount({ role: 'client', displayName: 'Maya Okafor', ...specification }, createSimulatedClient);
}

export function createPractitioner(specification) {
  return createAccount(
    { role: 'practitioner', displayName: 'Elena Hart', ...specification },
    createPractitionerMethods,
  );
}

function createPractitionerMethods({ apiUrl, accessToken, headers }) {
  const http = createHttpClient(apiUrl, { ...headers, Authorization: `Bearer ${accessToken}` });

  return {
    http,

    /** Resolves to a new simulated client that has redeemed this practitioner's invitation. */
    async linkClient(specification) {
      const client = await createClient(specification);
      const { code } = await http.post('/invitations', { inviteeName: client.displayName, inviteeEmail: client.email });
      const link = await client.http.post('/companion/invitations/redeem', { code }, { headers });
      return { ...client, linkId: link.id, channelId: link.chatChannelId };
    },

    /** Signs out the phone, whose auth session is the only one besides this account's own. */
    async revokeOtherAuthSession() {
      const { items: authSessions } = await http.get('/auth/sessions');
      await http.delete(`/auth/sessions/${authSessions.find(({ isCurrent }) => !isCurrent).id}`);
    },

    async assignTemplate({ linkId }, title, request = {}) {
      const template = (await http.get('/templates')).items.find((candidate) => candidate.title === title);
      const body = { linkId, templateId: template.id, recurrence: 'once', ...request };
      return http.post('/assignments', body, { headers: { 'Idempotency-Key': randomUUID() } });
    },
  };
}
