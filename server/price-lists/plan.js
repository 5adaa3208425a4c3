import { skuKey } from '#rules/products.js';
import { oneLine, quoted } from '../spreadsheets/cells.js';
import { changesBetween, importResult } from '../spreadsheets/import-result.js';
import { inSlices } from '../spreadsheets/in-slices.js';
import { categoryNames } from './categories.js';
import { PRICE_LIST } from './columns.js';
import { planProduct } from './plan-product.js';
import { productFields } from './product-text.js';

export const PREVIEW_FIELDS = [
  'sku',
  'name',
  'hsn',
  'gstRatePct',
  'unitPricePaise',
  'mrpPaise',
  'packSize',
  'minOrderQty',
  'stock',
];

const keyOf = (sku) => skuKey(oneLine(sku));
const withoutZeros = (key) => key.replace(/^0+(?=\d+$)/, '');

/** Gives a function that names what is wrong with a row's SKU, if anything. */
function skuChecker(bySku, entries, rowName) {
  const listed = new Set(entries.map(({ values }) => keyOf(values?.sku ?? '')));
  const unlisted = new Map(
    [...bySku]
      .filter(([key]) => !listed.has(key))
      .map(([key, { sku }]) => [withoutZeros(key), sku]),
  );
  const seen = new Map();
  return (entry) => {
    const { sku } = entry.values;
    if (!sku) return entry.problems.length > 0 ? null : 'The SKU is missing.';
    const key = keyOf(sku);
    if (seen.has(key)) return `The SKU ${quoted(sku)} is repeated from ${rowName(seen.get(key))}.`;
    seen.set(key, entry);
    const twin = !bySku.has(key) && unlisted.get(withoutZeros(key));
    return twin
      ? `The SKU ${quoted(sku)} is ${quoted(twin)} but for leading zeros, which spreadsheets drop. Format the column as text and retype it.`
      : null;
  };
}

/**
 * Works out what a list from `readPriceList` does to a brand's `products`, matched by SKU. Gives
 * the `result` for staff, and the whole products to save as `records`, of which the new ones have no id.
 */
export async function planPriceList(list, { products, categories, ...choices }) {
  const outcome = importResult(list);
  const options = { ...choices, categories: categoryNames(categories) };
  const fields = productFields(options.categories);
  const bySku = new Map(products.map((product) => [keyOf(product.sku), product]));
  const skuProblem = skuChecker(bySku, list.entries, outcome.rowName);
  const changed = [];
  let sheet;
  let heading;

  function planEntry(entry) {
    // A sheet's name heads its rows until a line between them does.
    if (entry.sheet !== sheet) heading = sheet = entry.sheet;
    if (entry.remark !== undefined) {
      heading = entry.remark;
      outcome.skip(entry, entry.remark);
      return;
    }
    const problems = [skuProblem(entry), ...entry.problems].filter(Boolean);
    const warnings = [];
    const current = bySku.get(keyOf(entry.values.sku ?? ''));
    const product =
      problems.length === 0 &&
      planProduct({ ...entry, heading }, current, options, {
        problems,
        problem: (message) => problems.push(message),
        warning: (message) => warnings.push(message),
        listWarning: outcome.warning,
      });
    if (!product) {
      outcome.error(entry, problems.join(' '));
      return;
    }

    const changes = current ? changesBetween(current, product, fields) : [];
    const action = outcome.count(current, changes);
    if (action !== 'unchanged') changed.push(product);
    else if (warnings.length === 0) return;
    const shown = Object.fromEntries(PREVIEW_FIELDS.map((field) => [field, product[field]]));
    const category = options.categories.nameOf(product.categoryId);
    outcome.show(entry, { action, ...shown, category, changes, warnings }, PRICE_LIST.maxRows);
  }

  await inSlices(list.entries, (entries) => entries.forEach(planEntry));
  return { result: outcome.result, records: changed };
}
