import axios from 'axios';

import { createAirplaneModeAdapter } from '../fakes/airplane-mode-adapter';
import { showShareSheet } from './share-sheet';

/**
 * Shows shared text in a sheet, and saves a shared download as a browser download.
 *
 * @returns {import('@/services/interfaces').ShareService}
 */
export function createBrowserShare({ connectivity }) {
  const adapter = createAirplaneModeAdapter(axios.getAdapter('xhr'), connectivity);

  async function shareDownload({ url, headers, fileName, onProgress, signal }) {
    const onDownloadProgress = ({ loaded }) => onProgress(loaded);
    const response = await axios
      .get(url, { adapter, headers, signal, onDownloadProgress, responseType: 'blob' })
      .catch((error) => {
        const failureCode = axios.isCancel(error) ? 'cancelled' : 'network_error';
        const details = error.response ? { status: error.response.status } : { code: failureCode };
        throw Object.assign(new Error(error.message), details);
      });
    const objectUrl = URL.createObjectURL(response.data);
    Object.assign(document.createElement('a'), { href: objectUrl, download: fileName }).click();
    URL.revokeObjectURL(objectUrl);
    return true;
  }

  return { shareText: showShareSheet, shareDownload };
}
