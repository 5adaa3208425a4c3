import { categoryFamily, filterProducts, sortProducts } from '#rules/browse.js';
import { skuKey } from '#rules/products.js';
import { pageOfArray } from '../http/schemas.js';

/** The listed products that a query draws on, in its order. A search keeps its ranking unless sorted. */
async function candidates(shop, { q, sectionId, brandId, categoryId, sort }) {
  const { catalogue } = shop;
  // Search gives listed products only.
  const scope = q ? [] : [catalogue.isListed];
  if (brandId) scope.push((product) => product.brandId === brandId);
  if (categoryId) {
    const family = categoryFamily([...catalogue.categories.values()], categoryId);
    scope.push((product) => family.has(product.categoryId));
  }
  const section = catalogue.sections.get(sectionId);
  if (sectionId) scope.push((product) => section?.offerPricePaise[product.id] !== undefined);
  const narrow = (products) =>
    sortProducts(
      scope.reduce((kept, test) => kept.filter(test), products),
      sort,
    );

  if (q) return narrow(await shop.search.find(q));
  if (sectionId) return narrow(section?.productIds.map((id) => catalogue.products.get(id)) ?? []);
  if (brandId && !catalogue.brands.has(brandId)) return [];
  if (categoryId && !catalogue.categories.has(categoryId)) return [];
  return catalogue.view(`list ${brandId ?? ''} ${categoryId ?? ''} ${sort}`, () =>
    narrow(brandId ? catalogue.ofBrand(brandId) : catalogue.all()),
  );
}

export async function listProducts(shop, query) {
  // Among search results the brand is a filter, so that the other brands keep their counts.
  const products = await candidates(shop, query.q ? { ...query, brandId: undefined } : query);
  const { items, counts } = filterProducts(products, query);
  return { ...pageOfArray(items, query), counts };
}

/** For staff: archived products too, matched by every word in the name, SKU or brand. */
export function listProductsForStaff({ catalogue }, query) {
  const words = skuKey(query.q ?? '').split(/\s+/);
  const matches = (product) => {
    const text =
      `${product.sku} ${product.name} ${catalogue.brands.get(product.brandId).name}`.toUpperCase();
    return words.every((word) => text.includes(word));
  };
  const products = (query.brandId ? catalogue.ofBrand(query.brandId) : catalogue.all()).filter(
    (product) =>
      (query.active ?? product.active) === product.active && (!query.q || matches(product)),
  );
  return pageOfArray(products, query);
}

const byName = (a, b) => a.name.localeCompare(b.name, 'en');

export const brandWithCount = (catalogue, brand) => ({
  ...brand,
  productCount: catalogue.ofBrand(brand.id).filter((product) => product.active).length,
});

/** From A to Z, archived ones included. */
export const allBrands = (catalogue) =>
  catalogue.view('brands', () =>
    [...catalogue.brands.values()].sort(byName).map((brand) => brandWithCount(catalogue, brand)),
  );

export const allCategories = (catalogue) =>
  [...catalogue.categories.values()].sort((a, b) => a.sort - b.sort || byName(a, b));
