import AsyncStorage from '@react-native-async-storage/async-storage';
import { checkNotifications, requestNotifications } from 'react-native-permissions';

import { notificationPermission } from '@/services/native/notification-permission';

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

beforeEach(() => AsyncStorage.clear());

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
])('before any request, getStatus maps %p to %p', async (status, expectedStatus) => {
  checkNotifications.mockResolvedValue({ status });

  await expect(notificationPermission.getStatus()).resolves.toBe(expectedStatus);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
])('request maps %p to %p', async (status, expectedStatus) => {
  requestNotifications.mockResolvedValue({ status });

  await expect(notificationPermission.request()).resolves.toBe(expectedStatus);
});

test('getStatus reports a refusal on Android as denied', async () => {
  requestNotifications.mockResolvedValue({ status: 'denied' });
  checkNotifications.mockResolvedValue({ status: 'denied' });

  await notificationPermission.request();

  await expect(notificationPermission.getStatus()).resolves.toBe('denied');
});
