import { gstinHint } from '#rules/gstin.js';
import { pageOfArray } from '../http/schemas.js';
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
export async function listBuyers({ store, directory }, query) {
  const { all, matching } = await directory();
  let accounts = query.q ? matching(query.q) : all;
  if (query.creditApproved !== undefined)
    accounts = accounts.filter(({ creditApproved }) => creditApproved === query.creditApproved);
  const list = pageOfArray(accounts, query);
  if (list.items.length === 0) return list;
  const userIds = list.items.map(({ userId }) => userId);
  const rows = await buyers(store.db)
    .where('users.id', 'in', userIds)
    .orderBy('users.id', 'desc')
    .execute();
  return { ...list, items: rows.map(asBuyer) };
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
