// A claim is an order's line at an offer price. It counts against the section's limits until the
// order is cancelled.

function packsBy(query) {
  return query
    .select(['sectionId', 'productId', (eb) => eb.fn.sum('packs').as('packs')])
    .groupBy(['sectionId', 'productId'])
    .execute();
}

/** Accounts are one buyer if they share a GSTIN, now or on an earlier claim. */
const byBuyer =
  ({ userId, gstins }) =>
  (eb) => {
    if (gstins.length === 0) return eb('userId', '=', userId);
    return eb.or([
      eb('userId', '=', userId),
      eb('profileGstin', 'in', gstins),
      eb('invoiceGstin', 'in', gstins),
      eb(
        'userId',
        'in',
        eb.selectFrom('profiles').select('profiles.userId').where('gstin', 'in', gstins),
      ),
    ]);
  };

const hasSetAside = (section) => Object.keys(section.allocationPacks).length > 0;

/**
 * The sections with the `packsLeft` and `packsClaimed` that pricing reads, for a buyer
 * `{ userId, gstins }`. With `productIds`, the counts hold for those products alone.
 */
export async function withClaims(db, sections, buyer, productIds) {
  const claimed = (isLimited, narrow = (claims) => claims) => {
    const ids = sections.filter(isLimited).map(({ id }) => id);
    if (ids.length === 0) return [];
    const claims = db.selectFrom('claims').where('sectionId', 'in', ids);
    return packsBy(narrow(productIds ? claims.where('productId', 'in', productIds) : claims));
  };
  const counted = new Map(
    sections.map((section) => [
      section.id,
      { ...section, packsLeft: { ...section.allocationPacks }, packsClaimed: {} },
    ]),
  );
  for (const { sectionId, productId, packs } of await claimed(hasSetAside)) {
    const { packsLeft } = counted.get(sectionId);
    if (productId in packsLeft) packsLeft[productId] = Math.max(0, packsLeft[productId] - packs);
  }
  const own = await claimed(
    (section) => section.maxPacksPerBuyer !== null,
    (claims) => claims.where(byBuyer(buyer)),
  );
  for (const { sectionId, productId, packs } of own)
    counted.get(sectionId).packsClaimed[productId] = packs;
  return [...counted.values()];
}

export async function takeClaims(tx, order, profileGstin) {
  const claims = order.lines
    .filter((line) => line.offerSectionId)
    .map((line) => ({
      orderId: order.id,
      sectionId: line.offerSectionId,
      productId: line.productId,
      userId: order.userId,
      profileGstin,
      invoiceGstin: order.gstinOnInvoice,
      packs: line.qty / line.packSize,
      savedPaise: line.savedPaise,
    }));
  if (claims.length > 0) await tx.db.insertInto('claims').values(claims).execute();
}

export const releaseClaims = (tx, orderId) =>
  tx.db.deleteFrom('claims').where('orderId', '=', orderId).execute();

export const moveClaims = (tx, orderId, invoiceGstin) =>
  tx.db.updateTable('claims').set({ invoiceGstin }).where('orderId', '=', orderId).execute();

/** What a section has given away in orders that stand. */
export async function sectionResults(db, sectionId) {
  const claims = db.selectFrom('claims').where('sectionId', '=', sectionId);
  const orZero = (eb, column) => eb.fn.coalesce(eb.fn.sum(column), eb.lit(0));
  const given = await claims
    .select((eb) => [
      eb.fn
        .count(eb.fn.coalesce('profileGstin', 'invoiceGstin', 'userId'))
        .distinct()
        .as('buyers'),
      orZero(eb, 'savedPaise').as('givenAwayPaise'),
    ])
    .executeTakeFirst();
  const earned = await db
    .selectFrom('orders')
    .select((eb) => [
      eb.fn.countAll().as('orders'),
      orZero(eb, 'subtotalPaise').as('orderValuePaise'),
    ])
    .where('id', 'in', claims.select('orderId'))
    .executeTakeFirst();
  const packsTaken = Object.fromEntries(
    (await packsBy(claims)).map(({ productId, packs }) => [productId, packs]),
  );
  return { ...given, ...earned, packsTaken };
}
