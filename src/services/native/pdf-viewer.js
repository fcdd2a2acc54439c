import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { buildPdfViewerHtml } from './pdf-viewer-html';

/** @param {import('../interfaces').PdfViewerProps} props */
export function PdfViewer({ base64, onError }) {
  const webViewRef = useRef(null);
  const [source] = useState(() => ({ html: buildPdfViewerHtml() }));
  const handleError = () => onError();

  function handleMessage({ nativeEvent }) {
    if (nativeEvent.data === 'ready') {
      // The document is not part of the HTML, which Android loads as a size-limited data URL.
      webViewRef.current.injectJavaScript(`renderPdf(${JSON.stringify(base64)}); true;`);
    } else {
      onError();
    }
  }

  return (
    <WebView
      ref={webViewRef}
      incognito
      // The library opens URLs outside this list in the browser; onShouldStartLoadWithRequest blocks them instead.
      originWhitelist={['*']}
      source={source}
      style={styles.webView}
      onContentProcessDidTerminate={handleError}
      onError={handleError}
      onMessage={handleMessage}
      onRenderProcessGone={handleError}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
