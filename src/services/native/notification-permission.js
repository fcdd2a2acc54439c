import AsyncStorage from '@react-native-async-storage/async-storage';
import { checkNotifications, requestNotifications, RESULTS } from 'react-native-permissions';

const HAS_REQUESTED_KEY = 'hasRequestedNotificationPermission';

async function toPermissionStatus(status) {
  if (status === RESULTS.GRANTED) {
    return 'granted';
  }
  // Android reports DENIED both before the first request and after a refusal.
  const isUndetermined = status === RESULTS.DENIED && (await AsyncStorage.getItem(HAS_REQUESTED_KEY)) === null;
  return isUndetermined ? 'undetermined' : 'denied';
}

/** @type {import('../interfaces').NotificationPermission} */
export const notificationPermission = {
  async getStatus() {
    const { status } = await checkNotifications();
    return toPermissionStatus(status);
  },

  async request() {
    const { status } = await requestNotifications(['alert', 'badge', 'sound']);
    await AsyncStorage.setItem(HAS_REQUESTED_KEY, 'true');
    return toPermissionStatus(status);
  },
};
