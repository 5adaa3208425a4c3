const PAGE_SIZE = 4000;

/**
 * What an app that has the catalogue at revision `since` lacks. A product that only sold or was
 * restocked is sent as its stock alone. The cursor is the last product id sent.
 */
export async function catalogueChanges({ catalogue, store }, { since, cursor = '' }) {
  await store.catchUp();
  const changed = (table) =>
    cursor
      ? []
      : [...catalogue[table].values()].filter(
          ({ id }) => catalogue.revisions[table].get(id) > since,
        );
  const pending = catalogue
    .all()
    .filter(({ id }) => id > cursor && catalogue.revisions.products.get(id) > since);
  const sent = pending.slice(0, PAGE_SIZE);
  const edited = ({ id }) => catalogue.editRevisions.get(id) > since;
  return {
    revision: store.revision,
    categories: changed('categories'),
    brands: changed('brands'),
    products: sent.filter(edited),
    stock: Object.fromEntries(
      sent.filter((product) => !edited(product)).map(({ id, stock }) => [id, stock]),
    ),
    nextCursor: pending.length > PAGE_SIZE ? sent.at(-1).id : null,
  };
}
