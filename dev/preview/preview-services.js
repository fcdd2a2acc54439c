import { createFakePush } from '../fakes/fake-push';
import { createFakeServices } from '../fakes/fake-services';
import { createFakeStorage } from '../fakes/fake-storage';
import { browserFilePicker } from './browser-file-picker';
import { createBrowserShare } from './browser-share';
import { DateTimePicker } from './date-time-picker';
import { createLocalStorageEntries } from './local-storage-entries';
import { PdfViewer } from './pdf-viewer';
import { phoneState } from './phone-state';
import { createPreviewTransport } from './preview-transport';
import { getPushToken, subscribeToPushes } from './push-feed';
import { QrScanner } from './qr-scanner';

const MAX_DELIVERED_PUSH_COUNT = 5;

export function createPreviewServices() {
  const fakes = createFakeServices();
  const services = {
    ...fakes,
    transport: createPreviewTransport(fakes.connectivity),
    secureStorage: createFakeStorage(createLocalStorageEntries('secure')),
    keyValueStorage: createFakeStorage(createLocalStorageEntries('app')),
    push: createFakePush(getPushToken()),
    filePicker: browserFilePicker,
    share: createBrowserShare(fakes),
    clipboard: {
      get text() {
        return fakes.clipboard.text;
      },
      setText(text) {
        fakes.clipboard.setText(text);
        navigator.clipboard.writeText(text);
      },
    },
    DateTimePicker,
    QrScanner,
    PdfViewer,
  };

  // Loading the page is a cold start, which brings the app to the foreground.
  phoneState.update({ appState: 'active' });
  const applyState = () => applyPhoneState(services);
  applyState();
  phoneState.subscribe(applyState);
  addEventListener('online', applyState);
  addEventListener('offline', applyState);
  subscribeToPushes(services.push.token, (push) => deliverPush(services, push));
  return services;
}

function applyPhoneState(services) {
  const { isAirplaneMode, appState, notificationPermission, biometrics, openedPush } = phoneState.get();
  services.biometrics.type = biometrics === 'none' ? null : 'faceId';
  services.biometrics.isAccepted = biometrics === 'accept';
  services.notificationPermission.status = notificationPermission;
  services.connectivity.setOnline(navigator.onLine && !isAirplaneMode);
  services.appState.setState(appState);
  if (openedPush) {
    phoneState.update({ openedPush: null });
    services.push.openPush(openedPush);
  }
}

function deliverPush(services, push) {
  const { isAirplaneMode, notificationPermission, deliveredPushes } = phoneState.get();
  if (!isAirplaneMode && notificationPermission === 'granted') {
    phoneState.update({ deliveredPushes: [push, ...deliveredPushes].slice(0, MAX_DELIVERED_PUSH_COUNT) });
    services.push.deliverPush(push);
  }
}
