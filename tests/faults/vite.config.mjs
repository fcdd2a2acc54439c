// Bundles headless-app.js with its dependencies into one file that Node can run.
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const resolvePath = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));

export default defineConfig({
  logLevel: 'error',
  resolve: { alias: { '@': resolvePath('../../src') } },
  build: { ssr: resolvePath('headless-app.js') },
  ssr: { noExternal: true },
});
