import { fileURLToPath } from 'node:url';
import { createLogger, defineConfig, transformWithOxc } from 'vite';

import { previewPort, serverPort, serverUrl } from './dev/scripts/settings.mjs';

const resolvePath = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));

// Libraries ship their own `.web.js` implementations, JSX in `.js` files, and fonts and images as modules.
const extensions = ['.web.js', '.web.tsx', '.web.ts', '.mjs', '.js', '.tsx', '.ts', '.json'];
const moduleTypes = { '.js': 'jsx' };

const parseJsxPlugin = {
  name: 'parse-js-as-jsx',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /\/node_modules\// } },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic' } }),
  },
};

// Closing or reloading a page resets its proxied sockets, which Vite reports with a stack trace.
const logger = createLogger('warn');
const customLogger = {
  ...logger,
  error(message, options) {
    if (!['ECONNRESET', 'EPIPE'].includes(options?.error?.code)) {
      logger.error(message, options);
    }
  },
};

export default defineConfig(({ mode }) => ({
  root: resolvePath('dev'),
  cacheDir: resolvePath(`node_modules/.vite/${serverPort}`),
  clearScreen: false,
  customLogger,
  plugins: [parseJsxPlugin],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^@\//, replacement: resolvePath('src/') },
    ],
  },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: { resolve: { extensions }, moduleTypes: { ...moduleTypes, '.png': 'dataurl', '.ttf': 'dataurl' } },
  },
  build: {
    chunkSizeWarningLimit: 5000,
    emptyOutDir: true,
    minify: false,
    rolldownOptions: { moduleTypes, logLevel: 'silent' },
  },
  server: {
    host: '127.0.0.1',
    port: previewPort,
    strictPort: true,
    proxy: {
      '/api/': { target: serverUrl, ws: true, rewrite: (path) => path.replace(/^\/api/, '') },
      // The server accepts sockets only from its own origin.
      '/socket.io/': { target: serverUrl, ws: true, rewriteWsOrigin: true },
    },
  },
  preview: { port: previewPort },
}));
