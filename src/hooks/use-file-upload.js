import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiClient } from '@/api/api-client-context';
import { ApiError } from '@/api/api-error';
import { postFile } from '@/api/files';
import { queryKeys } from '@/api/query-keys';
import { useServices } from '@/services/services-context';
import { useSnackbar } from '@/toast/use-snackbar';
import { MAX_FILE_SIZE_BYTES } from '@/utils/files';

/**
 * Picks and uploads one file at a time. `upload` is `{ name, progress }` while one runs. `uploadFile(source)` takes a
 * function name of the file picker and resolves to the shared file, or to null after a cancellation or an `error`.
 */
export function useFileUpload(linkId) {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const { showMessage } = useSnackbar();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const [upload, setUpload] = useState(null);
  const [error, setError] = useState(null);
  const abortControllerRef = useRef(null);

  const interruptUpload = useEffectEvent(() => {
    if (upload) {
      abortControllerRef.current.abort();
      showMessage(t('files.interrupted', { name: upload.name }));
    }
  });

  useEffect(() => () => interruptUpload(), []);

  async function sendFile(pickedFile) {
    const { name, sizeBytes } = pickedFile;

    if (sizeBytes > MAX_FILE_SIZE_BYTES) {
      throw new ApiError({ code: 'file_too_large', message: `sizeBytes ${sizeBytes} exceeds ${MAX_FILE_SIZE_BYTES}.` });
    }

    abortControllerRef.current = new AbortController();
    setUpload({ name, progress: 0 });

    return postFile(apiClient, linkId, pickedFile, {
      signal: abortControllerRef.current.signal,
      onUploadProgress: ({ progress = 0 }) => setUpload((current) => current && { name, progress }),
    });
  }

  async function uploadFile(source) {
    let pickedFile = null;

    setError(null);

    try {
      pickedFile = await filePicker[source]();
      const sharedFile = pickedFile && (await sendFile(pickedFile));

      queryClient.invalidateQueries({ queryKey: queryKeys.files(linkId) });

      return sharedFile;
    } catch (uploadError) {
      setError(uploadError.code === 'cancelled' ? null : uploadError);

      return null;
    } finally {
      setUpload(null);
      await pickedFile?.release();
    }
  }

  return {
    upload,
    error,
    uploadFile,
    cancelUpload: () => abortControllerRef.current.abort(),
    dismissError: () => setError(null),
  };
}
