import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../support/actions';
import { createInvitationEnvironment } from '../support/environments/invitations';
import { buildLink } from '../support/fixtures/clients';
import { getRequestBodies } from '../support/mock-api';
import { setAppState } from '../support/phone';
import { findButton } from '../support/queries';
import { renderApp } from '../support/render-app';

const REDEEM_PATH = '/invitations/redeem';

const scanText = (text) => fireEvent(screen.getByTestId('qr-scanner'), 'scan', text);

async function openRedeemCode() {
  const environment = createInvitationEnvironment();
  environment.api.onPost(REDEEM_PATH).reply(200, buildLink());
  await renderApp(environment);
  await pressButton('Scan a client’s code');
  return environment;
}

async function submitCode(code) {
  await fillField('Invitation code', code);
  await pressButton('Add client');
}

test('a scanned code adds the client', async () => {
  await openRedeemCode();

  await scanText('midweek://invite/K7M4QX');

  expect(await screen.findByText('Maya Okafor is now your client')).toBeOnTheScreen();
});

test('a refused code that stays in view is sent once', async () => {
  const { api } = await openRedeemCode();
  api.onPost(REDEEM_PATH).reply(404);
  await scanText('midweek://invite/K7M4QX');
  await screen.findByText(/^That code didn’t work/);

  await scanText('midweek://invite/K7M4QX');

  expect(getRequestBodies(api, 'post', REDEEM_PATH)).toEqual([{ code: 'K7M4QX' }]);
});

test('another app’s QR code is not sent', async () => {
  const { api } = await openRedeemCode();

  await scanText('https://example.com');

  expect(screen.getByText(/^That isn’t a Midweek invitation/)).toBeOnTheScreen();
  expect(getRequestBodies(api, 'post', REDEEM_PATH)).toEqual([]);
});

test('a code of five characters is refused', async () => {
  await openRedeemCode();

  await submitCode('K7M4Q');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter the 6 letters and numbers of the code.');
});

test('an expired code is reported under the field', async () => {
  const { api } = await openRedeemCode();
  api.onPost(REDEEM_PATH).reply(410, { code: 'invitation_expired' });

  await submitCode('K7M4QX');

  expect(await screen.findByRole('alert')).toHaveTextContent('This invitation has expired.');
});

test('a denied camera leaves typing and the phone’s settings', async () => {
  await openRedeemCode();

  await fireEvent(screen.getByTestId('qr-scanner'), 'unavailable', 'permission_denied');

  expect(await findButton('Open phone settings')).toBeOnTheScreen();
  expect(screen.getByLabelText('Invitation code')).toBeOnTheScreen();
});

test('the camera starts again on the return from the phone’s settings', async () => {
  const { services } = await openRedeemCode();
  await fireEvent(screen.getByTestId('qr-scanner'), 'unavailable', 'permission_denied');
  await pressButton('Open phone settings');

  await setAppState(services, 'background');
  await setAppState(services, 'active');

  expect(screen.getByTestId('qr-scanner')).toBeOnTheScreen();
});
