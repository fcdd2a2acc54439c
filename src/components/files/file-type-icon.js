import { IconTile } from '@/components/icon-tile';
import { isImage } from '@/utils/files';

export function FileTypeIcon({ file, size }) {
  return isImage(file) ? (
    <IconTile icon="image-outline" size={size} tone="violet" />
  ) : (
    <IconTile icon="file-pdf-box" size={size} tone="danger" />
  );
}
