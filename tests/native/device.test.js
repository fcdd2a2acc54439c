import { Linking, Platform } from 'react-native';

import { device } from '@/services/native/device';

test('getName returns the model on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue({ Model: 'Pixel 9' });

  expect(device.getName()).toBe('Pixel 9');
});

test('openUrl resolves to true when an app handles the URL', async () => {
  Linking.openURL.mockResolvedValue(true);

  await expect(device.openUrl('otpauth://totp/Midweek')).resolves.toBe(true);
});

test('openUrl resolves to false when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

  await expect(device.openUrl('otpauth://totp/Midweek')).resolves.toBe(false);
});
