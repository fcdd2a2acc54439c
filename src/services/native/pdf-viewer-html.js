// babel-plugin-inline-import replaces each of these imports with the file's text.
import pdfJsSource from 'pdfjs-dist/legacy/build/pdf.min.mjs';
import pdfJsWorkerSource from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs';

import pageHtml from './pdf-viewer.html';

/** The two modules define `pdfjsLib` and `pdfjsWorker`; with the latter defined, pdf.js fetches no worker script. */
export function buildPdfViewerHtml() {
  const scripts = [pdfJsSource, pdfJsWorkerSource].map((source) => `<script type="module">${source}</script>`);
  // A replacement string would expand the `$` patterns in the sources.
  return pageHtml.replace('<!-- PDF_JS_SCRIPTS -->', () => scripts.join(''));
}
