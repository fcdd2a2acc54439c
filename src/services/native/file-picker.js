import { errorCodes, pick, types } from '@react-native-documents/picker';
import moment from 'moment';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { requestCameraPermission } from './camera-permission';
import { createServiceError } from './service-error';
import { deleteTemporaryPath } from './temporary-files';

// A quality under 1 makes both platforms re-encode the photo, which converts HEIC to JPEG.
const PHOTO_OPTIONS = { mediaType: 'photo', quality: 0.9, assetRepresentationMode: 'compatible' };

function createPickedFile({ uri, name, type, sizeBytes, isTemporaryCopy }) {
  return {
    name,
    sizeBytes: sizeBytes ?? null,
    formDataValue: { uri, name, type },
    async release() {
      if (isTemporaryCopy) {
        await deleteTemporaryPath(decodeURIComponent(uri));
      }
    },
  };
}

function toPickedPhoto({ didCancel, errorCode, assets }) {
  if (didCancel) {
    return null;
  }
  const asset = assets?.[0];
  if (!asset?.uri) {
    throw createServiceError(`The image picker returned no asset; errorCode is ${errorCode}.`, {
      code: errorCode === 'permission' ? 'permission_denied' : 'picker_failed',
    });
  }
  // The picker reports image/jpg or image/heic for JPEG content, and a UUID as the file name.
  const [type, extension] = asset.type === 'image/png' ? ['image/png', 'png'] : ['image/jpeg', 'jpg'];
  const name = `IMG_${moment().format('YYYYMMDD_HHmmss')}.${extension}`;
  return createPickedFile({ uri: asset.uri, name, type, sizeBytes: asset.fileSize, isTemporaryCopy: true });
}

/** @type {import('../interfaces').FilePicker} */
export const filePicker = {
  async takePhoto() {
    // launchCamera does not request the permission on Android, and shows a black preview without it on iOS.
    const permission = await requestCameraPermission();
    if (permission !== 'granted') {
      throw createServiceError(`The camera permission request returned ${permission}.`, {
        code: permission === 'permission_denied' ? 'permission_denied' : 'picker_failed',
      });
    }
    return toPickedPhoto(await launchCamera(PHOTO_OPTIONS));
  },

  async pickPhoto() {
    return toPickedPhoto(await launchImageLibrary(PHOTO_OPTIONS));
  },

  async pickDocument() {
    try {
      const [{ uri, name, type, size }] = await pick({ type: types.pdf });
      return createPickedFile({
        uri,
        name: name ?? 'document.pdf',
        // Android's FormData fails on a part without a content type.
        type: type ?? 'application/pdf',
        sizeBytes: size,
        // Android returns the URI of the user's original document.
        isTemporaryCopy: Platform.OS === 'ios',
      });
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw createServiceError(`The document picker failed with code ${error.code}.`, { code: 'picker_failed' });
    }
  },
};
