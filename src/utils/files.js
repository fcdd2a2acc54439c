import { i18n } from '@/i18n';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_FILE_SIZE_BYTES = 20 * BYTES_PER_MEGABYTE;

export function isImage({ mimeType }) {
  return mimeType.startsWith('image/');
}

export function formatFileSize(sizeBytes) {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? i18n.t('files.kilobytes', { size: Math.ceil(sizeBytes / BYTES_PER_KILOBYTE) })
    : i18n.t('files.megabytes', { size: (sizeBytes / BYTES_PER_MEGABYTE).toFixed(1) });
}
