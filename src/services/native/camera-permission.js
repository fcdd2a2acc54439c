import { Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

/** @returns {Promise<'granted' | 'permission_denied' | 'no_camera'>} */
export async function requestCameraPermission() {
  const status = await request(Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA);
  if (status === RESULTS.GRANTED) {
    return 'granted';
  }
  return status === RESULTS.UNAVAILABLE ? 'no_camera' : 'permission_denied';
}
