import { readFileSync } from 'node:fs';

/** India's pincodes as `[{ code, state, otherStates, district }]`. */
export function standardPincodes() {
  const rows = JSON.parse(readFileSync(new URL('./pincodes.json', import.meta.url), 'utf8'));
  return rows.flatMap(([state, district, otherStates, codes]) =>
    codes.split(' ').map((code) => ({ code, state, otherStates, district })),
  );
}
