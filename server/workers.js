import { Refusal } from './refusal.js';

let pool;

async function openPool() {
  const { Piscina } = await import('piscina');
  return new Piscina({
    filename: new URL('worker-entry.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 30_000,
    resourceLimits: { maxOldGenerationSizeMb: 768 },
  });
}

/**
 * Calls the default export of the module at the URL `module` in a worker thread, so that drawing and
 * reading files stalls nobody. A `Refusal` thrown there is thrown here. `signal` ends the thread.
 */
export async function runInWorker(module, input, { signal } = {}) {
  pool ??= openPool();
  const { result, refused } = await (await pool).run({ module: String(module), input }, { signal });
  if (refused) throw new Refusal(refused);
  return result;
}
