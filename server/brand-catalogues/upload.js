import { newId } from '../db/rows.js';
import { saveFile } from '../files/files.js';
import { refusal } from '../refusal.js';
import { runInWorker } from '../workers.js';
import { addCatalogues, savePageTexts } from './records.js';

const READING = new URL('read-upload.js', import.meta.url);
const MAX_READING_MS = 60_000;
const MAX_READING_BYTES = 1024 ** 3;
const CHECK_EVERY_MS = 100;

/** A small file can unpack to gigabytes, which a worker's heap limit does not count. */
async function readWithinLimits(bytes) {
  const stop = new AbortController();
  const deadline = performance.now() + MAX_READING_MS;
  const ceiling = process.memoryUsage.rss() + MAX_READING_BYTES;
  const watch = setInterval(() => {
    if (performance.now() > deadline || process.memoryUsage.rss() > ceiling) stop.abort();
  }, CHECK_EVERY_MS);
  try {
    return await runInWorker(READING, bytes, { signal: stop.signal });
  } catch (error) {
    if (!stop.signal.aborted && error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    throw refusal(
      'too_large',
      'This PDF is too heavy to read. Upload it in parts, or give a link.',
    );
  } finally {
    clearInterval(watch);
  }
}

// One file is read at a time, which leaves a worker free for invoices.
let reading = Promise.resolve();

function readInTurn(bytes) {
  const texts = reading.then(() => readWithinLimits(bytes));
  reading = texts.then(
    () => {},
    () => {},
  );
  return texts;
}

/** Reads a PDF, then stores it with its text, all or nothing. Gives the catalogue's id. */
export async function uploadCatalogue(shop, fields, bytes) {
  if (!bytes?.length) throw refusal('invalid_input', 'This file is empty. Choose a PDF.');
  const texts = await readInTurn(bytes);
  const id = newId();
  await shop.store.write(async (tx) => {
    const file = {
      source: texts.some(Boolean) ? 'file' : 'scan',
      fileId: await saveFile(tx, bytes),
      pageCount: texts.length,
      sizeBytes: bytes.length,
    };
    await addCatalogues(tx, [{ id, ...fields, ...file }], shop.now());
    await savePageTexts(tx, id, texts);
  });
  return id;
}
