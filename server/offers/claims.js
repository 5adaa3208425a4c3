// A claim is an order's line at an offer price. It counts against the section's limits until the
// order is cancelled. `packsTaken` keeps the claims' totals, so that pricing never adds them up.
import { sql } from 'kysely';
import { prepared } from '../db/prepared.js';
import { addedUp } from '../db/rows.js';

const PACKS = ['sectionId', 'productId', 'packs'];

const totalsOf = (db, sectionIds) =>
  db.selectFrom('packsTaken').select(PACKS).where('sectionId', 'in', sectionIds);

/**
 * The sections' totals, whose `orderId` is null, and one buyer's claims. Accounts are one buyer if
 * they share a GSTIN, now or on an earlier claim. Each part of the union has an index of its own.
 */
const readPacks = prepared((db, sectionIds, { userId, gstins }) => {
  const claims = db
    .selectFrom('claims')
    .select([...PACKS, 'orderId'])
    .where('sectionId', 'in', sectionIds);
  const sharingAGstin = () => [
    claims.where('profileGstin', 'in', gstins),
    claims.where('invoiceGstin', 'in', gstins),
    claims.where(
      'userId',
      'in',
      db.selectFrom('profiles').select('profiles.userId').where('gstin', 'in', gstins),
    ),
  ];
  return totalsOf(db, sectionIds)
    .select(sql.lit(null).as('orderId'))
    .union([claims.where('userId', '=', userId), ...(gstins.length > 0 ? sharingAGstin() : [])]);
});

const isLimited = (section) =>
  section.maxPacksPerBuyer !== null || Object.keys(section.allocationPacks).length > 0;

/** The sections with the `packsLeft` and `packsClaimed` that pricing reads, for `{ userId, gstins }`. */
export async function withClaims(db, sections, buyer) {
  const counted = new Map(
    sections.map((section) => [
      section.id,
      { ...section, packsLeft: { ...section.allocationPacks }, packsClaimed: {} },
    ]),
  );
  const ids = sections.filter(isLimited).map(({ id }) => id);
  const rows = ids.length > 0 ? await readPacks(db, ids, buyer) : [];
  for (const { sectionId, productId, packs, orderId } of rows) {
    const { packsLeft, packsClaimed, maxPacksPerBuyer } = counted.get(sectionId);
    if (orderId === null) {
      if (productId in packsLeft) packsLeft[productId] = Math.max(0, packsLeft[productId] - packs);
    } else if (maxPacksPerBuyer !== null) {
      packsClaimed[productId] = (packsClaimed[productId] ?? 0) + packs;
    }
  }
  return [...counted.values()];
}

const insertClaims = prepared((db, claims) => db.insertInto('claims').values(claims));

const addPacks = prepared((db, rows) =>
  db
    .insertInto('packsTaken')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['sectionId', 'productId']).doUpdateSet(addedUp('packsTaken', 'packs')),
    ),
);

const moveTotals = (tx, claims, sign) =>
  addPacks(
    tx.db,
    claims.map(({ sectionId, productId, packs }) => ({
      sectionId,
      productId,
      packs: sign * packs,
    })),
  );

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
  if (claims.length > 0)
    await Promise.all([insertClaims(tx.db, claims), moveTotals(tx, claims, 1)]);
}

export async function releaseClaims(tx, orderId) {
  const claims = await tx.db
    .deleteFrom('claims')
    .where('orderId', '=', orderId)
    .returning(PACKS)
    .execute();
  if (claims.length > 0) await moveTotals(tx, claims, -1);
}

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
  const totals = await totalsOf(db, [sectionId]).where('packs', '>', 0).execute();
  const packsTaken = Object.fromEntries(totals.map(({ productId, packs }) => [productId, packs]));
  return { ...given, ...earned, packsTaken };
}
