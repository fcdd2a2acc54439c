import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { concatBytes, managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import { base64, utf8 } from '@scure/base';

// Encryption runs on the JavaScript thread, so a long text is split and the event loop runs between its chunks.
const MAX_CHUNK_BYTES = 96_000;
const CHUNK_SEPARATOR = '.';
const KEY_BYTES = 32;

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

// The associated data stops a chunk from being reordered, dropped or moved to another label.
function createChunkCipher(key, label, chunkIndex, chunkCount) {
  return managedNonce(xchacha20poly1305)(key, utf8.decode(`${label}:${chunkIndex}/${chunkCount}`));
}

export function generateEncryptionKey() {
  return randomBytes(KEY_BYTES);
}

/** Encrypts `text` with XChaCha20-Poly1305 and returns base64 chunks joined by dots. */
export async function encryptText(key, label, text) {
  const bytes = utf8.decode(text);
  const chunkCount = Math.max(1, Math.ceil(bytes.length / MAX_CHUNK_BYTES));
  const chunks = [];
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
    if (chunkIndex > 0) {
      await yieldToEventLoop();
    }
    const plaintext = bytes.slice(chunkIndex * MAX_CHUNK_BYTES, (chunkIndex + 1) * MAX_CHUNK_BYTES);
    chunks.push(base64.encode(createChunkCipher(key, label, chunkIndex, chunkCount).encrypt(plaintext)));
  }
  return chunks.join(CHUNK_SEPARATOR);
}

/** Throws unless `ciphertext` is the unmodified output of `encryptText` for the same `key` and `label`. */
export function decryptText(key, label, ciphertext) {
  const chunks = ciphertext.split(CHUNK_SEPARATOR);
  const plaintexts = chunks.map((chunk, chunkIndex) =>
    createChunkCipher(key, label, chunkIndex, chunks.length).decrypt(base64.decode(chunk)),
  );
  // Unlike noble's `bytesToUtf8`, this coder does not require `TextDecoder`, which Hermes can lack.
  return utf8.encode(concatBytes(...plaintexts));
}
