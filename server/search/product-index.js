// Which products use which words. Each product has a numbered slot, and lists hold slot numbers.
import { isNumber, pairsOf, bareSku, toWords } from './words.js';

const append = (lists, key, slot) => {
  const list = lists.get(key);
  if (!list) lists.set(key, [slot]);
  else if (list.at(-1) !== slot) list.push(slot);
};

const SEARCHED_FIELDS = ['sku', 'name', 'description', 'categoryId', 'hsn', 'eco'];

/** `onWord` hears each word that enters the index. */
export function createProductIndex(onWord) {
  const slotById = new Map();
  const lists = {
    byName: new Map(),
    byBrand: new Map(),
    byDescription: new Map(),
    byCategory: new Map(),
    bySku: new Map(),
  };
  // By slot. An edit leaves null in the old slot, which is cheaper than finding it in every list.
  const products = [];
  const brandNames = [];
  const nameLengths = [];

  function addWords(byTerm, words, slot) {
    for (const word of words) {
      if (!byTerm.has(word)) onWord(word);
      append(byTerm, word, slot);
    }
  }

  function addName(byTerm, name, slot) {
    const words = toWords(name);
    addWords(byTerm, words, slot);
    for (const pair of pairsOf(words)) append(byTerm, pair, slot);
  }

  function add(product, brandName) {
    const slot = products.length;
    slotById.set(product.id, slot);
    products.push(product);
    brandNames.push(brandName);
    nameLengths.push(product.name.split(' ').length);
    addName(lists.byName, product.name, slot);
    if (product.eco) addName(lists.byName, 'eco friendly', slot);
    addName(lists.byBrand, brandName, slot);
    const described = toWords(product.description ?? '');
    addWords(lists.byDescription, [...described, product.hsn], slot);
    // Of a description's pairs only sizes are kept ("A4", "70 gsm"): the rest would double the index.
    pairsOf(described).forEach((pair, at) => {
      if (isNumber(described[at]) || (described[at].length === 1 && isNumber(described[at + 1])))
        append(lists.byDescription, pair, slot);
    });
    append(lists.byCategory, product.categoryId, slot);
    append(lists.bySku, bareSku(product.sku), slot);
  }

  function remove(id) {
    if (!slotById.has(id)) return;
    products[slotById.get(id)] = null;
    slotById.delete(id);
  }

  return {
    ...lists,
    products,
    nameLengths,
    remove,

    put(product, brandName) {
      const slot = slotById.get(product.id);
      const sameWords =
        brandNames[slot] === brandName &&
        SEARCHED_FIELDS.every((field) => products[slot][field] === product[field]);
      if (sameWords) products[slot] = product;
      else {
        remove(product.id);
        add(product, brandName);
      }
    },

    /** Closes up the emptied slots once they are a tenth of all, so edits cannot grow the index. */
    tidy() {
      if (slotById.size >= products.length * 0.9) return;
      let kept = 0;
      const moved = products.map((product, slot) => {
        if (!product) return -1;
        products[kept] = product;
        brandNames[kept] = brandNames[slot];
        nameLengths[kept] = nameLengths[slot];
        slotById.set(product.id, kept);
        return kept++;
      });
      products.length = brandNames.length = nameLengths.length = kept;
      for (const byKey of Object.values(lists))
        for (const [key, list] of byKey) {
          const slots = list.map((slot) => moved[slot]).filter((slot) => slot >= 0);
          if (slots.length) byKey.set(key, slots);
          else byKey.delete(key);
        }
    },
  };
}
