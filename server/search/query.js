// Reads a query: for each word, the shop's terms and categories that it may stand for.
import { LRUCache } from 'lru-cache';
import { TRADE_WORDS } from './trade-words.js';
import { FILLER_WORDS, PURPOSE_WORDS, isNumber, joinPair, toWords } from './words.js';

/** Words past this many are left out. Ranking has two bits for each in a 32-bit mask. */
export const MAX_WORDS = 15;
const MAX_WORD_LENGTH = 30;

/** What a reading is worth, where the word as typed is 1. */
const WEIGHT = {
  pair: 1.25,
  tradeWord: 0.95,
  typo: 0.85,
  twoTypos: 0.7,
  prefix: 0.8,
  otherForm: 0.7,
  besideExact: 0.55,
  meaning: 0.5,
};

// A word belongs to a category when it is closer to it than to its own everyday neighbours, by
// `margin`. As a purpose it only orders goods that were asked for, so a weaker tie will do.
const RELATED = { closeness: 0.42, margin: 0.06, purposeMargin: -0.04, spread: 0.04 };

// A word this common was meant as typed: "banana" is no slip for "bandana".
const COMMON_WORDS = 30_000;

const withoutDoubles = (word) => word.replace(/(.)\1/g, '$1');
const sortedLetters = (word) => [...word].sort().join('');
/** Swapped and doubled letters are slips even when they spell a word: "dairy", "penn". */
const isSlip = (word, other) =>
  withoutDoubles(word) === withoutDoubles(other) || sortedLetters(word) === sortedLetters(other);

const asTypo = (word) => [word, WEIGHT.typo];
const offer = (terms, term, weight) => terms.set(term, Math.max(terms.get(term) ?? 0, weight));

/** Holds what it has worked out, so make a new reader whenever the indexes change. */
export function createQueryReader({ productIndex, categoryIndex, vocabulary, vectors }) {
  const namesGoods = (term) => productIndex.byName.has(term) || categoryIndex.byTerm.has(term);
  const isUsed = (term) => namesGoods(term) || productIndex.byDescription.has(term);
  const isKnown = (term) => isUsed(term) || TRADE_WORDS.has(term);

  const nearWords = (word) =>
    word.length < 3 || isNumber(word) ? [] : vocabulary.near(word, word.length < 6 ? 1 : 2);

  function corrections(word) {
    const isCommon = vectors.rowOf(word) < COMMON_WORDS;
    const near = [...nearWords(word)].filter(
      ([other, edits]) => isKnown(other) && (!isCommon || (edits === 1 && isSlip(word, other))),
    );
    const nearest = near.filter(([, edits]) => edits === 1);
    if (nearest.length) return nearest.map(([other]) => [other, WEIGHT.typo]);
    // Two changes turn almost any real word, or short one, into another.
    if (vectors.rowOf(word) !== undefined) return [];
    return near
      .filter(([other]) => word.length > 7 || other[0] === word[0])
      .map(([other]) => [other, WEIGHT.twoTypos]);
  }

  /** Term → weight for one word. `isOpen` says that the buyer may still be typing it. */
  function spell(word, isOpen) {
    const terms = new Map();
    const known = isKnown(word);
    if (known) terms.set(word, 1);
    if (isNumber(word)) return terms;
    const guess = namesGoods(word) || TRADE_WORDS.has(word) ? WEIGHT.besideExact : 1;
    if (isOpen || (!known && word.length > 2 && vectors.rowOf(word) === undefined))
      for (const other of vocabulary.startingWith(word))
        if (namesGoods(other) || TRADE_WORDS.has(other)) offer(terms, other, WEIGHT.prefix * guess);
    for (const other of vocabulary.formsOf(word))
      if (isUsed(other)) offer(terms, other, WEIGHT.otherForm * guess);
    if (!known) for (const [other, weight] of corrections(word)) offer(terms, other, weight);
    return terms;
  }

  function relatedCategories(word) {
    const row = vectors.rowOf(word);
    if (row === undefined) return [];
    const all = categoryIndex.closeTo(row);
    return all
      .filter(({ closeness }) => closeness >= all[0].closeness - RELATED.spread)
      .filter(({ closeness }) => closeness >= RELATED.closeness)
      .map(({ id, closeness }) => ({ id, margin: closeness - vectors.reach(row) }));
  }

  const remember = (work) => {
    const cache = new LRUCache({ max: 2000, memoMethod: work });
    return (key) => cache.memo(key);
  };
  const spellWhole = remember((word) => spell(word, false));
  const spellOpen = remember((word) => spell(word, true));
  const nearTo = remember((word) => [...nearWords(word)].map(([other]) => other));
  const related = remember(relatedCategories);

  /** "bluepen" and "gluestik" as two words, when the whole is no word of the shop's or of English. */
  const split = remember((word) => {
    if (spellWhole(word).size || vectors.rowOf(word) !== undefined) return [word];
    const halves = [];
    for (let at = word.length - 2; at >= 2; at--) {
      const [head] = toWords(word.slice(0, at));
      if (head && isKnown(head)) halves.push([head, word.slice(at)]);
    }
    return (
      halves.find(([, tail]) => isKnown(tail)) ??
      halves.find(([head, tail]) => head.length > 2 && spellOpen(tail).size) ?? [word]
    );
  });

  /** Adds to two neighbours the terms they make together: "note book", "compass box", "A 4". */
  function joinNeighbours(first, second) {
    // A real word is corrected too if that completes a name: "ball pan".
    const readings = ({ word, spelled }) =>
      spelled.size ? [[word, 1], ...spelled] : [[word, 1], ...nearTo(word).map(asTypo)];
    for (const [left, leftWeight] of readings(first))
      for (const [right, rightWeight] of readings(second)) {
        const pair = joinPair(left, right);
        if (!isKnown(pair)) continue;
        const weight = WEIGHT.pair * leftWeight * rightWeight;
        for (const { terms } of [first, second]) offer(terms, pair, weight);
        // A small word counts where it is half of a size or a trade name: "A4", "post it".
        if (
          weight === WEIGHT.pair &&
          (isNumber(right) || TRADE_WORDS.has(pair)) &&
          !PURPOSE_WORDS.has(left)
        )
          first.isInName = second.isInName = true;
      }
  }

  function addTradeWords(terms) {
    for (const [term, weight] of [...terms])
      for (const other of TRADE_WORDS.get(term) ?? [])
        offer(terms, other, weight * WEIGHT.tradeWord);
  }

  /**
   * The words that count, each as `terms` (term → weight), `categories` (id → weight, by meaning),
   * `isPurpose` and `isGoods`.
   */
  return function read(query) {
    const typed = toWords(query)
      .slice(0, MAX_WORDS)
      .map((word) => word.slice(0, MAX_WORD_LENGTH));
    const words = typed.flatMap(split).slice(0, MAX_WORDS);
    const all = words.map((word, at) => {
      const spelled = at === words.length - 1 ? spellOpen(word) : spellWhole(word);
      return { word, spelled, terms: new Map(spelled), isInName: false };
    });
    for (let at = 1; at < all.length; at++) joinNeighbours(all[at - 1], all[at]);

    const parts = [];
    let isPurpose = false;
    for (const { word, terms, isInName } of all) {
      const isSmall = PURPOSE_WORDS.has(word) || FILLER_WORDS.has(word);
      if (isSmall && all.length > 1 && !isInName) {
        isPurpose ||= PURPOSE_WORDS.has(word) && parts.length > 0;
        continue;
      }
      addTradeWords(terms);
      const categories = new Map();
      if (isPurpose || ![...terms.keys()].some(namesGoods))
        for (const { id, margin } of related(word))
          if (margin >= (isPurpose ? RELATED.purposeMargin : RELATED.margin))
            categories.set(id, WEIGHT.meaning);
      const isGoods = [...terms].some(
        ([term, weight]) => weight >= WEIGHT.typo && categoryIndex.goods.has(term),
      );
      parts.push({ terms, categories, isPurpose, isGoods });
    }
    return parts;
  };
}
