import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { priceCart } from '../cart.js';
import { makeProduct, makeSection, NOW } from './fixtures.js';

const cases = JSON.parse(readFileSync(new URL('gst-cases.json', import.meta.url), 'utf8'));

const pick = (object, like) =>
  Object.fromEntries(Object.keys(like).map((key) => [key, object[key]]));

for (const { name, sameState, items, expected } of cases) {
  test(`worked cart: ${name}`, () => {
    const products = items.map((item, index) => makeProduct({ ...item, id: String(index) }));
    const sections = products.flatMap(({ id, offers = [] }) =>
      offers.map(({ kind, pricePaise, maxPacks }) =>
        makeSection({
          id: `${id}-${kind}`,
          kind,
          offerPricePaise: { [id]: pricePaise },
          maxQtyPerOrder: maxPacks,
        }),
      ),
    );
    const cart = priceCart(
      products.map(({ id, qty }) => ({ productId: id, qty })),
      { productOf: (id) => products[id], sections, now: NOW, sameState },
    );
    const { lines, meetsMinimum, ...totals } = expected;
    assert.deepEqual(
      cart.lines.map((line) => pick(line, lines[0])),
      lines,
    );
    assert.deepEqual(pick(cart, totals), totals);
    assert.deepEqual(
      cart.violations.map(({ code }) => code),
      meetsMinimum ? [] : ['minimum_order'],
    );
  });
}
