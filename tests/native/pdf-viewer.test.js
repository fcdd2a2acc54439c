import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { PdfViewer } from '@/services/native/pdf-viewer';
import { buildPdfViewerHtml } from '@/services/native/pdf-viewer-html';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

async function renderViewer() {
  const onError = jest.fn();
  const injectJavaScript = jest.fn();
  await render(<PdfViewer base64="JVBERi0=" onError={onError} />);
  const [webViewProps] = WebView.mock.lastCall;
  webViewProps.ref.current = { injectJavaScript };
  return { injectJavaScript, onError, webViewProps };
}

test('the document is passed to the page once it is ready', async () => {
  const { injectJavaScript, webViewProps } = await renderViewer();

  webViewProps.onMessage({ nativeEvent: { data: 'ready' } });

  expect(injectJavaScript).toHaveBeenCalledWith('renderPdf("JVBERi0="); true;');
});

test('an error in the page is reported', async () => {
  const { onError, webViewProps } = await renderViewer();

  webViewProps.onMessage({ nativeEvent: { data: 'error' } });

  expect(onError).toHaveBeenCalledTimes(1);
});

test('navigation away from the page is blocked', async () => {
  const { webViewProps } = await renderViewer();

  expect(webViewProps.onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
});

test('the inlined pdf.js sources contain no markup that would end their script elements', () => {
  expect(buildPdfViewerHtml().match(/<\/script|<!--/gi)).toEqual(['</script', '</script', '</script', '</script']);
});
