// Files that staff send as a request's body, read where they can stall nobody.
import { refusal } from '../refusal.js';
import { runInWorker } from '../workers.js';

const MAX_READING_MS = 60_000;
const MAX_READING_BYTES = 1024 ** 3;
const CHECK_EVERY_MS = 100;

/** Takes any body as bytes within `app`: phones and browsers label files in many ways. */
export function acceptFiles(app) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes),
  );
}

/** A small file can unpack to gigabytes, which a worker's heap limit does not count. */
async function readWithinLimits(reader, input) {
  const stop = new AbortController();
  const deadline = performance.now() + MAX_READING_MS;
  const ceiling = process.memoryUsage.rss() + MAX_READING_BYTES;
  const watch = setInterval(() => {
    if (performance.now() > deadline || process.memoryUsage.rss() > ceiling) stop.abort();
  }, CHECK_EVERY_MS);
  try {
    return await runInWorker(reader, input, { signal: stop.signal });
  } catch (error) {
    if (!stop.signal.aborted && error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    throw refusal(
      'too_large',
      'This file takes too long or too much memory to read. Send it in parts.',
    );
  } finally {
    clearInterval(watch);
  }
}

let turn = Promise.resolve();

/**
 * What the worker module `reader` makes of `{ bytes, ...options }`. Files are read one at a time,
 * which leaves a worker free for invoices.
 */
export async function readUpload(reader, { body, headers }, options) {
  if (/^multipart\//i.test(headers['content-type'])) {
    throw refusal('invalid_input', 'Send the file itself as the body, not as a form.');
  }
  const input = { bytes: body ?? Buffer.alloc(0), ...options };
  const result = turn.then(() => readWithinLimits(reader, input));
  turn = Promise.allSettled([result]).then(() => {});
  return result;
}
