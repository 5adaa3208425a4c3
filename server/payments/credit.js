import { prepared } from '../db/prepared.js';

/** Credit orders that stand and are not paid in full, shipped ones included. */
export const unpaidCreditOrders = (db) =>
  db
    .selectFrom('orders')
    .where('paymentStatus', '=', 'pending')
    .where('paymentMethod', '=', 'credit')
    .where('status', '<>', 'cancelled');

export const outstanding = (db) =>
  unpaidCreditOrders(db).select((eb) =>
    eb.fn.coalesce(eb.fn.sum(eb('totalPaise', '-', eb.ref('paidPaise'))), eb.lit(0)).as('paise'),
  );

const outstandingRows = prepared((db, userId) => outstanding(db).where('userId', '=', userId));

export const outstandingOf = async (db, userId) => (await outstandingRows(db, userId))[0].paise;
