/** Up to `count` products, taking from each category in turn and never one picture twice. */
export function assorted(products, count, random) {
  const taken = new Map();
  return [...new Map(random.shuffled(products).map((item) => [item.images[0], item])).values()]
    .map((product) => {
      const turn = taken.get(product.categoryId) ?? 0;
      taken.set(product.categoryId, turn + 1);
      return { product, turn };
    })
    .sort((a, b) => a.turn - b.turn)
    .slice(0, count)
    .map(({ product }) => product);
}
