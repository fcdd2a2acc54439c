<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:"
    />
    <style>
      body {
        margin: 8px;
      }
      .page {
        margin-bottom: 8px;
        background: white;
        outline: 1px solid rgb(0 0 0 / 12%);
      }
      canvas {
        display: block;
        width: 100%;
      }
    </style>
  </head>
  <body>
    <script>
      function postToApp(message) {
        window.ReactNativeWebView.postMessage(message);
      }

      window.addEventListener('error', () => postToApp('error'));
      window.addEventListener('unhandledrejection', () => postToApp('error'));
    </script>

    <!-- PDF_JS_SCRIPTS -->

    <script type="module">
      // About 220 dpi on a letter page, so that text stays sharp when zoomed.
      const CANVAS_PIXEL_COUNT = 4_500_000;

      function decodeBase64(base64) {
        const binaryString = atob(base64);
        const bytes = new Uint8Array(binaryString.length);
        for (let index = 0; index < bytes.length; index += 1) {
          bytes[index] = binaryString.charCodeAt(index);
        }
        return bytes;
      }

      function showPage(page, pageElement) {
        const { width, height } = page.getViewport({ scale: 1 });
        const viewport = page.getViewport({ scale: Math.sqrt(CANVAS_PIXEL_COUNT / (width * height)) });
        const canvas = Object.assign(document.createElement('canvas'), {
          width: viewport.width,
          height: viewport.height,
        });
        pageElement.append(canvas);

        const renderTask = page.render({ canvas, viewport });
        renderTask.promise.catch((error) => {
          if (!(error instanceof pdfjsLib.RenderingCancelledException)) {
            throw error;
          }
        });

        return function hidePage() {
          renderTask.cancel();
          page.cleanup();
          // WebKit frees a canvas's memory promptly only when its size is zero.
          Object.assign(canvas, { width: 0, height: 0 }).remove();
        };
      }

      /** Reserves the page's space, and holds a canvas for it only while it is near the screen. */
      function appendPage(page) {
        const { width, height } = page.getViewport({ scale: 1 });
        const pageElement = document.createElement('div');
        pageElement.className = 'page';
        pageElement.style.aspectRatio = `${width} / ${height}`;
        document.body.append(pageElement);

        let hidePage = null;
        const observer = new IntersectionObserver(
          (entries) => {
            hidePage?.();
            hidePage = entries.at(-1).isIntersecting ? showPage(page, pageElement) : null;
          },
          { rootMargin: '50% 0px' },
        );
        observer.observe(pageElement);
      }

      window.renderPdf = async (base64) => {
        const options = { data: decodeBase64(base64), isEvalSupported: false, useWasm: false };
        const pdf = await pdfjsLib.getDocument(options).promise;
        for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
          appendPage(await pdf.getPage(pageNumber));
        }
      };

      postToApp('ready');
    </script>
  </body>
</html>
