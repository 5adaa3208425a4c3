// The distinct words of a shop, looked up by beginning, by near spelling and by root.
import SearchableMap from 'minisearch/SearchableMap';
import { stemmer } from 'stemmer';

export function createVocabulary(firstWords) {
  const spellings = new SearchableMap();
  const byRoot = new Map();

  function add(word) {
    if (spellings.has(word)) return;
    spellings.set(word, true);
    const root = stemmer(word);
    byRoot.set(root, [...(byRoot.get(root) ?? []), word]);
  }
  firstWords.forEach(add);

  return {
    add,

    startingWith: (prefix) => [...spellings.atPrefix(prefix).keys()],

    /** "erase" and "erasing" give "eraser". */
    formsOf(word) {
      const root = stemmer(word);
      return [root, `${root}er`].flatMap((key) => byRoot.get(key) ?? []);
    },

    /** Words within `edits` changes, as word → changes. Two swapped letters are one change. */
    near(word, edits) {
      const found = new Map();
      for (const [other, [, distance]] of spellings.fuzzyGet(word, edits))
        found.set(other, distance);
      for (let at = 1; at < word.length; at++) {
        const swapped = word.slice(0, at - 1) + word[at] + word[at - 1] + word.slice(at + 1);
        if (swapped !== word && spellings.has(swapped)) found.set(swapped, 1);
      }
      return found;
    },
  };
}
