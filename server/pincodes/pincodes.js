import { DEFAULT_DELIVERY_DAYS } from '#rules/delivery.js';
import { codec, contains, countRows, upsert } from '../db/rows.js';
import { page } from '../http/schemas.js';
import { found } from '../refusal.js';

export const pincodeCodec = codec({ json: ['otherStates'], flags: ['active'] });

export const findPincode = async (db, code) =>
  pincodeCodec.fromRow(
    await db.selectFrom('pincodes').selectAll().where('code', '=', code).executeTakeFirst(),
  );

export const savePincodes = (tx, records) =>
  upsert(
    tx,
    'pincodes',
    'code',
    records.map(
      ({
        code,
        state,
        otherStates = [],
        district,
        deliveryDays = DEFAULT_DELIVERY_DAYS,
        active = true,
      }) =>
        pincodeCodec.toRow({
          code,
          state,
          otherStates: [...new Set(otherStates)].filter((other) => other !== state),
          district,
          deliveryDays,
          active,
        }),
    ),
  );

export async function saveStandardPincodes(tx) {
  const { standardPincodes } = await import('./data/index.js');
  await savePincodes(tx, standardPincodes());
}

async function rewrite(shop, code, change) {
  return shop.store.write(async (tx) => {
    await savePincodes(tx, [change(await findPincode(tx.db, code))]);
    return findPincode(tx.db, code);
  });
}

export const putPincode = (shop, code, input) =>
  rewrite(shop, code, (before) => ({ ...before, ...input, code }));

/** The record stays, so that saved addresses keep their state. */
export const switchOffPincode = (shop, code) =>
  rewrite(shop, code, (before) => ({ ...found(before, 'pincode'), active: false }));

export async function listPincodes(db, query) {
  const matching = db
    .selectFrom('pincodes')
    .selectAll()
    .$if(Boolean(query.q), (all) =>
      /^\d+$/.test(query.q)
        ? all.where('code', 'like', `${query.q}%`)
        : all.where(contains(['district', 'state'], query.q)),
    )
    .$if(query.active !== undefined, (all) => all.where('active', '=', Number(query.active)));
  const rows = await matching.orderBy('code').limit(query.limit).offset(query.cursor).execute();
  return page(rows.map(pincodeCodec.fromRow), await countRows(matching), query);
}
