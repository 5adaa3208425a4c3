import { createHash } from 'node:crypto';
import { LRUCache } from 'lru-cache';

export const keyOf = (input) => createHash('sha256').update(JSON.stringify(input)).digest('base64');

/**
 * Remembers slow results by all that they were made from, so none can go stale, whichever process
 * made the edit. Callers that ask at the same time share one piece of work.
 */
export function rememberByInput(limits) {
  const results = new LRUCache({
    ...limits,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: make }) => make(),
  });
  return {
    get: (input, make) => results.fetch(keyOf(input), { context: make }),
    peek: (key) => results.peek(key),
  };
}
