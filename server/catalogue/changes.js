const PAGE_SIZE = 4000;

/**
 * What an app that has the catalogue at revision `since` lacks. A product that only sold or was
 * restocked is sent as its stock alone. The cursor is the last product id sent.
 */
export async function catalogueChanges({ catalogue, store }, { since, cursor = '' }) {
  await store.catchUp();
  const { versions } = catalogue;
  const changed = (table) =>
    cursor
      ? []
      : [...catalogue[table].values()].filter(({ id }) => versions[table].get(id).revision > since);
  const pending = catalogue
    .view('versions', () => catalogue.all().map(({ id }) => versions.products.get(id)))
    .filter(({ id, revision }) => revision > since && id > cursor);
  const sent = pending.slice(0, PAGE_SIZE);
  const sentWhere = (test) => sent.filter(test).map(({ id }) => catalogue.products.get(id));
  return {
    revision: store.revision,
    categories: changed('categories'),
    brands: changed('brands'),
    products: sentWhere(({ editRevision }) => editRevision > since),
    stock: Object.fromEntries(
      sentWhere(({ editRevision }) => editRevision <= since).map(({ id, stock }) => [id, stock]),
    ),
    nextCursor: pending.length > PAGE_SIZE ? sent.at(-1).id : null,
  };
}
