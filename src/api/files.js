import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/api/api-client-context';
import { usePagedQuery } from '@/api/paged-query';
import { queryKeys } from '@/api/query-keys';
import { requestTransfer } from '@/api/transfer';

/** @typedef {import('./schema').components['schemas']['SharedFileDetail']} SharedFile */
/** @typedef {import('./schema').components['schemas']['Page_SharedFileDetail_']} SharedFilePage */

const CONTENT_RETENTION_MS = 60_000;

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<SharedFilePage>} */
export function useFiles(linkId) {
  return usePagedQuery(queryKeys.files(linkId), `/links/${linkId}/files`);
}

/** The file's bytes as a data URL, held in memory only. */
export function useFileContent(linkId, fileId) {
  const apiClient = useApiClient();

  return useQuery({
    queryKey: queryKeys.fileContent(linkId, fileId),
    queryFn: async ({ signal }) => {
      const { data } = await requestTransfer(apiClient, { url: `/files/${fileId}`, responseType: 'blob', signal });

      return readDataUrl(data);
    },
    gcTime: CONTENT_RETENTION_MS,
    // A file's bytes never change, so not even an invalidation of its link downloads them again.
    staleTime: 'static',
    meta: { persist: false },
  });
}

// React Native's FileReader encodes natively; base64 encoding in JavaScript would block the UI on a large file.
function readDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();

    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** @returns {Promise<SharedFile>} */
export async function postFile(apiClient, linkId, pickedFile, { signal, onUploadProgress }) {
  const formData = new FormData();

  formData.append('file', pickedFile.formDataValue);
  const { data } = await requestTransfer(apiClient, {
    method: 'post',
    url: `/links/${linkId}/files`,
    data: formData,
    signal,
    onUploadProgress,
  });

  return data;
}

/** `mutate` takes the file's id. */
export function useDeleteFile(linkId) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (fileId) => apiClient.delete(`/files/${fileId}`),
    onSuccess: (_, fileId) => {
      queryClient.removeQueries({ queryKey: queryKeys.fileContent(linkId, fileId) });

      return queryClient.invalidateQueries({ queryKey: queryKeys.files(linkId) });
    },
  });
}
