function pickFile(acceptedTypes) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: acceptedTypes });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({ name: file.name, sizeBytes: file.size, formDataValue: file, release: async () => {} });
    });
    input.click();
  });
}

/** @type {import('@/services/interfaces').FilePicker} */
export const browserFilePicker = {
  takePhoto: () => pickFile('image/*'),
  pickPhoto: () => pickFile('image/*'),
  pickDocument: () => pickFile('application/pdf'),
};
