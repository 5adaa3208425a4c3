// Files that staff send as a request's body, read where they can stall nobody.
import { refusal } from '../refusal.js';
import { OverLimit, runWithinLimits } from '../workers.js';

const MAX_READING_SECONDS = 60;

/** Takes any body as bytes within `app`: phones and browsers label files in many ways. */
export function acceptFiles(app) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes),
  );
}

/**
 * What the job `reader.module` makes of `{ bytes, ...options }`. A small file can unpack to
 * gigabytes, so reading may take no more than `reader.megabytes`.
 */
export async function readUpload({ module, megabytes }, { body, headers }, options) {
  if (/^multipart\//i.test(headers['content-type'])) {
    throw refusal('invalid_input', 'Send the file itself as the body, not as a form.');
  }
  const input = { bytes: body ?? Buffer.alloc(0), ...options };
  try {
    return await runWithinLimits(module, input, { seconds: MAX_READING_SECONDS, megabytes });
  } catch (error) {
    if (!(error instanceof OverLimit)) throw error;
    throw refusal(
      'too_large',
      'This file takes too long or too much memory to read. Send it in parts.',
    );
  }
}
