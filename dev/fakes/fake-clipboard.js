export function createFakeClipboard() {
  const clipboard = {
    text: '',
    setText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}
