import { toWords } from './words.js';

export function createSearch(catalogue) {
  return {
    async find(q) {
      const words = toWords(q);
      return [...catalogue.products.values()].filter((product) => {
        const own = toWords(`${product.sku} ${product.name}`);
        return catalogue.isListed(product) && words.every((word) => own.includes(word));
      });
    },
  };
}
