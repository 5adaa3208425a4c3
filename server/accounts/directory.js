// What staff search accounts by, held in memory from their first search. A database would have to
// read every account to find a few letters from the middle of a name or a phone number.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { prepared } from '../db/prepared.js';

const ACCOUNTS_AT_ONCE = 500;

const changedAccounts = prepared((db, last) =>
  db
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .select(['id', 'revision', 'email', 'creditApproved', 'businessName', 'gstin', 'phone'])
    .where((eb) => eb(eb.refTuple('revision', 'id'), '>', eb.tuple(last.revision, last.id)))
    .orderBy('revision')
    .orderBy('id')
    .limit(ACCOUNTS_AT_ONCE),
);

/** An order keeps the business name that it was placed under. */
const namesOnOrders = (db, userIds) =>
  db
    .selectFrom('orders')
    .select(['userId', 'businessName'])
    .distinct()
    .where('userId', 'in', userIds)
    .execute();

const searchable = (texts) => texts.join('\n').toLowerCase();

/**
 * Gives a function that gives every account as it is now, newest first: `{ userId, creditApproved,
 * names, contacts }`. The last two are lower-case texts, and `names` includes former ones.
 */
export function createDirectory(db) {
  const byId = new Map();
  let last = { revision: 0, id: '' };
  let newestFirst = [];
  let turn = Promise.resolve();

  async function add(accounts) {
    const names = new Map(accounts.map(({ id, businessName }) => [id, new Set([businessName])]));
    for (const { userId, businessName } of await namesOnOrders(db, [...names.keys()]))
      names.get(userId).add(businessName);
    for (const { id, creditApproved, email, gstin, phone } of accounts) {
      if (!byId.has(id))
        byId.set(id, { userId: id, creditApproved: false, names: '', contacts: '' });
      Object.assign(byId.get(id), {
        creditApproved: Boolean(creditApproved),
        names: searchable([...names.get(id)]),
        contacts: searchable([email, gstin, phone]),
      });
    }
    const { revision, id } = accounts.at(-1);
    last = { revision, id };
  }

  async function update() {
    for (let accounts; (accounts = await changedAccounts(db, last)).length > 0; await nextTurn())
      await add(accounts);
    if (newestFirst.length < byId.size)
      newestFirst = [...byId.values()].sort((a, b) => (a.userId < b.userId ? 1 : -1));
    return newestFirst;
  }

  return () => (turn = turn.then(update, update));
}
