// Usage: node .ci/inspect-bundle.mjs BUNDLE_PATH, with the source map at BUNDLE_PATH.map.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const HERMESC_PATH = 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc';
const MAX_BYTECODE_BYTES = 6_000_000;
const APP_SOURCE_PATTERN = /^(index\.js|app\.json|package\.json|src\/|node_modules\/|__prelude__|require-)/;
const PDF_JS_DIRECTORY = 'node_modules/pdfjs-dist/legacy/build';

const readText = (filePath) => readFileSync(filePath, 'utf8');

/** Compiles with the flags of a release build. */
function measureBytecode(sourcePath) {
  const outputPath = `${sourcePath}.hbc`;
  execFileSync(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-output-source-map', '-out', outputPath, sourcePath]);
  return statSync(outputPath).size;
}

/** The PDF viewer embeds pdf.js as two strings, which the size limit does not count. */
function measurePdfJsBytecode(directory) {
  const sources = ['pdf.min.mjs', 'pdf.worker.min.mjs'].map((name) => readText(path.join(PDF_JS_DIRECTORY, name)));
  const sourcePath = path.join(directory, 'pdf-js.js');
  writeFileSync(sourcePath, `globalThis.sources = ${JSON.stringify(sources)};`);
  return measureBytecode(sourcePath);
}

const bundlePath = process.argv[2];

const sources = JSON.parse(readText(`${bundlePath}.map`)).sections.flatMap((section) => section.map.sources);
const foreignSources = sources.filter((source) => !APP_SOURCE_PATTERN.test(path.relative('.', source)));
assert.deepEqual(foreignSources, [], `${bundlePath} contains modules from outside src/`);

const bundle = readText(bundlePath);
const { password, practitioners } = JSON.parse(readText('server/dev/logins.json'));
const bundledLogins = [password, ...practitioners.map(({ email }) => email)].filter((value) => bundle.includes(value));
assert.deepEqual(bundledLogins, [], `${bundlePath} contains a test login`);

const totalBytes = measureBytecode(bundlePath);
const appBytes = totalBytes - measurePdfJsBytecode(path.dirname(bundlePath));
console.log(`${path.basename(bundlePath)}: ${totalBytes} bytes of Hermes bytecode, ${appBytes} without pdf.js`);
assert.ok(appBytes <= MAX_BYTECODE_BYTES, `Expected at most ${MAX_BYTECODE_BYTES} bytes of bytecode, got ${appBytes}`);
