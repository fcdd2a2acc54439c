import ReactNativeBiometrics from 'react-native-biometrics';

const TYPE_BY_BIOMETRY_TYPE = { FaceID: 'faceId', TouchID: 'touchId', Biometrics: 'biometrics' };

// The fallback is the account password, not the device passcode, which other people often know.
const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: false });

/** @type {import('../interfaces').Biometrics} */
export const biometrics = {
  async getType() {
    const { available, biometryType } = await sensor.isSensorAvailable();
    return available ? TYPE_BY_BIOMETRY_TYPE[biometryType] : null;
  },

  async authenticate({ promptMessage, cancelLabel }) {
    try {
      const { success } = await sensor.simplePrompt({ promptMessage, cancelButtonText: cancelLabel });
      return success;
    } catch {
      // simplePrompt rejects on lockout, on repeated mismatches and when the system dismisses the prompt.
      return false;
    }
  },
};
