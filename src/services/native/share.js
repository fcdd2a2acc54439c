import { Platform } from 'react-native';
import Share from 'react-native-share';

import { downloadToFile } from './download';
import { createDownloadDirectory, deleteTemporaryPath } from './temporary-files';

// Android reports success when the user chooses an app, before that app reads the file.
const ANDROID_DELETION_DELAY_MS = 5 * 60_000;
// File systems allow 255 bytes in a name, and a code point takes up to four.
const MAX_FILE_NAME_LENGTH = 63;

async function openShareSheet(options) {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success;
}

/** A client can choose `fileName`, so it must not be able to leave the download directory. Keeps the extension. */
function sanitizeFileName(fileName) {
  return [...fileName]
    .slice(-MAX_FILE_NAME_LENGTH)
    .join('')
    .replace(/^\.|[/\\]/g, '_');
}

/** @type {import('../interfaces').ShareService} */
export const share = {
  shareText: (text) => openShareSheet({ message: text }),

  async shareDownload({ url, headers, fileName, mimeType, onProgress, signal }) {
    const directoryPath = await createDownloadDirectory();
    const safeFileName = sanitizeFileName(fileName);
    let isShared = false;
    try {
      await downloadToFile({ url, headers, filePath: `${directoryPath}/${safeFileName}`, onProgress, signal });
      const fileUrl = `file://${directoryPath}/${encodeURIComponent(safeFileName)}`;
      isShared = await openShareSheet({ url: fileUrl, type: mimeType });
      return isShared;
    } finally {
      if (isShared && Platform.OS === 'android') {
        setTimeout(() => deleteTemporaryPath(directoryPath), ANDROID_DELETION_DELAY_MS);
      } else {
        await deleteTemporaryPath(directoryPath);
      }
    }
  },
};
