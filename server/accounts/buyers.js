import { gstinHint } from '#rules/gstin.js';
import { contains, countRows } from '../db/rows.js';
import { page } from '../http/schemas.js';
import { outstanding } from '../payments/credit.js';
import { found } from '../refusal.js';
import { updateUser, userCodec } from './users.js';

const buyers = (db) =>
  db
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .select([
      'users.id as userId',
      'email',
      'businessName',
      'buyerType',
      'gstin',
      'state',
      'phone',
      'creditApproved',
      'creditLimitPaise',
    ])
    .select((eb) =>
      outstanding(eb).whereRef('orders.userId', '=', 'users.id').as('outstandingPaise'),
    );

const asBuyer = (row) => ({ ...userCodec.fromRow(row), gstinHint: gstinHint(row.gstin) });

export const readBuyer = async (db, userId) =>
  asBuyer(found(await buyers(db).where('users.id', '=', userId).executeTakeFirst(), 'buyer'));

/** Newest first. */
export async function listBuyers(db, query) {
  const matching = buyers(db)
    .$if(Boolean(query.q), (all) =>
      all.where(contains(['businessName', 'email', 'gstin', 'phone'], query.q)),
    )
    .$if(query.creditApproved !== undefined, (all) =>
      all.where('creditApproved', '=', Number(query.creditApproved)),
    );
  const rows = await matching
    .orderBy('users.id', 'desc')
    .limit(query.limit)
    .offset(query.cursor)
    .execute();
  const everyone = !query.q && query.creditApproved === undefined;
  const total = await countRows(everyone ? db.selectFrom('users') : matching);
  return page(rows.map(asBuyer), total, query);
}

export const setCredit = (shop, userId, changes) =>
  shop.store.write(async (tx) => {
    const buyer = { ...(await readBuyer(tx.db, userId)), ...changes };
    await updateUser(tx, userId, {
      creditApproved: buyer.creditApproved,
      creditLimitPaise: buyer.creditLimitPaise,
    });
    return buyer;
  });
