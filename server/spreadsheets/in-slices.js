import { setImmediate as nextTurn } from 'node:timers/promises';

const SLICE = 200;

/** Calls `work(slice)` on a few items at a time, and lets the server answer other calls in between. */
export async function inSlices(items, work) {
  for (let start = 0; start < items.length; start += SLICE) {
    await nextTurn();
    await work(items.slice(start, start + SLICE));
  }
}
