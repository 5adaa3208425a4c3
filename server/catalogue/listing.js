import { LRUCache } from 'lru-cache';
import { categoryFamily, filterProducts, sortProducts } from '#rules/browse.js';
import { skuKey } from '#rules/products.js';
import { pageOfArray } from '../http/schemas.js';

/** Those of `products` in the query's category and section, in its order. */
function narrowed({ categories, sections }, products, { categoryId, sectionId, sort }) {
  let kept = products;
  if (categoryId) {
    const family = categoryFamily([...categories.values()], categoryId);
    kept = kept.filter((product) => family.has(product.categoryId));
  }
  if (sectionId) {
    const prices = sections.get(sectionId)?.offerPricePaise ?? {};
    kept = kept.filter((product) => Object.hasOwn(prices, product.id));
  }
  return sortProducts(kept, sort);
}

const pageOf = ({ items, counts }, query) => ({ ...pageOfArray(items, query), counts });

/** Here the brand is a filter, so that the other brands keep their counts. */
const searched = ({ catalogue, search }, query) =>
  search.find(query.q, ({ slots, productAt, traits }) => {
    if (query.categoryId || query.sectionId || query.sort)
      return pageOf(filterProducts(narrowed(catalogue, slots.map(productAt), query), query), query);
    const list = pageOf(filterProducts(slots, query, traits), query);
    return { ...list, items: list.items.map(productAt) };
  });

function browsed(catalogue, products, query) {
  const shown = products.filter(
    (product) =>
      catalogue.isListed(product) && (!query.brandId || product.brandId === query.brandId),
  );
  return filterProducts(narrowed(catalogue, shown, query), query);
}

function ofSection(catalogue, query) {
  const productIds = catalogue.sections.get(query.sectionId)?.productIds ?? [];
  return browsed(
    catalogue,
    productIds.map((id) => catalogue.products.get(id)),
    query,
  );
}

/** Most buyers ask for the same few lists, a page at a time, so recent ones are kept whole. */
function ofShelf(catalogue, { cursor, limit, ...query }) {
  const lists = catalogue.stockView(
    'lists',
    () =>
      new LRUCache({
        max: 1000,
        maxSize: 500_000,
        sizeCalculation: ({ items }) => items.length + 1,
        memoMethod: (_key, _stale, { context: asked }) =>
          browsed(
            catalogue,
            asked.brandId ? catalogue.ofBrand(asked.brandId) : catalogue.all(),
            asked,
          ),
      }),
  );
  return lists.memo(JSON.stringify(query), { context: query });
}

export const listProducts = (shop, query) =>
  query.q
    ? searched(shop, query)
    : pageOf((query.sectionId ? ofSection : ofShelf)(shop.catalogue, query), query);

const byName = (a, b) => a.name.localeCompare(b.name, 'en');

/** For staff: from A to Z, archived products too, matched by every word in the name, SKU or brand. */
export function listProductsForStaff({ catalogue }, query) {
  const words = skuKey(query.q ?? '').split(/\s+/);
  const matches = (product) => {
    const text =
      `${product.sku} ${product.name} ${catalogue.brands.get(product.brandId).name}`.toUpperCase();
    return words.every((word) => text.includes(word));
  };
  const products = catalogue
    .view('by name', () => catalogue.all().toSorted(byName))
    .filter(
      (product) =>
        (!query.brandId || product.brandId === query.brandId) &&
        (query.active ?? product.active) === product.active &&
        (!query.q || matches(product)),
    );
  return pageOfArray(products, query);
}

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
