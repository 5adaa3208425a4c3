// Which of the shop's words a typed word may stand for.
import { TRADE_WORDS } from './trade-words.js';
import { isNumber } from './words.js';

/** What a reading is worth, where the word as typed is 1. */
export const READING = {
  pair: 1.25,
  tradeWord: 0.95,
  typo: 0.85,
  prefix: 0.8,
  twoTypos: 0.7,
  otherForm: 0.7,
  compound: 0.9,
  meaning: 0.5,
};
/** A guess is worth this much less when there is a better reading. */
const BESIDE_BETTER = 0.5;

const withoutDoubles = (word) => word.replace(/(.)\1/g, '$1');
const sortedLetters = (word) => [...word].sort().join('');
/** Swapped and doubled letters are slips even when they spell a word: "dairy", "penn". */
const isSlip = (word, other) =>
  withoutDoubles(word) === withoutDoubles(other) || sortedLetters(word) === sortedLetters(other);

/** Keeps the best weight offered for a term. */
export const offer = (terms, term, weight) =>
  terms.set(term, Math.max(terms.get(term) ?? 0, weight));

export function createSpelling({ productIndex, categoryIndex, vocabulary, vectors }) {
  const isInAName = (term) =>
    productIndex.byName.has(term) ||
    productIndex.byBrand.has(term) ||
    categoryIndex.goods.has(term);
  const namesGoods = (term) => isInAName(term) || categoryIndex.byTerm.has(term);
  const isTelling = (term) => namesGoods(term) || TRADE_WORDS.has(term);
  const isKnown = (term) => isTelling(term) || productIndex.byDescription.has(term);
  const isEnglish = (word) => vectors.rowOf(word) !== undefined;

  /** The shop's words within `edits` changes, as `[word, changes]`. */
  const near = (word, edits) =>
    word.length < 3 || isNumber(word)
      ? []
      : [...vocabulary.near(word, edits)].filter(([other]) => isKnown(other));

  function corrections(word) {
    // A common word was meant as typed: "banana" is no slip for "bandana".
    const isLikely = (other) => {
      if (vectors.isCommon(word)) return isSlip(word, other);
      // People seldom get the first letter wrong, and "mutton" is not "button".
      return other[0] === word[0] || (!isEnglish(word) && namesGoods(other));
    };
    const nearest = near(word, 1).filter(([other]) => isLikely(other));
    if (nearest.length) return nearest.map(([other]) => [other, READING.typo]);
    // Two changes turn almost any real word, or short one, into another.
    if (isEnglish(word) || word.length < 6) return [];
    return near(word, 2)
      .filter(([other]) => word.length > 7 || other[0] === word[0])
      .map(([other]) => [other, READING.twoTypos]);
  }

  function completions(word, isOpen) {
    const isCutShort = !isKnown(word) && word.length > 2 && !isEnglish(word);
    // "pen" is whole as it stands, and no start of "pencil".
    if (isOpen ? categoryIndex.goods.has(word) : !isCutShort) return [];
    // "car" may be the start of a product's name, but not of what the product is for ("cartons").
    return vocabulary.startingWith(word).filter(vectors.isCommon(word) ? isInAName : isTelling);
  }

  /** "book" gives "notebook", and "ball" gives "football". */
  const compounds = (word) =>
    word.length > 3 && namesGoods(word)
      ? [...categoryIndex.goods].filter((goods) => goods.endsWith(word))
      : [];

  /** Term → weight for one word. `isOpen` says that the buyer may still be typing it. */
  function spell(word, isOpen) {
    const terms = new Map(isKnown(word) ? [[word, 1]] : []);
    if (isNumber(word)) return terms;
    const guess = isTelling(word) ? BESIDE_BETTER : 1;
    const completed = completions(word, isOpen);
    for (const other of completed) offer(terms, other, READING.prefix * guess);
    for (const other of vocabulary.formsOf(word).filter(namesGoods))
      offer(terms, other, READING.otherForm * guess);
    for (const other of compounds(word)) offer(terms, other, READING.compound);
    if (!isKnown(word))
      for (const [other, weight] of corrections(word))
        offer(terms, other, completed.length ? weight * BESIDE_BETTER : weight);
    return terms;
  }

  return { spell, near, isKnown, isEnglish, namesGoods };
}
