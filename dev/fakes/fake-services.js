import { createFakeAppState } from './fake-app-state';
import { createFakeBiometrics } from './fake-biometrics';
import { createFakeClipboard } from './fake-clipboard';
import { createFakeConnectivity } from './fake-connectivity';
import { createFakeDevice } from './fake-device';
import { createFakeFilePicker } from './fake-file-picker';
import { createFakeLocale } from './fake-locale';
import { createFakeNotificationPermission } from './fake-notification-permission';
import { createFakePush } from './fake-push';
import { createFakeShare } from './fake-share';
import { createFakeStorage } from './fake-storage';
import { createFakeView } from './fake-view';

/** Every service except `transport`, which the preview points at the dev server and the tests at a mock. */
export function createFakeServices() {
  return {
    secureStorage: createFakeStorage(),
    keyValueStorage: createFakeStorage(),
    biometrics: createFakeBiometrics(),
    push: createFakePush(),
    notificationPermission: createFakeNotificationPermission(),
    connectivity: createFakeConnectivity(),
    appState: createFakeAppState(),
    filePicker: createFakeFilePicker(),
    share: createFakeShare(),
    clipboard: createFakeClipboard(),
    locale: createFakeLocale(),
    device: createFakeDevice(),
    DateTimePicker: createFakeView('date-time-picker'),
    QrScanner: createFakeView('qr-scanner'),
    PdfViewer: createFakeView('pdf-viewer'),
  };
}
