// Filtering, counting and sorting of product lists, for the API and for the app's cached catalogue.
import { marginPct, stockLevel } from './products.js';

export const SORTS = ['price', '-price', 'margin', '-margin'];

/** Both ends are included. */
export const PRICE_BANDS = [
  { label: 'Under ₹10', minPricePaise: 0, maxPricePaise: 9_99 },
  { label: '₹10 to ₹50', minPricePaise: 10_00, maxPricePaise: 49_99 },
  { label: '₹50 to ₹200', minPricePaise: 50_00, maxPricePaise: 199_99 },
  { label: '₹200 and above', minPricePaise: 200_00 },
];

const ownPrice = (product) => product.unitPricePaise;

const inBand = (price, { minPricePaise = 0, maxPricePaise = Infinity }) =>
  price >= minPricePaise && price <= maxPricePaise;

/** A category's id with those of all categories under it. */
export function categoryFamily(categories, categoryId) {
  const ids = new Set([categoryId]);
  for (const id of ids)
    for (const category of categories) if (category.parentId === id) ids.add(category.id);
  return ids;
}

/** A sorted copy, or the same list when `sort` is not given. Ties keep their order. */
export function sortProducts(products, sort, priceOf = ownPrice) {
  if (!sort) return products;
  const sign = sort.startsWith('-') ? -1 : 1;
  const valueOf = sort.endsWith('price')
    ? priceOf
    : (product) => marginPct(product, priceOf(product));
  return products
    .map((product) => ({ product, value: sign * valueOf(product) }))
    .sort((a, b) => a.value - b.value)
    .map(({ product }) => product);
}

/**
 * The products that pass `filters` (`brandId`, `minPricePaise`, `maxPricePaise`, and true for any
 * flag), with the count that each choice would give alongside the other filters in force. `flags`
 * adds tests by name to `eco` and `inStock`.
 */
export function filterProducts(products, filters, { priceOf = ownPrice, flags = {} } = {}) {
  const tests = Object.entries({
    eco: (product) => product.eco,
    inStock: (product) => stockLevel(product) !== 'out',
    ...flags,
  });
  const required = tests.filter(([name]) => filters[name]).map(([, test]) => test);
  const items = [];
  const brands = new Map();
  const priceBands = PRICE_BANDS.map((band) => ({ ...band, count: 0 }));
  const flagCounts = tests.map(() => 0);
  for (const product of products) {
    if (!required.every((test) => test(product))) continue;
    const price = priceOf(product);
    const priceFits = inBand(price, filters);
    const brandFits = !filters.brandId || product.brandId === filters.brandId;
    if (priceFits) brands.set(product.brandId, (brands.get(product.brandId) ?? 0) + 1);
    if (brandFits) priceBands.find((band) => inBand(price, band)).count++;
    if (!priceFits || !brandFits) continue;
    items.push(product);
    tests.forEach(([, test], index) => test(product) && flagCounts[index]++);
  }
  const counts = { brands: Object.fromEntries(brands), priceBands };
  tests.forEach(([name], index) => (counts[name] = flagCounts[index]));
  return { items, counts };
}
