// Lines of SKU and quantity, as typed or copied from a spreadsheet, turned into cart lines.
import { MAX_CART_LINES } from './cart.js';
import { formatCount } from './money.js';
import { skuKey } from './products.js';
import { MAX_QTY, parseCount, quantityViolation, snapQty } from './quantities.js';

const MAX_LINE_LENGTH = 400;
const LINE_BREAK = /\r\n|[\n\r\u2028]/;
const SKU_HEADING = /^(sku|(item|product|article)? ?code|item|product)\b/i;
const QTY_HEADING = /\b(qty|quantity|pcs|pieces|packs|units)\b/i;
// A minus that touches the number is its sign, not a separator.
const SEPARATOR = /[\s,;:|=*×]|[-–]\s|x(?=\s*\d)/gi;
const LEADING_SEPARATORS = new RegExp(`^(?:${SEPARATOR.source})+`, 'i');
const QTY_FIRST = /^(\d[\d,]*(?: ?[a-z]+)??) ?[x×*] (.+)$/i;
const QTY_LAST = /[\s,;:|=*×]+(?:[-–x] ?)?\d[\d,]*( ?[a-z]+)?$/i;

const tidy = (text) =>
  text
    .replace(/["“”\p{Cf}]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
const keyOf = (sku) => skuKey(tidy(sku));

function groupBySku(products) {
  const bySku = new Map();
  for (const product of products) {
    const key = keyOf(product.sku);
    bySku.set(key, [...(bySku.get(key) ?? []), product]);
  }
  return bySku;
}

/** Where a heading line puts the two columns, or null if the line is not one. */
function readHeading(text) {
  const cells = text.split('\t').map(tidy);
  const sku = cells.findIndex((cell) => SKU_HEADING.test(cell));
  const qty = cells.findIndex((cell) => QTY_HEADING.test(cell));
  return sku >= 0 && qty >= 0 && !/\d/.test(text) ? { sku, qty } : null;
}

function splitCells(text, heading) {
  const cells = text.split('\t').map(tidy);
  if (heading && heading.sku !== heading.qty) {
    return { sku: cells[heading.sku] ?? '', amount: cells[heading.qty] ?? '' };
  }
  const [sku, ...rest] = cells.filter(Boolean);
  const counts = rest.filter(parseCount);
  return { sku, amount: counts.length === 1 ? counts[0] : rest.join(' | ') };
}

/** A SKU may hold spaces and digits, so the longest start of the line that is a SKU is taken. */
function splitTyped(text, bySku) {
  const line = tidy(text).replace(/[,;\s]+$/, '');
  const ends = [...line.matchAll(SEPARATOR)].map((match) => match.index);
  const end = [...ends, line.length].reverse().find((at) => bySku.has(keyOf(line.slice(0, at))));
  if (end) {
    return { sku: line.slice(0, end), amount: line.slice(end).replace(LEADING_SEPARATORS, '') };
  }
  const [, amount = '', sku = line.replace(QTY_LAST, '')] = QTY_FIRST.exec(line) ?? [];
  return { sku, amount };
}

/** One line's `{ key, count, unit }`, or `{ message }`. */
function readLine(text, heading, bySku) {
  if (text.length > MAX_LINE_LENGTH) return { message: 'This line is too long to be an item.' };
  const { sku, amount } = text.includes('\t') ? splitCells(text, heading) : splitTyped(text, bySku);
  const key = keyOf(sku);
  if (!key) return { message: 'There is no SKU.' };
  if (!bySku.has(key)) return { message: `No product has the SKU “${sku}”.` };
  if (!amount) return { message: 'There is no quantity.' };
  const quantity = parseCount(amount);
  if (!quantity) return { message: `“${amount}” is not one quantity in whole pieces or packs.` };
  return quantity.count ? { key, ...quantity } : { message: 'The quantity is zero.' };
}

/** The cart line that all of a product's entries add up to, or `{ message }`. */
function cartLine(product, entries, countIn, offers) {
  const askedQty = entries.reduce(
    (sum, { count, unit }) => sum + count * ((unit ?? countIn) === 'pack' ? product.packSize : 1),
    0,
  );
  if (askedQty > MAX_QTY) return { message: `Order at most ${formatCount(MAX_QTY)} at a time.` };
  const qty = snapQty(product, askedQty, offers);
  const violation = quantityViolation(product, qty, offers);
  if (violation?.fixQty === 0) return { message: violation.message };
  const lineNumbers = entries.map((entry) => entry.line);
  return { product, qty, askedQty, lineNumbers, warning: violation?.message ?? null };
}

/**
 * Reads a pasted order against `products`. `countIn` ('piece' or 'pack') is what a bare number
 * counts, `offersOf(productId)` gives the buyer's open offers, and `choices` answers earlier
 * `ambiguous` entries as `{ [sku]: productId }`. Repeated SKUs are added up. It gives:
 * - `lines`: `[{ product, qty, askedQty, lineNumbers, warning }]`, where `qty` is snapped
 * - `problems`: `[{ line, text, message }]`
 * - `ambiguous`: `[{ sku, lineNumbers, candidates }]`, for a SKU that several brands use
 */
export function readPastedOrder(
  pasted,
  { products, countIn = 'piece', offersOf = () => [], choices = {} },
) {
  const typed = pasted
    .split(LINE_BREAK)
    .map((text, index) => ({ line: index + 1, text }))
    .filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
  const heading = typed.length > 0 ? readHeading(typed[0].text) : null;
  if (heading) typed.shift();

  const order = { lines: [], problems: [], ambiguous: [] };
  const reject = ({ line, text }, message) =>
    order.problems.push({ line, text: tidy(text.slice(0, MAX_LINE_LENGTH)), message });
  if (typed.length > MAX_CART_LINES) {
    reject(typed[MAX_CART_LINES], `Paste at most ${MAX_CART_LINES} lines, not ${typed.length}.`);
    return order;
  }

  const bySku = groupBySku(products.filter((product) => product.active));
  const entriesBySku = new Map();
  for (const source of typed) {
    const { key, message, ...quantity } = readLine(source.text, heading, bySku);
    if (message) reject(source, message);
    else entriesBySku.set(key, [...(entriesBySku.get(key) ?? []), { ...source, ...quantity }]);
  }

  for (const [sku, entries] of entriesBySku) {
    const candidates = bySku.get(sku);
    const product = candidates.find(({ id }) => candidates.length === 1 || id === choices[sku]);
    if (!product) {
      order.ambiguous.push({ sku, lineNumbers: entries.map((entry) => entry.line), candidates });
      continue;
    }
    const line = cartLine(product, entries, countIn, offersOf(product.id));
    if (line.message) entries.forEach((entry) => reject(entry, line.message));
    else order.lines.push(line);
  }
  order.problems.sort((a, b) => a.line - b.line);
  return order;
}

/** The pasted text but for these lines. A heading stays, since the other lines are read by it. */
export const withoutLines = (pasted, lineNumbers) =>
  pasted
    .split(LINE_BREAK)
    .filter((_, index) => !lineNumbers.includes(index + 1))
    .join('\n');
