// What a worker thread runs. Any error but a refusal ends the thread, and reaches the caller that way.
import { parentPort } from 'node:worker_threads';
import { Refusal } from './refusal.js';

parentPort.on('message', async ({ module, input }) => {
  try {
    parentPort.postMessage({ result: await (await import(module)).default(input) });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    parentPort.postMessage({ refused: error.error });
  }
});
