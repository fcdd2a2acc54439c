import ReactNativeBiometrics from 'react-native-biometrics';

import { biometrics } from '@/services/native/biometrics';

jest.mock('react-native-biometrics');

const { isSensorAvailable, simplePrompt } = ReactNativeBiometrics.prototype;
const PROMPT = { promptMessage: 'Unlock Midweek', cancelLabel: 'Use password' };

test.each([
  [{ available: true, biometryType: 'FaceID' }, 'faceId'],
  [{ available: true, biometryType: 'TouchID' }, 'touchId'],
  [{ available: true, biometryType: 'Biometrics' }, 'biometrics'],
  [{ available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED' }, null],
])('getType maps %j to %p', async (sensorResult, expectedType) => {
  isSensorAvailable.mockResolvedValue(sensorResult);

  await expect(biometrics.getType()).resolves.toBe(expectedType);
});

test('authenticate resolves to true on a match', async () => {
  simplePrompt.mockResolvedValue({ success: true });

  await expect(biometrics.authenticate(PROMPT)).resolves.toBe(true);
});

test('authenticate resolves to false on cancellation', async () => {
  simplePrompt.mockResolvedValue({ success: false, error: 'User cancellation' });

  await expect(biometrics.authenticate(PROMPT)).resolves.toBe(false);
});

test('authenticate resolves to false on lockout', async () => {
  simplePrompt.mockRejectedValue(new Error('Too many attempts. Try again later.'));

  await expect(biometrics.authenticate(PROMPT)).resolves.toBe(false);
});
