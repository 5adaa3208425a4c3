// What ranking and filters ask of every match, by slot. In a large shop, fetching each matching
// product from memory would be most of a search.
import { isOutOfStock } from '#rules/products.js';

/** Readers as `filterProducts` takes them, for the slots of `products` as they are now. */
export function traitsOf(products) {
  const brandIds = [...new Set(products.map((product) => product?.brandId))];
  const brandNumbers = new Map(brandIds.map((id, number) => [id, number]));
  const column = (Type, valueOf) =>
    Type.from(products, (product) => (product ? valueOf(product) : 0));
  const brands = column(Int32Array, ({ brandId }) => brandNumbers.get(brandId));
  const prices = column(Float64Array, ({ unitPricePaise }) => unitPricePaise);
  const eco = column(Uint8Array, (product) => product.eco);
  const inStock = column(Uint8Array, (product) => !isOutOfStock(product));
  return {
    brandOf: (slot) => brandIds[brands[slot]],
    priceOf: (slot) => prices[slot],
    isEco: (slot) => eco[slot] === 1,
    isInStock: (slot) => inStock[slot] === 1,
  };
}
