// English words and how alike they are in meaning. scripts/make-word-vectors.js writes the files.
import { readFile } from 'node:fs/promises';

export const WORDS_FILE = new URL('./data/words.txt', import.meta.url);
export const VECTORS_FILE = new URL('./data/vectors.bin', import.meta.url);

// A row is a unit vector times SCALE in signed bytes, then the word's reach in hundredths.
export const DIMENSIONS = 100;
export const ROW_BYTES = DIMENSIONS + 1;
export const SCALE = 256;

// Rows run from the commonest word to the rarest.
export const EVERYDAY_WORDS = 10_000;
const COMMON_WORDS = 30_000;

/** The cosine between two rows. */
export function similarity(table, row, otherRow) {
  const start = row * ROW_BYTES;
  const otherStart = otherRow * ROW_BYTES;
  let sum = 0;
  for (let at = 0; at < DIMENSIONS; at++) sum += table[start + at] * table[otherStart + at];
  return sum / (SCALE * SCALE);
}

export async function loadWordVectors() {
  const [text, bytes] = await Promise.all([readFile(WORDS_FILE, 'latin1'), readFile(VECTORS_FILE)]);
  const table = new Int8Array(bytes.buffer, bytes.byteOffset, bytes.length);
  const rows = new Map();
  for (const word of text.split('\n')) rows.set(word, rows.size);
  return {
    /** Undefined for an unknown word. Words arrive singular, and some are known only as plurals. */
    rowOf: (word) => rows.get(word) ?? rows.get(`${word}s`),
    isCommon: (word) => rows.get(word) < COMMON_WORDS || rows.get(`${word}s`) < COMMON_WORDS,
    isEveryday: (word) => rows.get(word) < EVERYDAY_WORDS,
    similarity: (row, otherRow) => similarity(table, row, otherRow),
    /** How similar the word is to the edge of its own neighbourhood in everyday English. */
    reach: (row) => table[row * ROW_BYTES + DIMENSIONS] / 100,
  };
}
