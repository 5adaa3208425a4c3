import { iso } from '#rules/time.js';
import { codec, count, newId } from '../db/rows.js';
import { recordEvent } from '../push/events.js';
import { found } from '../refusal.js';

export const orderCodec = codec({
  json: [
    'billingSnapshot',
    'addressSnapshot',
    'billTo',
    'lines',
    'deliveryTax',
    'rateChange',
    'timeline',
  ],
  flags: ['sameState', 'awaitingCheck'],
});

export const allOrders = (db) => db.selectFrom('orders').selectAll();

export const readOrders = async (query) => (await query.execute()).map(orderCodec.fromRow);

/** The counter of orders in a status, kept so that the staff queue never counts rows. */
export const statusCounter = (status) => `orders ${status}`;

export const orderCounter = (period) => `order number ${period}`;

/** What orders sort by: the period, followed by the number within it. */
export const serialOf = (period, number) => Number(period) * 1e9 + number;

/** With a buyer's `session`, another buyer's order is not found. */
export async function readOrder(db, id, session) {
  const [order] = await readOrders(allOrders(db).where('id', '=', id));
  const mine = !session || session.role === 'staff' || order?.userId === session.userId;
  return found(mine && order, 'order');
}

/**
 * The one way an order changes: applies `changes`, lists any refund for payout, adds `note` to the
 * timeline and tells the buyer. Gives the changed order.
 */
export async function changeOrder(
  tx,
  order,
  { changes, refundPaise = 0, note, topic = 'orders', now },
) {
  const status = changes.status ?? order.status;
  const moved = status !== order.status;
  const at = iso(now);
  const update = {
    ...changes,
    refundedPaise: order.refundedPaise + refundPaise,
    timeline: [...order.timeline, { status: moved ? status : null, at, note }],
  };
  await tx.db
    .updateTable('orders')
    .set(orderCodec.toRow(update))
    .where('id', '=', order.id)
    .execute();
  if (moved) await count(tx, { [statusCounter(order.status)]: -1, [statusCounter(status)]: 1 });
  if (refundPaise > 0) {
    await tx.db
      .insertInto('refunds')
      .values({
        id: newId(),
        orderId: order.id,
        amountPaise: refundPaise,
        reason: note,
        createdAt: at,
      })
      .execute();
  }
  await recordEvent(tx, {
    userId: order.userId,
    orderId: order.id,
    status,
    topic: moved ? 'orders' : topic,
    title: `Order ${order.number}${moved ? ` is ${status}` : ''}`,
    message: note,
    createdAt: at,
  });
  return { ...order, ...update };
}
