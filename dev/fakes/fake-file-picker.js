/** Every picker resolves to the next queued result, or to `null` (cancelled) when the queue is empty. */
export function createFakeFilePicker() {
  const results = [];
  const releasedFileNames = [];

  async function pickFile() {
    const result = results.shift() ?? null;
    if (result instanceof Error) {
      throw result;
    }
    return result;
  }

  return {
    takePhoto: pickFile,
    pickPhoto: pickFile,
    pickDocument: pickFile,
    releasedFileNames,
    enqueueFile({ name, sizeBytes = 1024 }) {
      results.push({
        name,
        sizeBytes,
        formDataValue: new File(['content'], name),
        release: async () => {
          releasedFileNames.push(name);
        },
      });
    },
    /** @param {'permission_denied' | 'picker_failed'} code */
    enqueueError(code) {
      results.push(Object.assign(new Error(`picker rejected with code "${code}"`), { code }));
    },
  };
}
