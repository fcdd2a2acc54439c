/** Only the signature of a PDF, padded to `sizeBytes`, in the form that `phone.pickFile` takes. */
export function createPdf(name, sizeBytes = 1024) {
  return { name, mimeType: 'application/pdf', buffer: Buffer.concat([Buffer.from('%PDF-1.4\n')], sizeBytes) };
}
