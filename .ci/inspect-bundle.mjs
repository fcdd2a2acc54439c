// Usage: node .ci/inspect-bundle.mjs BUNDLE_PATH, with BUNDLE_PATH.map and BUNDLE_PATH.hbc beside it.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 6_000_000;
const APP_SOURCE_PATTERN = /^(index\.js|app\.json|package\.json|src\/|node_modules\/|__prelude__|require-)/;
// The PDF viewer embeds these as strings, which the size limit does not count.
const PDF_JS_PATHS = ['pdf.min.mjs', 'pdf.worker.min.mjs'].map(
  (name) => `node_modules/pdfjs-dist/legacy/build/${name}`,
);

const bundlePath = process.argv[2];
const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

const sourcePaths = readJson(`${bundlePath}.map`).sources.map((source) => path.relative('.', source));
const foreignPaths = sourcePaths.filter((sourcePath) => !APP_SOURCE_PATTERN.test(sourcePath));
assert.deepEqual(foreignPaths, [], `${bundlePath} contains modules from outside src/`);

const bundle = readFileSync(bundlePath, 'utf8');
const { password, practitioners } = readJson('server/dev/logins.json');
const bundledLogins = [password, ...practitioners.map(({ email }) => email)].filter((value) => bundle.includes(value));
assert.deepEqual(bundledLogins, [], `${bundlePath} contains a test login`);

const totalBytes = statSync(`${bundlePath}.hbc`).size;
const appBytes = PDF_JS_PATHS.reduce((byteCount, filePath) => byteCount - statSync(filePath).size, totalBytes);
console.log(`${path.basename(bundlePath)}: ${totalBytes} bytes of Hermes bytecode, ${appBytes} without pdf.js`);
assert.ok(appBytes <= MAX_BYTECODE_BYTES, `Expected at most ${MAX_BYTECODE_BYTES} bytes of bytecode, got ${appBytes}`);
