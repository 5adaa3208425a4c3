import { formatRupees } from '#rules/money.js';
import { iso } from '#rules/time.js';
import { countRows } from '../db/rows.js';
import { page } from '../http/schemas.js';
import { changeOrder, readOrder } from '../orders/records.js';
import { found } from '../refusal.js';

const refunds = (db) =>
  db
    .selectFrom('refunds')
    .innerJoin('orders', 'orders.id', 'refunds.orderId')
    .selectAll('refunds')
    .select(['number as orderNumber', 'businessName', 'phone']);

/** Those still to pay out, oldest first; or with `paidOut`, the others, newest first. */
export async function listRefunds(db, query) {
  const matching = refunds(db).where('paidOutAt', query.paidOut ? 'is not' : 'is', null);
  const items = await matching
    .orderBy('refunds.id', query.paidOut ? 'desc' : 'asc')
    .limit(query.limit)
    .offset(query.cursor)
    .execute();
  return page(items, await countRows(matching), query);
}

export const recordPayout = (shop, id, payoutReference) =>
  shop.store.write(async (tx) => {
    const refund = found(
      await refunds(tx.db).where('refunds.id', '=', id).executeTakeFirst(),
      'refund',
    );
    if (refund.paidOutAt) return refund;
    const now = shop.now();
    const payout = { paidOutAt: iso(now), payoutReference };
    await tx.db.updateTable('refunds').set(payout).where('id', '=', id).execute();
    const note = `Refund of ${formatRupees(refund.amountPaise)} paid out, reference ${payoutReference}.`;
    await changeOrder(tx, await readOrder(tx.db, refund.orderId), {
      changes: {},
      note,
      topic: 'payments',
      now,
    });
    return { ...refund, ...payout };
  });
