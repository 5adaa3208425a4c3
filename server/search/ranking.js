// Scores every product against a query's words and puts those that answer it in order.

const WEIGHT = {
  description: 0.35,
  // A word in both a product's own text and its category's: "pen" for a pen, not for a pen stand.
  agreement: 0.4,
  purpose: 0.7,
};
/** Products scoring under this share of the best are noise, and would lead a sort by price. */
const WORTH_SHOWING = 0.5;
const SCORE_STEPS = 40;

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
function sourcesOf({ terms, categories }, productIndex, categoryIndex) {
  const sources = [];
  const add = (slots, weight, isCategory) => slots && sources.push({ slots, weight, isCategory });
  const byCategory = new Map(categories);
  for (const [term, weight] of terms) {
    add(productIndex.byName.get(term), weight, false);
    add(productIndex.byDescription.get(term), weight * WEIGHT.description, false);
    for (const [id, share] of categoryIndex.byTerm.get(term) ?? [])
      byCategory.set(id, Math.max(byCategory.get(id) ?? 0, weight * share));
  }
  for (const [id, weight] of byCategory) add(productIndex.byCategory.get(id), weight, true);
  return sources.sort((a, b) => b.weight - a.weight);
}

function addScores(slots, weight, bit, otherBit, masks, scores) {
  for (let at = 0; at < slots.length; at++) {
    const slot = slots[at];
    const mask = masks[slot];
    if (mask & bit) continue;
    masks[slot] = mask | bit;
    scores[slot] += mask & otherBit ? weight * WEIGHT.agreement : weight;
  }
}

/** Best first, by counting: a comparison sort of a large result would be most of the request. */
function inOrder(slots, count, scores, products) {
  const steps = [];
  for (let at = 0; at < count; at++) {
    const product = products[slots[at]];
    // Of equal matches, those in stock come first.
    const step = 2 * Math.round(scores[slots[at]] * SCORE_STEPS) + (product.stock > 0 ? 1 : 0);
    (steps[step] ??= []).push(product);
  }
  return [].concat(...steps.filter(Boolean).reverse());
}

export function createRanker() {
  let masks, scores, purposeScores, found;

  function clear(size) {
    if (!masks || masks.length < size) {
      [masks, found] = [new Int32Array(size), new Int32Array(size)];
      [scores, purposeScores] = [new Float32Array(size), new Float32Array(size)];
    } else for (const array of [masks, scores, purposeScores]) array.fill(0);
  }

  /** Fills `found` with the products that have the most of the `subject` words, if enough. */
  function select(products, subject, goods, allowPartial) {
    const wanted = countBits(subject);
    let most = allowPartial ? Math.ceil(wanted / 2) : wanted;
    let count = 0;
    for (let slot = 0; slot < products.length; slot++) {
      if (masks[slot] === 0) continue;
      const matched = wordsIn(masks[slot]) & subject;
      // Part of a query will do only if it says what kind of goods: "jumbo PEN", not "OFFICE chair".
      if (matched !== subject && !((masks[slot] >> 1) & goods)) continue;
      const words = matched === subject ? wanted : countBits(matched);
      if (words < most || products[slot] === null) continue;
      if (words > most) [most, count] = [words, 0];
      found[count++] = slot;
    }
    return count;
  }

  function dropWeak(count) {
    let best = 0;
    for (let at = 0; at < count; at++) best = Math.max(best, scores[found[at]]);
    let kept = 0;
    for (let at = 0; at < count; at++) {
      const slot = found[at];
      if (scores[slot] < best * WORTH_SHOWING) continue;
      scores[slot] += purposeScores[slot] * WEIGHT.purpose;
      found[kept++] = slot;
    }
    return kept;
  }

  /** The words before a purpose choose the products; the purpose only orders them. */
  return function rank(parts, productIndex, categoryIndex, { allowPartial }) {
    if (!parts.length) return [];
    const { products } = productIndex;
    clear(products.length);
    parts.forEach((part, at) => {
      const [own, category] = [ownBit(at), ownBit(at) << 1];
      const totals = part.isPurpose ? purposeScores : scores;
      for (const { slots, weight, isCategory } of sourcesOf(part, productIndex, categoryIndex))
        if (isCategory) addScores(slots, weight, category, own, masks, totals);
        else addScores(slots, weight, own, category, masks, totals);
    });
    const subject = bitsOf(parts, (part) => !part.isPurpose);
    const goods = subject & bitsOf(parts, (part) => part.isGoods);
    const count = dropWeak(select(products, subject, goods, allowPartial));
    return inOrder(found, count, scores, products);
  };
}
