import { formatRupees } from '#rules/money.js';
import { cancelProblem, quantitiesOf } from '#rules/orders.js';
import { isOverdue, refundAll } from '#rules/payments.js';
import { iso } from '#rules/time.js';
import { moveStock } from '../catalogue/records.js';
import { releaseClaims } from '../offers/claims.js';
import { refuseIf } from '../refusal.js';
import { changeOrder, readOrder } from './records.js';

const OVERDUE_PER_CHECK = 500;

async function cancel(tx, order, cancelReason, now) {
  await moveStock(tx, quantitiesOf(order.lines), 1);
  await releaseClaims(tx, order.id);
  const { changes, refundPaise } = refundAll(order);
  const refund = refundPaise > 0 ? ` (${formatRupees(refundPaise)} to be refunded)` : '';
  return changeOrder(tx, order, {
    changes: { ...changes, status: 'cancelled', cancelReason, rateChange: null },
    refundPaise,
    note: cancelReason + refund,
    now,
  });
}

/** The order as it stands at `now`: cancelled, if its time to pay has run out unnoticed. */
export async function readCurrentOrder(tx, orderId, now, session) {
  const order = await readOrder(tx.db, orderId, session);
  return isOverdue(order, now) ? cancel(tx, order, 'Not paid in time', now) : order;
}

/** `role` is the one that the caller acts in: staff cancel their own purchases as buyers. */
export const cancelOrder = (shop, session, orderId, { role, reason }) =>
  shop.store.write(async (tx) => {
    const order = await readOrder(tx.db, orderId, { ...session, role });
    refuseIf(cancelProblem(order, role));
    return cancel(tx, order, reason, shop.now());
  });

export async function cancelOverdueOrders(shop) {
  const overdue = await shop.store.db
    .selectFrom('orders')
    .select('id')
    .where('payBy', '<=', iso(shop.now()))
    .limit(OVERDUE_PER_CHECK)
    .execute();
  await Promise.all(
    overdue.map(({ id }) => shop.store.write((tx) => readCurrentOrder(tx, id, shop.now()))),
  );
}
