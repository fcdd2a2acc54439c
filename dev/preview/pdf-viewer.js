import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.mjs?url';
import { useEffect, useEffectEvent, useRef } from 'react';

const RENDER_SCALE = 2;

async function renderPages(base64) {
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  GlobalWorkerOptions.workerSrc = workerUrl;
  const pdf = await getDocument({ data: atob(base64) }).promise;
  const canvases = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
      role: 'img',
      ariaLabel: `Page ${pageNumber}`,
    });
    await page.render({ canvas, viewport }).promise;
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
}

/** @param {import('@/services/interfaces').PdfViewerProps} props */
export function PdfViewer({ base64, onError }) {
  const containerRef = useRef(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    renderPages(base64).then(
      (canvases) => containerRef.current?.replaceChildren(...canvases),
      () => reportError(),
    );
  }, [base64]);

  return <div ref={containerRef} className="pdf-viewer" tabIndex={0} />;
}
