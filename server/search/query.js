// Reads a query: for each word, the shop's terms and categories that it may stand for.
import { LRUCache } from 'lru-cache';
import { READING, createSpelling, offer } from './spelling.js';
import { TRADE_WORDS } from './trade-words.js';
import {
  PURPOSE_WORDS,
  isGeneral,
  isNumber,
  isSmall,
  joinPair,
  singular,
  toWords,
} from './words.js';

/** Words past this many are left out. Ranking has two bits for each in a 32-bit mask. */
const MAX_WORDS = 15;
const MAX_WORD_LENGTH = 30;

// A word belongs to a category when it is closer to it than to its own everyday neighbours, by
// `margin`. As a purpose it only orders goods that were asked for, so a weaker tie will do.
const RELATED = { closeness: 0.4, margin: 0.11, purposeMargin: -0.04, spread: 0.04 };

/** Holds what it has worked out, so make a new reader whenever the indexes change. */
export function createQueryReader(indexes) {
  const { productIndex, categoryIndex, vectors } = indexes;
  const { spell, near, isKnown, isEnglish, namesGoods } = createSpelling(indexes);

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
  const nearTo = remember((word) =>
    near(word, word.length < 6 ? 1 : 2).map(([other]) => [other, READING.typo]),
  );
  const related = remember(relatedCategories);

  /** "bluepen" and "gluestik" as two words, when the whole is neither the shop's word nor a common one. */
  const split = remember((word) => {
    if (spellWhole(word).size || vectors.isCommon(word)) return [word];
    const halves = [];
    for (let at = 2; at <= word.length - 2; at++) {
      const [head, tail] = [singular(word.slice(0, at)), word.slice(at)];
      if (isKnown(head)) halves.push([head, tail]);
    }
    // A real word is split only into two whole names: "rollerball".
    if (isEnglish(word))
      return (
        halves.find((pair) => pair.every((half) => half.length > 3 && namesGoods(half))) ?? [word]
      );
    const makeAName = ([head, tail]) =>
      [...spellOpen(tail).keys()].some((term) => isKnown(joinPair(head, term)));
    return halves.find(makeAName) ?? halves.find(([, tail]) => isKnown(tail)) ?? [word];
  });

  /** Adds to two neighbours the terms they make together: "note book", "compass box", "A 4". */
  function joinNeighbours(first, second) {
    // A real word is corrected too if that completes a name: "ball pan".
    const readings = ({ word, spelled }) => [
      [word, 1],
      ...spelled,
      ...(isKnown(word) || isSmall(word) ? [] : nearTo(word)),
    ];
    const rights = readings(second);
    for (const [left, leftWeight] of readings(first))
      for (const [right, rightWeight] of rights) {
        const pair = joinPair(left, right);
        if (!isKnown(pair)) continue;
        const weight = READING.pair * leftWeight * rightWeight;
        for (const { terms } of [first, second]) offer(terms, pair, weight);
        // A small word counts where it is half of a size or a trade name: "A4", "post it".
        const isName = isNumber(right) ? !PURPOSE_WORDS.has(left) : TRADE_WORDS.has(pair);
        if (isName && weight === READING.pair) first.isPlain = second.isPlain = true;
      }
  }

  /** A category's name, or a keyword that names products ("glue") or is no everyday word ("binder"). */
  const isKindOfGoods = (term) =>
    categoryIndex.goods.has(term) ||
    (categoryIndex.wholeKeywords.has(term) &&
      (productIndex.byName.has(term) || !vectors.isEveryday(term)));

  function toPart({ word, terms }, isPurpose) {
    for (const [term, weight] of [...terms])
      for (const other of TRADE_WORDS.get(term) ?? [])
        offer(terms, other, weight * READING.tradeWord);
    const categories = new Map();
    if (isPurpose || ![...terms.keys()].some(namesGoods))
      for (const { id, margin } of related(word))
        if (margin >= (isPurpose ? RELATED.purposeMargin : RELATED.margin))
          categories.set(id, READING.meaning);
    const isGoods = [...terms].some(
      ([term, weight]) => weight > READING.prefix && isKindOfGoods(term),
    );
    return { terms, categories, isPurpose, isGoods };
  }

  /**
   * The words that count, each as `terms` (term → weight), `categories` (id → weight, by meaning),
   * `isPurpose`, `isGoods` and `isHead` (the noun that ends what is asked for).
   */
  return function read(query) {
    const typed = toWords(query)
      .slice(0, MAX_WORDS)
      .flatMap((word) => split(word.slice(0, MAX_WORD_LENGTH)))
      .slice(0, MAX_WORDS);
    const words = typed.map((word, at) => {
      const spelled = at === typed.length - 1 ? spellOpen(word) : spellWhole(word);
      const isPlain = !isSmall(word) && !isGeneral(word, typed[at - 1]);
      return { word, spelled, terms: new Map(spelled), isPlain };
    });
    for (let at = 1; at < words.length; at++) joinNeighbours(words[at - 1], words[at]);

    const isPlain = (word) => word.isPlain;
    const subjectAt = words.findIndex(isPlain);
    // With nothing else typed, "a" and "light" are taken at face value.
    if (subjectAt < 0) return words.slice(-1).map((word) => toPart(word, false));
    const purposeAt = words.findIndex(
      (word, at) => at > subjectAt && !isPlain(word) && PURPOSE_WORDS.has(word.word),
    );
    const subjectEnd = purposeAt < 0 ? words.length : purposeAt;
    const headAt = words.slice(0, subjectEnd).findLastIndex(isPlain);
    // "Something for drawing circles" names no goods, so any of its words may lead to them.
    const isDescription = typed.slice(0, subjectAt).some((word) => PURPOSE_WORDS.has(word));
    return words.flatMap((word, at) => {
      if (!isPlain(word) && isSmall(word.word)) return [];
      const part = toPart(word, !isPlain(word) || at > subjectEnd);
      if (isDescription) return { ...part, isGoods: true, isHead: false };
      return { ...part, isHead: at === headAt && isEnglish(word.word) };
    });
  };
}
