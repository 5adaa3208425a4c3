import pino from 'pino';

const MAX_UNWRITTEN_BYTES = 1024 * 1024;

// A database's errors carry the values of rows, which have no place in a log.
const err = ({ name, code, message, stack }) => ({ name, code, message, stack });

/** One JSON object a line, on standard output. A log that cannot be written never stops the shop. */
export function createLog(level) {
  // Written at once: a buffered log would try for ever, at exit, to flush itself to a full disk.
  const output = pino
    .destination({ sync: true, maxLength: MAX_UNWRITTEN_BYTES })
    .on('error', () => {});
  return pino({ level, serializers: { err }, timestamp: pino.stdTimeFunctions.isoTime }, output);
}
