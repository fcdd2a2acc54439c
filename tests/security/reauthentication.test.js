import '@/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen, waitFor } from '@testing-library/react-native';

import { createAnonymousApiClient } from '@/api/api-client';
import { ApiClientContext } from '@/api/api-client-context';
import { createQueryClient } from '@/cache/query-client';
import { Button } from '@/components/button';
import { OverlayHost } from '@/components/overlay-host';
import { UiProvider } from '@/components/ui-provider';
import { ReauthenticationHost } from '@/security/reauthentication-host';
import { useReauthentication } from '@/security/use-reauthentication';

import { fillField, pressButton } from '../support/actions';
import { buildInvalidCredentialsReply } from '../support/mock-api';
import { createTestEnvironment } from '../support/test-environment';

function SensitiveAction({ onResult }) {
  const { requestReauthenticationToken } = useReauthentication();
  return <Button label="Export" onPress={() => void requestReauthenticationToken().then(onResult)} />;
}

async function openDialog() {
  const { api, services } = createTestEnvironment();
  const onResult = jest.fn();
  await render(
    <UiProvider>
      <ApiClientContext value={createAnonymousApiClient(services.transport)}>
        <QueryClientProvider client={createQueryClient()}>
          <OverlayHost>
            <ReauthenticationHost>
              <SensitiveAction onResult={onResult} />
            </ReauthenticationHost>
          </OverlayHost>
        </QueryClientProvider>
      </ApiClientContext>
    </UiProvider>,
  );
  await pressButton('Export');
  return { api, onResult };
}

test('the right password yields the token', async () => {
  const { api, onResult } = await openDialog();
  api.onPost('/auth/reauthenticate', { password: 'right password' }).reply(200, { reauthenticationToken: 'token-1' });

  await fillField('Password', 'right password');
  await pressButton('Continue');

  await waitFor(() => expect(onResult).toHaveBeenCalledWith('token-1'));
});

test('a wrong password is explained and the dialog stays open', async () => {
  const { api, onResult } = await openDialog();
  api.onPost('/auth/reauthenticate').reply(...buildInvalidCredentialsReply('That password isn’t right.'));

  await fillField('Password', 'wrong password');
  await pressButton('Continue');

  expect(await screen.findByText('That password isn’t right.')).toBeOnTheScreen();
  expect(onResult).not.toHaveBeenCalled();
});

test('Cancel yields null', async () => {
  const { onResult } = await openDialog();

  await pressButton('Cancel');

  await waitFor(() => expect(onResult).toHaveBeenCalledWith(null));
});
