/** Assign `isAccepted = false` to dismiss the share sheet, or `downloadError` to fail downloads. */
export function createFakeShare() {
  const share = {
    isAccepted: true,
    downloadError: null,
    sharedTexts: [],
    sharedDownloads: [],
    async shareText(text) {
      share.sharedTexts.push(text);
      return share.isAccepted;
    },
    async shareDownload({ url, headers, fileName, mimeType }) {
      if (share.downloadError) {
        throw share.downloadError;
      }
      share.sharedDownloads.push({ url, headers, fileName, mimeType });
      return share.isAccepted;
    },
  };
  return share;
}
