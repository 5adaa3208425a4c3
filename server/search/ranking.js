// Scores every product against a query's words and puts those that answer it in order.

const WEIGHT = {
  brand: 0.75,
  description: 0.35,
  // A word in both a product's own text and its category's: "pen" for a pen, not for a pen stand.
  agreement: 0.4,
  purpose: 1,
  // Of equal matches the plainest name comes first, and those out of stock last.
  eachWordOfName: -0.0125,
  inStock: 0.12,
};
/** Products scoring under this share of the best are noise, and would lead a sort by price. */
const WORTH_SHOWING = 0.58;
const SCORE_STEPS = 80;

// Each query word has two bits in a product's mask: found in its own text, found in its category.
const ownBit = (at) => 1 << (2 * at);
const OWN_BITS = 0x15555555;
const wordsIn = (mask) => (mask | (mask >> 1)) & OWN_BITS;
const bitsOf = (parts, test) =>
  parts.reduce((bits, part, at) => (test(part) ? bits | ownBit(at) : bits), 0);

function countBits(bits) {
  let count = 0;
  for (let rest = bits; rest; rest &= rest - 1) count++;
  return count;
}

/** The lists of slots that one word reaches, weightiest first. */
function sourcesOf({ terms, categories, isHead, isGoods }, productIndex, categoryIndex) {
  const sources = [];
  const add = (slots, weight, isCategory) => slots && sources.push({ slots, weight, isCategory });
  const byCategory = new Map(categories);
  for (const [term, weight] of terms) {
    add(productIndex.byName.get(term), weight, false);
    add(productIndex.byBrand.get(term), weight * WEIGHT.brand, false);
    // A notebook is not a pen because its description mentions one.
    if (!(isHead && isGoods))
      add(productIndex.byDescription.get(term), weight * WEIGHT.description, false);
    for (const [id, share] of categoryIndex.byTerm.get(term) ?? [])
      byCategory.set(id, Math.max(byCategory.get(id) ?? 0, weight * share));
  }
  for (const [id, weight] of byCategory) add(productIndex.byCategory.get(id), weight, true);
  return sources.sort((a, b) => b.weight - a.weight);
}

/** A word that few products have says more than one that many have. */
function rarityOf(sources, productCount) {
  const reached = sources.reduce((sum, { slots }) => sum + slots.length, 0);
  return reached ? Math.log(2 + productCount / reached) : Math.LN2;
}

/** Working arrays by slot, and the first `count` of `slots`: those that a word has reached. */
const createTally = (size) => ({
  masks: new Int32Array(size),
  headScores: new Float32Array(size),
  otherScores: new Float32Array(size),
  purposeScores: new Float32Array(size),
  steps: new Int32Array(size),
  slots: new Int32Array(size),
  count: 0,
});

function addScores(tally, totals, source, weight, bit, otherBit) {
  const { masks, slots } = tally;
  let { count } = tally;
  for (let at = 0; at < source.length; at++) {
    const slot = source[at];
    const mask = masks[slot];
    if (mask & bit) continue;
    if (mask === 0) slots[count++] = slot;
    masks[slot] = mask | bit;
    totals[slot] += mask & otherBit ? weight * WEIGHT.agreement : weight;
  }
  tally.count = count;
}

function addWord(tally, { sources, bit, isPurpose, isHead }, share) {
  const totals = isPurpose ? tally.purposeScores : isHead ? tally.headScores : tally.otherScores;
  for (const { slots, weight, isCategory } of sources) {
    const [own, other] = isCategory ? [bit << 1, bit] : [bit, bit << 1];
    addScores(tally, totals, slots, weight * share, own, other);
  }
}

/** Of the first `count` slots reached, those with every word of the `subject`. */
function withAllWords({ masks, slots }, count, products, subject) {
  const found = [];
  for (let at = 0; at < count; at++) {
    const slot = slots[at];
    if ((wordsIn(masks[slot]) & subject) === subject && products[slot] !== null) found.push(slot);
  }
  return found;
}

/** Those with the most of the `wanted` words: at least `fewest`, a `goods` word, and the `head`. */
function withMostWords({ masks, slots, count }, products, { wanted, fewest, goods, head }) {
  let most = fewest;
  let found = [];
  for (let at = 0; at < count; at++) {
    const slot = slots[at];
    const matched = wordsIn(masks[slot]) & wanted;
    if (!((masks[slot] >> 1) & goods) || (matched & head) !== head) continue;
    const words = countBits(matched);
    if (words < most || products[slot] === null) continue;
    if (words > most) [most, found] = [words, []];
    found.push(slot);
  }
  return found;
}

/** What to offer when no product has every word of the subject. */
function nextBest(tally, products, parts, subject) {
  // Part of the subject will do if it has the kind of goods and the noun that ends the subject:
  // "jumbo pen" finds pens, but "pen drive" and "office chair" find nothing.
  const goods = subject & bitsOf(parts, (part) => part.isGoods);
  const head = bitsOf(parts, (part) => part.isHead);
  const fewest = head & goods ? 1 : Math.ceil(countBits(subject) / 2);
  const found = withMostWords(tally, products, { wanted: subject, fewest, goods, head });
  if (found.length) return found;
  // A sentence may name no goods at all. That noun and half the words must then agree.
  const all = bitsOf(parts, () => true);
  const half = Math.max(2, Math.ceil(parts.length / 2));
  return withMostWords(tally, products, { wanted: all, fewest: half, goods: all, head });
}

/** The `found` slots that are worth showing. */
function worthShowing(found, { headScores, otherScores }) {
  let [best, bestHead] = [0, 0];
  for (const slot of found) {
    const total = headScores[slot] + otherScores[slot];
    if (total <= best) continue;
    best = total;
    bestHead = headScores[slot];
  }
  // The head noun is judged alone too, or "A4 paper" would list every A4 folder.
  return found.filter(
    (slot) =>
      headScores[slot] + otherScores[slot] >= best * WORTH_SHOWING &&
      headScores[slot] >= bestHead * WORTH_SHOWING,
  );
}

/** Best first, by counting: a comparison sort of a large result would be most of the request. */
function inOrder(slots, tally, { nameLengths }, isInStock) {
  const { headScores, otherScores, purposeScores, steps } = tally;
  let top = 0;
  for (let at = 0; at < slots.length; at++) {
    const slot = slots[at];
    const score =
      headScores[slot] +
      otherScores[slot] +
      purposeScores[slot] * WEIGHT.purpose +
      nameLengths[slot] * WEIGHT.eachWordOfName +
      (isInStock(slot) ? WEIGHT.inStock : 0);
    steps[at] = Math.max(0, score * SCORE_STEPS + 0.5);
    top = Math.max(top, steps[at]);
  }
  const places = new Array(top + 2).fill(0);
  for (let at = 0; at < slots.length; at++) places[top - steps[at] + 1]++;
  for (let step = 1; step <= top; step++) places[step] += places[step - 1];
  const ordered = new Array(slots.length);
  for (let at = 0; at < slots.length; at++) ordered[places[top - steps[at]]++] = slots[at];
  return ordered;
}

export function createRanker() {
  let tally = createTally(0);

  function clearTally(size) {
    if (tally.masks.length < size) tally = createTally(size);
    const { masks, headScores, otherScores, purposeScores } = tally;
    for (const array of [masks, headScores, otherScores, purposeScores]) array.fill(0);
    tally.count = 0;
  }

  /** Gives slots. The words before a purpose choose the products; the purpose only orders them. */
  return function rank(parts, productIndex, categoryIndex, { allowPartial, isInStock }) {
    if (!parts.length) return [];
    const { products } = productIndex;
    const words = parts.map((part, at) => {
      const sources = sourcesOf(part, productIndex, categoryIndex);
      return { ...part, sources, bit: ownBit(at), rarity: rarityOf(sources, products.length) };
    });
    const rarest = Math.max(...words.map(({ rarity }) => rarity));

    // The subject's rarest word goes first: a full match can only be among the slots it reaches.
    const [first, ...rest] = words.sort((a, b) => a.isPurpose - b.isPurpose || b.rarity - a.rarity);
    clearTally(products.length);
    addWord(tally, first, first.rarity / rarest);
    const candidates = tally.count;
    for (const word of rest) addWord(tally, word, word.rarity / rarest);

    const subject = bitsOf(parts, (part) => !part.isPurpose);
    let found = withAllWords(tally, candidates, products, subject);
    if (!found.length && allowPartial) found = nextBest(tally, products, parts, subject);
    return inOrder(worthShowing(found, tally), tally, productIndex, isInStock);
  };
}
