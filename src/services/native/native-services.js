import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { getTimeZone, uses24HourClock } from 'react-native-localize';
import { io } from 'socket.io-client';

import { resolveApiUrl } from './api-url';
import { appState } from './app-state';
import { biometrics } from './biometrics';
import { connectivity } from './connectivity';
import { DateTimePicker } from './date-time-picker';
import { device } from './device';
import { filePicker } from './file-picker';
import { notificationPermission } from './notification-permission';
import { PdfViewer } from './pdf-viewer';
import { push } from './push';
import { QrScanner } from './qr-scanner';
import { secureStorage } from './secure-storage';
import { share } from './share';

/** @type {import('../interfaces').Services} */
export const nativeServices = {
  transport: {
    apiUrl: resolveApiUrl({ configuredUrl: process.env.API_URL, isDebugBuild: __DEV__ }),
    httpAdapter: 'xhr',
    createSocket: io,
  },
  secureStorage,
  // The default store is excluded from iOS backups; a store from createAsyncStorage is not.
  keyValueStorage: AsyncStorage,
  biometrics,
  push,
  notificationPermission,
  connectivity,
  appState,
  filePicker,
  share,
  clipboard: { setText: (text) => Clipboard.setString(text) },
  locale: { getTimeZone, uses24HourClock },
  device,
  DateTimePicker,
  QrScanner,
  PdfViewer,
};
