// Filtering, counting and sorting of product lists, for the API and for the app's cached catalogue.
import { isOutOfStock, marginPct } from './products.js';

export const SORTS = ['price', '-price', 'margin', '-margin'];

/** Both ends are included. */
const PRICE_BANDS = [
  { label: 'Under ₹10', minPricePaise: 0, maxPricePaise: 9_99 },
  { label: '₹10 to ₹50', minPricePaise: 10_00, maxPricePaise: 49_99 },
  { label: '₹50 to ₹200', minPricePaise: 50_00, maxPricePaise: 199_99 },
  { label: '₹200 and above', minPricePaise: 200_00 },
];

const ownPrice = (product) => product.unitPricePaise;

const OWN_TRAITS = {
  priceOf: ownPrice,
  brandOf: (product) => product.brandId,
  isEco: (product) => product.eco,
  isInStock: (product) => !isOutOfStock(product),
};

function bandOf(price) {
  let index = PRICE_BANDS.length - 1;
  while (price < PRICE_BANDS[index].minPricePaise) index--;
  return index;
}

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
 * adds tests by name to `eco` and `inStock`, and `traits` replace ways of reading a product.
 */
export function filterProducts(products, filters, { flags = {}, ...traits } = {}) {
  const { priceOf, brandOf, isEco, isInStock } = { ...OWN_TRAITS, ...traits };
  const { brandId, minPricePaise = 0, maxPricePaise = Infinity } = filters;
  const flagged = Object.entries({ eco: isEco, inStock: isInStock, ...flags }).reduce(
    (kept, [name, test]) => (filters[name] ? kept.filter(test) : kept),
    products,
  );
  const items = [];
  const brands = new Map();
  const inBand = PRICE_BANDS.map(() => 0);
  let [eco, inStock] = [0, 0];
  for (const product of flagged) {
    const price = priceOf(product);
    const brand = brandOf(product);
    const brandFits = !brandId || brand === brandId;
    if (brandFits) inBand[bandOf(price)]++;
    if (price < minPricePaise || price > maxPricePaise) continue;
    const ofBrand = brands.get(brand);
    if (ofBrand) ofBrand.count++;
    else brands.set(brand, { count: 1 });
    if (!brandFits) continue;
    items.push(product);
    if (isEco(product)) eco++;
    if (isInStock(product)) inStock++;
  }
  const counts = {
    brands: Object.fromEntries([...brands].map(([id, { count }]) => [id, count])),
    priceBands: PRICE_BANDS.map((band, at) => ({ ...band, count: inBand[at] })),
    eco,
    inStock,
  };
  for (const [name, test] of Object.entries(flags)) counts[name] = items.filter(test).length;
  return { items, counts };
}
