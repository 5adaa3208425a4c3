import { after } from 'node:test';
import { startShop } from './shop.js';

/** One shop for all the tests of a file. */
export async function shopForFile(options) {
  const started = await startShop(options);
  after(started.close);
  return started;
}

export const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
