/** Every picker resolves to the next queued file, or to `null` (cancelled) when the queue is empty. */
export function createFakeFilePicker() {
  const queuedFiles = [];
  const pickFile = async () => queuedFiles.shift() ?? null;

  return {
    takePhoto: pickFile,
    pickPhoto: pickFile,
    pickDocument: pickFile,
    enqueueFile({ name }) {
      queuedFiles.push({ name, sizeBytes: 1024, formDataValue: new File(['content'], name), release: async () => {} });
    },
  };
}
