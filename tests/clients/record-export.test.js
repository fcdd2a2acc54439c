import { act, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '../support/actions';
import { MINUTE_MS } from '../support/clock';
import { createClientEnvironment, openOverview } from '../support/environments/client';
import { setAppState } from '../support/phone';
import { findButton } from '../support/queries';
import { PASSWORD } from '../support/render-app';
import { TOKENS } from '../support/test-environment';

async function openMenu() {
  const environment = createClientEnvironment();
  environment.api.onPost('/auth/reauthenticate').reply(200, { reauthenticationToken: 'reauthentication-1' });
  await openOverview(environment);
  await pressButton('Client options');
  return environment;
}

async function confirmPassword() {
  await fillField('Password', PASSWORD);
  await pressButton('Continue');
}

/** Resolves to the options of a download that never ends. */
async function startPendingDownload({ services }) {
  const shareDownload = jest.spyOn(services.share, 'shareDownload').mockReturnValue(new Promise(() => {}));
  await pressButton(/^Export record/);
  await confirmPassword();
  await waitFor(() => expect(shareDownload).toHaveBeenCalled());
  return shareDownload.mock.calls[0][0];
}

test('the download carries a new access token and the reauthentication token', async () => {
  const { api, services } = await openMenu();
  api.onPost('/auth/refresh').reply(200, { ...TOKENS, accessToken: 'access-2' });

  await pressButton(/^Export record/);
  await confirmPassword();
  await screen.findByText('The record of Maya Okafor was exported');

  expect(services.share.sharedDownloads).toEqual([
    {
      url: 'https://api.midweek.test/links/link-1/export',
      headers: { Authorization: 'Bearer access-2', 'Reauthentication-Token': 'reauthentication-1' },
      fileName: expect.stringMatching(/^Maya Okafor \d{4}-\d\d-\d\d\.zip$/),
      mimeType: 'application/zip',
    },
  ]);
});

test('cancelling the password dialog downloads nothing', async () => {
  const { services } = await openMenu();
  await pressButton(/^Export record/);

  await pressButton('Cancel');

  expect(await findButton('Client options')).toBeOnTheScreen();
  expect(services.share.sharedDownloads).toEqual([]);
});

test('the dialog shows the downloaded size', async () => {
  const { onProgress } = await startPendingDownload(await openMenu());

  await act(async () => onProgress(2048));

  expect(screen.getByText('2 KB downloaded')).toBeOnTheScreen();
});

test('Cancel aborts the download', async () => {
  const { signal } = await startPendingDownload(await openMenu());

  await pressButton('Cancel');

  expect(signal.aborted).toBe(true);
});

test('the lock aborts the download, so that no share sheet opens above it', async () => {
  const environment = await openMenu();
  const { signal } = await startPendingDownload(environment);
  environment.services.biometrics.isAccepted = false;
  await setAppState(environment.services, 'inactive');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 6 * MINUTE_MS);

  await setAppState(environment.services, 'active');

  expect(signal.aborted).toBe(true);
});

test('leaving the app aborts the download', async () => {
  const environment = await openMenu();
  const { signal } = await startPendingDownload(environment);

  await setAppState(environment.services, 'background');

  expect(signal.aborted).toBe(true);
});

test('a failed download names its cause and offers Retry', async () => {
  const { services } = await openMenu();
  services.share.downloadError = { code: 'timeout' };

  await pressButton(/^Export record/);
  await confirmPassword();

  expect(await screen.findByText('This is taking too long. Check your connection and try again.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('an export from the archive confirmation returns to it', async () => {
  await openMenu();
  await pressButton('Archive client');

  await pressButton('Export record first');
  await confirmPassword();

  expect(await screen.findByRole('heading', { name: 'Archive Maya?' })).toBeOnTheScreen();
});
