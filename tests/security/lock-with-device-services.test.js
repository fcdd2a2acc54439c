import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { advanceTime, MINUTE_MS } from '../support/clock';
import { createMessagingEnvironment, openMessages } from '../support/environments/messaging';
import { LINK_PATH } from '../support/fixtures/clients';
import { SHARED_PDF } from '../support/fixtures/files';
import { setAppState } from '../support/phone';
import { findLockScreen } from '../support/queries';
import { renderApp } from '../support/render-app';
import { createTestEnvironment, PRACTITIONER } from '../support/test-environment';

const AUTO_LOCK_DELAY_MS = PRACTITIONER.autoLockMinutes * MINUTE_MS;

/** Keeps the next document picker open until the returned function picks `SHARED_PDF`. */
function holdDocumentPicker(filePicker) {
  const { pickDocument } = filePicker;
  let resolvePick;

  filePicker.enqueueFile(SHARED_PDF);
  filePicker.pickDocument = () =>
    new Promise((resolve) => {
      resolvePick = resolve;
    });

  return () => act(async () => resolvePick(pickDocument()));
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));

test('a file that is picked after the auto-lock delay is in the draft after unlock', async () => {
  const environment = createMessagingEnvironment();
  const { api, services } = environment;
  const pickFile = holdDocumentPicker(services.filePicker);
  api.onPost(`${LINK_PATH}/files`).reply(201, SHARED_PDF);
  await openMessages(environment);
  await pressButton('Attach a file');
  await pressButton(/Choose a PDF/);

  await setAppState(services, 'background');
  jest.setSystemTime(Date.now() + AUTO_LOCK_DELAY_MS);
  await pickFile();
  await setAppState(services, 'active');

  expect(await screen.findByRole('button', { name: 'Remove Plan.pdf' })).toBeOnTheScreen();
  expect(services.biometrics.promptCount).toBe(2);
});

test('the camera is off while the app is locked', async () => {
  await renderApp(createTestEnvironment());
  await pressButton('Scan a client’s code');
  await screen.findByTestId('qr-scanner');

  await advanceTime(AUTO_LOCK_DELAY_MS);

  await findLockScreen();
  expect(screen.queryByTestId('qr-scanner', { includeHiddenElements: true })).toBeNull();
});
