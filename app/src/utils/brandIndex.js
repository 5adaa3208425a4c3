import MiniSearch from 'minisearch';
import { namesOf } from './categories';

// Two swapped letters count as two mistakes, so names are allowed more than categories are.
const BY_NAME = { fields: ['name', 'joined'], fuzzy: (word) => word.length > 3 && 0.34 };
const BY_GOODS = { fields: ['goods'], fuzzy: (word) => word.length > 4 && 0.2 };

/** Gives `search(query)`: the directory's entries that are named so, and then those that make it. */
export function indexBrands(entries) {
  const index = new MiniSearch({
    fields: ['name', 'joined', 'goods'],
    searchOptions: { prefix: true, combineWith: 'AND', maxFuzzy: 2 },
  });
  index.addAll(
    entries.map(({ name, categories }, id) => ({
      id,
      name,
      joined: name.replace(/[\s.'’&-]/g, ''),
      goods: namesOf(categories),
    })),
  );
  return (query) =>
    [BY_NAME, BY_GOODS].flatMap((how) => index.search(query, how)).map(({ id }) => entries[id]);
}
