import { mkdir, readDir, TemporaryDirectoryPath, unlink } from '@dr.pogodin/react-native-fs';

// On Android the temporary directory is the whole cache directory, so only these entries are the app's to delete.
const TEMPORARY_ENTRY_PATTERNS = [
  /^download-/, // createDownloadDirectory
  /^CFNetworkDownload_/, // a partial download on iOS
  /^rn_image_picker_lib_temp_/, // the image picker on Android
  /\.(gif|jpg|png)$/, // the image picker on iOS
  /-Inbox$/, // the document picker on iOS
];

export async function createDownloadDirectory() {
  const directoryPath = `${TemporaryDirectoryPath}/download-${Date.now()}`;
  await mkdir(directoryPath);
  return directoryPath;
}

/** Deletes a file or directory, and never rejects. */
export async function deleteTemporaryPath(path) {
  try {
    await unlink(path);
  } catch {
    // Either the system already purged the path, or deleteStaleTemporaryFiles retries at the next launch.
  }
}

/** Deletes the unencrypted copies that a terminated process left. Call it at launch, before any is in use. */
export async function deleteStaleTemporaryFiles() {
  const entries = await readDir(TemporaryDirectoryPath);
  const staleEntries = entries.filter(({ name }) => TEMPORARY_ENTRY_PATTERNS.some((pattern) => pattern.test(name)));
  await Promise.all(staleEntries.map(({ path }) => deleteTemporaryPath(path)));
}
