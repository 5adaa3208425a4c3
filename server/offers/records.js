import { codec, upsert } from '../db/rows.js';

const sectionCodec = codec({ json: ['productIds', 'offerPricePaise', 'allocationPacks'] });

export const sectionFromRow = ({ revision, ...row }) => sectionCodec.fromRow(row);

export async function readSection(db, id) {
  const row = await db.selectFrom('sections').selectAll().where('id', '=', id).executeTakeFirst();
  return row && sectionFromRow(row);
}

export const storeSection = (tx, section) =>
  upsert(tx, 'sections', 'id', [
    sectionCodec.toRow({ ...section, revision: tx.stamp('sections') }),
  ]);
