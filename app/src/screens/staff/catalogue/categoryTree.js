const STEP = 10;

const liveCategories = (categories) => categories.filter(({ active }) => active);

/** The categories in use under `parentId`, or the main ones for null. */
export const categoriesUnder = (categories, parentId) =>
  liveCategories(categories).filter((category) => category.parentId === parentId);

/** Each main category followed by its own, then the archived ones. */
export const categoryTree = (categories) => [
  ...categoriesUnder(categories, null).flatMap((main) => [
    main,
    ...categoriesUnder(categories, main.id),
  ]),
  ...categories.filter(({ active }) => !active),
];

/** The `sort` that comes last under `parentId`, or last of all for null. */
export function lastSortUnder(categories, parentId) {
  const before = liveCategories(categories).filter(
    (category) => !parentId || category.id === parentId || category.parentId === parentId,
  );
  return Math.max(0, ...before.map(({ sort }) => sort)) + 1;
}

/**
 * The `{ id, sort }` changes that swap two neighbours. `sort` runs through both levels, so a main
 * category takes its own along. They are saved one by one, in an order in which no category passes
 * another of its level but the one that it swaps with, so a failure midway scrambles nothing.
 */
export function swapPositions(categories, one, other) {
  const partner = { [one.id]: other, [other.id]: one };
  const swapped = categories.map((category) => partner[category.id] ?? category);
  const moves = liveCategories(categoryTree(swapped)).map(({ id, sort: from }, index) => ({
    id,
    from,
    sort: (index + 1) * STEP,
  }));
  const earlier = moves.filter(({ from, sort }) => sort < from);
  const later = moves.filter(({ from, sort }) => sort > from).reverse();
  return [...earlier, ...later].map(({ id, sort }) => ({ id, sort }));
}
