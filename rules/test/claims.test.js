import assert from 'node:assert/strict';
import { test } from 'node:test';
import { claimOf } from '../claims.js';
import { offersFor } from '../offers.js';
import { quantityViolation } from '../quantities.js';
import { makeProduct, makeSection } from './fixtures.js';

const SECOND_SECTION = makeSection({ id: 'second' });
const HALF_RUPEE = makeSection({ id: 'daily', kind: 'daily', offerPricePaise: { pen: 50 } });

const CASES = [
  ['an unclaimed pack', {}, { state: 'open', limit: 1, allQty: 10 }],
  ['a claimed pack', { qty: 10 }, { state: 'in_cart', packs: 1, mixed: false, allQty: 10 }],
  ['a larger quantity', { qty: 50 }, { state: 'in_cart', packs: 1, mixed: true, allQty: 50 }],
  ['a higher cap', { qty: 10, terms: { maxQtyPerOrder: 3 } }, { packs: 1, limit: 3, allQty: 30 }],
  ['no cap', { terms: { maxQtyPerOrder: null } }, { state: 'open', allQty: 10 }],
  [
    'a cap above the stock',
    { goods: { stock: 15 }, terms: { maxQtyPerOrder: 3 } },
    { limit: 1, allQty: 10 },
  ],
  ['two live sections', { others: [SECOND_SECTION] }, { limit: 2, allQty: 20 }],
  [
    "the buyer's limit",
    { terms: { maxPacksPerBuyer: 1, packsClaimed: { pen: 1 }, packsLeft: { pen: 0 } } },
    { state: 'claimed', allQty: 0 },
  ],
  ['no packs left', { terms: { packsLeft: { pen: 0 } } }, { state: 'gone', allQty: 0 }],
  ['packs set aside', { terms: { packsLeft: { pen: 30 } } }, { packsLeft: 30 }],
  [
    'more set aside than in stock',
    { goods: { stock: 15 }, terms: { packsLeft: { pen: 30 } } },
    { packsLeft: 1 },
  ],
  ['no whole pack in stock', { goods: { stock: 9 } }, { state: 'gone' }],
  ['a usual price of ₹1', { goods: { unitPricePaise: 100 } }, { state: 'cheaper', allQty: 0 }],
  ['a cheaper offer', { others: [HALF_RUPEE] }, { state: 'cheaper', allQty: 0 }],
];

for (const [name, { goods, terms, others = [], qty = 0 }, expected] of CASES) {
  test(`a claim with ${name}`, () => {
    const [product, section] = [makeProduct(goods), makeSection(terms)];
    const offers = offersFor(product.id, [section, ...others]);
    const claim = claimOf(product, qty, offers, section);
    assert.deepEqual(claim, { ...claim, ...expected });
    assert.equal(quantityViolation(product, claim.allQty, offers), null);
  });
}
