const STEP = 10;

export const liveCategories = (categories) => categories.filter(({ active }) => active);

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
 * category takes its own along.
 */
export function swapPositions(categories, one, other) {
  const partner = { [one.id]: other, [other.id]: one };
  const swapped = categories.map((category) => partner[category.id] ?? category);
  return liveCategories(categoryTree(swapped)).flatMap(({ id, sort }, index) =>
    sort === (index + 1) * STEP ? [] : { id, sort: (index + 1) * STEP },
  );
}
