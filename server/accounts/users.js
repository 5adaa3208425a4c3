import { iso } from '#rules/time.js';
import { codec, newId } from '../db/rows.js';

export const userCodec = codec({ json: ['notifications'], flags: ['creditApproved'] });

const PUBLIC_FIELDS = ['id', 'authSubject', 'email', 'createdAt'];

export const findOrCreateUser = (tx, { authSubject, email }, now) =>
  tx.db
    .insertInto('users')
    .values(
      userCodec.toRow({
        id: newId(),
        authSubject,
        email,
        createdAt: iso(now),
        creditApproved: false,
        creditLimitPaise: 0,
        notifications: { orders: true, payments: true },
      }),
    )
    .onConflict((conflict) => conflict.column('authSubject').doUpdateSet({ email }))
    .returning(PUBLIC_FIELDS)
    .executeTakeFirst();

export const readUser = (db, userId) =>
  db.selectFrom('users').select(PUBLIC_FIELDS).where('id', '=', userId).executeTakeFirst();

export const updateUser = (tx, userId, changes) =>
  tx.db.updateTable('users').set(userCodec.toRow(changes)).where('id', '=', userId).execute();

/** Which topics of order events raise a notification: `{ orders, payments }`. */
export async function readNotifications(db, userId) {
  const row = await db
    .selectFrom('users')
    .select('notifications')
    .where('id', '=', userId)
    .executeTakeFirst();
  return userCodec.fromRow(row).notifications;
}
