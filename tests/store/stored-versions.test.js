import { loadTokens } from '@/auth/auth-session-storage';
import { openAccount } from '@/auth/open-account';
import { matchesPasswordVerifier } from '@/security/password-verifier';

import { createFakeServices } from '../../dev/fakes/fake-services';
import { createFakeStorage } from '../../dev/fakes/fake-storage';
import version1 from './fixtures/version-1.json';

function createServices(fixture) {
  return {
    ...createFakeServices(),
    transport: { apiUrl: 'https://api.test' },
    secureStorage: createFakeStorage(new Map(Object.entries(fixture.secureStorage))),
    keyValueStorage: createFakeStorage(new Map(Object.entries(fixture.keyValueStorage))),
  };
}

test('the state of version 1 loads without loss', async () => {
  const services = createServices(version1);

  const { store } = await openAccount(services, { tokens: await loadTokens(services.secureStorage) });

  expect(store.getState()).toMatchObject({
    drafts: { 'message:link-1': { text: 'How was the meeting?' } },
    recoveryCodes: { unsavedCodes: ['ABCDE-FGHJK'] },
    outbox: {
      items: [
        {
          id: 'item-1',
          kind: 'message',
          linkId: 'link-1',
          status: 'queued',
          payload: { channelId: 'channel-1', text: 'See you at 2 🙂' },
        },
        {
          id: 'item-2',
          kind: 'assignment',
          linkId: 'link-1',
          status: 'queued',
          payload: { clientTimeZone: 'America/Chicago', request: { templateId: 'template-1', recurrence: 'once' } },
        },
      ],
    },
  });
});

test('the password verifier of version 1 still matches', async () => {
  const { secureStorage } = createServices(version1);

  expect(await matchesPasswordVerifier(secureStorage, 'correct horse battery staple')).toBe(true);
});
