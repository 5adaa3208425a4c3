// Product search over the catalogue in memory. docs/search.md explains how a query is read.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createCategoryIndex } from './category-index.js';
import { createProductIndex } from './product-index.js';
import { createQueryReader } from './query.js';
import { createRanker } from './ranking.js';
import { TRADE_WORD_SPELLINGS } from './trade-words.js';
import { traitsOf } from './traits.js';
import { createVocabulary } from './vocabulary.js';
import { loadWordVectors } from './word-vectors.js';
import { bareSku } from './words.js';

/** Indexing gives way to other requests this often. */
const SLICE_MS = 5;
const SHORTEST_SKU_PREFIX = 4;

let sharedVectors;

export function createSearch(catalogue) {
  const vocabulary = createVocabulary(TRADE_WORD_SPELLINGS);
  const productIndex = createProductIndex(vocabulary.add);
  const rank = createRanker();
  const waitingIds = new Set(catalogue.products.keys());
  let categoryIndex, read, updating;

  function indexSlice() {
    const until = performance.now() + SLICE_MS;
    for (const id of waitingIds) {
      waitingIds.delete(id);
      const product = catalogue.products.get(id);
      if (!catalogue.isListed(product)) productIndex.remove(id);
      else productIndex.put(product, catalogue.brands.get(product.brandId).name);
      if (performance.now() > until) return;
    }
  }

  async function update() {
    const vectors = await (sharedVectors ??= loadWordVectors());
    while (waitingIds.size) {
      await nextTurn();
      indexSlice();
    }
    productIndex.tidy();
    categoryIndex ??= createCategoryIndex(catalogue.categories, vectors, vocabulary.add);
    read = createQueryReader({ productIndex, categoryIndex, vocabulary, vectors });
    updating = undefined;
  }

  catalogue.onEdit(({ products = [], brands = [], categories = [] }) => {
    for (const { id } of products) waitingIds.add(id);
    if (categories.length) categoryIndex = undefined;
    // Renaming or archiving a brand or a category reaches products that were not edited.
    const brandIds = new Set(brands.map(({ id }) => id));
    if (brands.length || categories.length)
      for (const { id, brandId } of catalogue.products.values())
        if (categories.length || brandIds.has(brandId)) waitingIds.add(id);
    updating ??= update();
  });
  updating = update();

  const productAt = (slot) => productIndex.products[slot];

  /** A SKU in any case and punctuation, the one written as typed first. */
  function withSku(query) {
    const isAsTyped = (slot) => productAt(slot).sku.toLowerCase() === query.trim().toLowerCase();
    const slots = productIndex.bySku.get(bareSku(query)) ?? [];
    return slots.filter(productAt).sort((a, b) => isAsTyped(b) - isAsTyped(a));
  }

  function withSkuStarting(query) {
    const prefix = bareSku(query);
    if (prefix.length < SHORTEST_SKU_PREFIX || !/^\S*[\d-]\S*$/.test(query.trim())) return [];
    const slots = [];
    productIndex.bySku.forEach((own, key) => key.startsWith(prefix) && slots.push(...own));
    return slots.filter(productAt);
  }

  function slotsFor(query, { isInStock }) {
    const exact = withSku(query);
    const allowPartial = exact.length === 0;
    const ranked = rank(read(query), productIndex, categoryIndex, { allowPartial, isInStock });
    if (exact.length) return [...new Set([...exact, ...ranked])];
    return ranked.length ? ranked : withSkuStarting(query);
  }

  return {
    /**
     * Gives `use({ slots, productAt, traits })` for the listed products that answer `query`, best
     * first. Every edit made so far is included, and the slots hold only until `use` returns.
     */
    async find(query, use) {
      while (updating) await updating;
      const traits = catalogue.stockView('traits', () => traitsOf(productIndex.products));
      return use({ slots: slotsFor(query, traits), productAt, traits });
    },
  };
}
