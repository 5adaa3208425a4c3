// The catalogue on the device: an index, and each brand's products as compact rows in chunks.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { CACHE_PREFIX, clearCache, load } from './storage';

const INDEX_KEY = `${CACHE_PREFIX}catalogue`;
// Browsers hold 5 MB and Android 6 MB, at most 2 MB a row. The rest is left for carts.
const BUDGET_CHARS = 3_500_000;
const LEAST_BUDGET_CHARS = 200_000;
const CHUNK_PRODUCTS = 150;

// The brand's chunks as last read or written, so that an unchanged brand is not written again.
const stored = new WeakMap();
let budgetChars = BUDGET_CHARS;

const chunkKey = (brandId, index) => `${INDEX_KEY}:${brandId}:${index}`;

function pack(products) {
  const fields = Object.keys(products[0]);
  return JSON.stringify([
    fields,
    ...products.map((product) => fields.map((field) => product[field])),
  ]);
}

function unpack(text) {
  const [fields, ...rows] = JSON.parse(text);
  return rows.map((row) => {
    const product = {};
    for (let index = 0; index < fields.length; index++) product[fields[index]] = row[index];
    return product;
  });
}

function chunksOf(brandId, products) {
  const chunks = [];
  for (let start = 0; start < products.length; start += CHUNK_PRODUCTS)
    chunks.push([
      chunkKey(brandId, chunks.length),
      pack(products.slice(start, start + CHUNK_PRODUCTS)),
    ]);
  return chunks;
}

const measure = (chunks) => ({
  keys: chunks.map(([key]) => key),
  chars: chunks.reduce((sum, [key, text]) => sum + key.length + text.length, 0),
});

/** `{ revision, brands, categories, byBrand, missingBrandIds }`, or null without a cache of this shop. */
export async function readCatalogue(shopId) {
  const index = await load(INDEX_KEY);
  if (!index || index.shopId !== shopId) return null;
  try {
    const texts = new Map(await AsyncStorage.multiGet(Object.values(index.keysByBrand).flat()));
    const byBrand = new Map();
    for (const [brandId, keys] of Object.entries(index.keysByBrand)) {
      const chunks = keys.map((key) => [key, texts.get(key)]);
      const products = chunks.flatMap(([, text]) => unpack(text));
      byBrand.set(brandId, products);
      stored.set(products, measure(chunks));
    }
    const { revision, brands, categories, missingBrandIds } = index;
    return { revision, brands, categories, missingBrandIds, byBrand };
  } catch {
    return null;
  }
}

async function writeWithinBudget(shopId, { revision, brands, categories, byBrand }, firstBrandIds) {
  const present = new Set(await AsyncStorage.getAllKeys());
  const keysByBrand = {};
  const missingBrandIds = [];
  const writes = [];
  let room = budgetChars - JSON.stringify([brands, categories]).length;
  let full = false;
  for (const brandId of new Set([...firstBrandIds, ...byBrand.keys()])) {
    const products = byBrand.get(brandId);
    if (!products) continue;
    const known = stored.get(products);
    const chunks =
      full || known?.keys.every((key) => present.has(key)) ? [] : chunksOf(brandId, products);
    const entry = chunks.length ? measure(chunks) : known;
    full ||= entry.chars > room;
    if (full) missingBrandIds.push(brandId);
    else {
      room -= entry.chars;
      keysByBrand[brandId] = entry.keys;
      if (chunks.length) writes.push({ products, chunks, entry });
    }
  }

  // The index is away meanwhile, so that a write that is cut short leaves no cache that lacks products.
  await clearCache(new Set(Object.values(keysByBrand).flat()));
  for (const { products, chunks, entry } of writes) {
    await AsyncStorage.multiSet(chunks);
    stored.set(products, entry);
  }
  await AsyncStorage.setItem(
    INDEX_KEY,
    JSON.stringify({ shopId, revision, brands, categories, keysByBrand, missingBrandIds }),
  );
}

/**
 * Keeps as many whole brands as fit, `firstBrandIds` before the rest.
 * A device with less room than the budget has it halved until it fits, for this launch.
 */
export async function writeCatalogue(shopId, catalogue, firstBrandIds) {
  try {
    await writeWithinBudget(shopId, catalogue, firstBrandIds);
  } catch (error) {
    await clearCache();
    if (budgetChars / 2 < LEAST_BUDGET_CHARS) throw error;
    budgetChars /= 2;
    await writeCatalogue(shopId, catalogue, firstBrandIds);
  }
}
