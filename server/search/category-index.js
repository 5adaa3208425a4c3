// What each category is called, what it is for, and which other English words are close to that.
import { isSmall, pairsOf, singular, toWords } from './words.js';

const WEIGHT = { name: 0.9, sharedName: 0.7, keyword: 0.62, inherited: 0.7, wordOfPhrase: 0.85 };

// Closeness is the mean of a word's three best similarities within one category. One is not
// enough: "laptop" is close to "notebook", but to nothing else that is said of notebooks.
const CLOSEST_WORDS = 3;

const meaningful = (word) => !isSmall(word);
const phrasesOf = (text) => text.split(/,|&|\/|\band\b/i).map(toWords);

/** A category, then those above it. */
function lineage(categories, category) {
  const line = new Set([category]);
  for (const { parentId } of line) if (categories.has(parentId)) line.add(categories.get(parentId));
  return [...line];
}

/** Small enough to be made afresh whenever a category is edited. */
export function createCategoryIndex(categories, vectors, onWord) {
  const byTerm = new Map();
  const goods = new Set();
  const wholeKeywords = new Set();
  const lastWords = new Set();
  const parentIds = new Set([...categories.values()].map(({ parentId }) => parentId));
  const topics = [];

  function add(term, id, weight) {
    if (!byTerm.has(term)) byTerm.set(term, new Map());
    const weights = byTerm.get(term);
    weights.set(id, Math.max(weights.get(id) ?? 0, weight));
  }

  function addPhrases(phrases, id, weight, wordWeight) {
    for (const words of phrases) {
      for (const pair of pairsOf(words)) add(pair, id, weight);
      for (const word of words.filter(meaningful)) {
        onWord(word);
        add(word, id, words.length > 1 ? wordWeight : weight);
      }
    }
  }

  function addGoods(words) {
    goods.add(words.slice(-2).join(''));
    if (lastWords.has(words.at(-1))) goods.add(words.at(-1));
    lastWords.add(words.at(-1));
  }

  for (const category of categories.values()) {
    for (const source of lineage(categories, category)) {
      const share = source === category ? 1 : WEIGHT.inherited;
      const names = phrasesOf(source.name);
      // Only some of the products in "Erasers and Sharpeners" are erasers.
      const name = (names.length > 1 ? WEIGHT.sharedName : WEIGHT.name) * share;
      const keyword = WEIGHT.keyword * share;
      const keywords = phrasesOf(source.keywords ?? '');
      addPhrases(names, category.id, name, name);
      addPhrases(keywords, category.id, keyword, keyword * WEIGHT.wordOfPhrase);
      if (source === category) for (const words of keywords) wholeKeywords.add(words.join(''));
    }
    if (!parentIds.has(category.id)) phrasesOf(category.name).forEach(addGoods);
    // As written, since a plural has its own sense: "accounts", "bills".
    const written = `${category.name} ${category.keywords ?? ''}`.toLowerCase().match(/[a-z]+/g);
    const words = new Map(written?.filter(meaningful).map((word) => [singular(word), word]));
    const rows = [...words.values()].map(vectors.rowOf).filter((row) => row !== undefined);
    if (rows.length >= CLOSEST_WORDS) topics.push({ id: category.id, rows });
  }

  return {
    /** Term → (category id → weight). */
    byTerm,

    /** Kinds of goods: "tape", "yoga mat", and "pen", which ends several names, but not "mat". */
    goods,

    wholeKeywords,

    /** Each category's closeness in meaning to the word in `row`, closest first. */
    closeTo: (row) =>
      topics
        .map(({ id, rows }) => {
          const best = Float32Array.from(rows, (other) => vectors.similarity(row, other))
            .sort()
            .subarray(-CLOSEST_WORDS);
          return { id, closeness: best.reduce((sum, value) => sum + value) / CLOSEST_WORDS };
        })
        .sort((a, b) => b.closeness - a.closeness),
  };
}
