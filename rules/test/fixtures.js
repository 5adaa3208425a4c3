import { DAY, iso } from '../time.js';

export const NOW = Date.parse('2027-01-06T06:00:00Z');

export const makeProduct = (fields) => ({
  id: 'pen',
  brandId: 'brand',
  sku: 'GP-10',
  name: 'Gel Pen',
  hsn: '960810',
  unit: 'PCS',
  gstRatePct: 18,
  mrpPaise: 2000,
  unitPricePaise: 1000,
  packSize: 10,
  minOrderQty: 20,
  stock: 10_00_000,
  slabs: [],
  eco: false,
  active: true,
  ...fields,
});

export const makeSection = (fields) => ({
  id: 'section',
  kind: 'one_rupee',
  startsAt: iso(NOW - DAY),
  endsAt: iso(NOW + DAY),
  offerPricePaise: { pen: 100 },
  maxQtyPerOrder: 1,
  ...fields,
});
