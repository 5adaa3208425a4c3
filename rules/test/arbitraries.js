import fc from 'fast-check';
import { GST_RATES } from '../gst.js';
import { OFFER_KINDS } from '../offers.js';
import { makeProduct, makeSection } from './fixtures.js';

export const holds = (...args) => fc.assert(fc.property(...args), { seed: 2027, numRuns: 300 });

export const between = (min, max) => fc.integer({ min, max });

export const anyProduct = fc
  .record({
    hsn: fc.constantFrom('482020', '731029', '960810', '960820'),
    gstRatePct: fc.constantFrom(...GST_RATES),
    unitPricePaise: fc.oneof(between(50, 2000), between(50, 5000_00)),
    packSize: fc.constantFrom(1, 5, 10, 12),
    minOrderQty: between(1, 60),
    stock: between(0, 400),
    slabStarts: fc.uniqueArray(between(2, 300), { maxLength: 3 }),
  })
  .map(({ slabStarts, ...fields }) =>
    makeProduct({
      ...fields,
      slabs: slabStarts
        .toSorted((a, b) => a - b)
        .map((minQty, index) => ({
          minQty,
          unitPricePaise: Math.floor(fields.unitPricePaise * (0.9 - index / 10)),
        })),
    }),
  );

/** Up to three live sections on the product 'pen'. */
export const anySections = fc
  .array(fc.tuple(fc.constantFrom(...OFFER_KINDS), between(40, 2000), fc.option(between(1, 3))), {
    maxLength: 3,
  })
  .map((offers) =>
    offers.map(([kind, pricePaise, cap], index) =>
      makeSection({
        id: `s${index}`,
        kind,
        offerPricePaise: { pen: kind === 'one_rupee' ? 100 : pricePaise },
        maxQtyPerOrder: cap,
      }),
    ),
  );
