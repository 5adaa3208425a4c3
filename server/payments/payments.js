import { formatRupees, sumOf } from '#rules/money.js';
import {
  duePaise,
  enterReference,
  failPayment,
  isPayable,
  receivePayment,
  spreadRepayment,
} from '#rules/payments.js';
import { iso } from '#rules/time.js';
import { readCurrentOrder } from '../orders/cancel.js';
import { changeOrder, readOrders } from '../orders/records.js';
import { invalidField } from '../refusal.js';
import { unpaidCreditOrders } from './credit.js';

const paymentsWith = (db, reference) =>
  db.selectFrom('payments').select('status').where('reference', '=', reference);

function describe(order, { status, amountPaise, reference }, { changes, refundPaise }) {
  if (status === 'failed') return `Payment ${reference} failed.`;
  const received = `${formatRupees(amountPaise)} received, reference ${reference}.`;
  if (refundPaise > 0) return `${received} ${formatRupees(refundPaise)} will be refunded.`;
  const due = duePaise({ ...order, ...changes });
  return due > 0 ? `${received} ${formatRupees(due)} is still due.` : received;
}

async function apply(tx, order, payment, now) {
  const { status, amountPaise, reference } = payment;
  await tx.db
    .insertInto('payments')
    .values({
      orderId: order.id,
      userId: order.userId,
      reference,
      status,
      amountPaise,
      createdAt: iso(now),
    })
    .execute();
  const outcome =
    status === 'paid' ? receivePayment(order, amountPaise, now) : failPayment(order, now);
  if (!outcome) return order;
  return changeOrder(tx, order, {
    ...outcome,
    note: describe(order, payment, outcome),
    topic: 'payments',
    now,
  });
}

/** A repeated result changes nothing. Money that arrives under a reference that had failed still counts. */
export const recordPayment = (shop, orderId, payment) =>
  shop.store.write(async (tx) => {
    const now = shop.now();
    const order = await readCurrentOrder(tx, orderId, now);
    const earlier = await paymentsWith(tx.db, payment.reference)
      .where('orderId', '=', order.id)
      .execute();
    const repeated = earlier.some(({ status }) => status === 'paid' || status === payment.status);
    return repeated ? order : apply(tx, order, payment, now);
  });

/** A reference that already has a result is not news, so it is refused and stops no clock. */
export const recordReference = (shop, orderId, reference) =>
  shop.store.write(async (tx) => {
    const now = shop.now();
    const order = await readCurrentOrder(tx, orderId, now);
    if (!isPayable(order) || (order.awaitingCheck && order.paymentReference === reference))
      return order;
    if (await paymentsWith(tx.db, reference).where('orderId', '=', order.id).executeTakeFirst()) {
      throw invalidField(
        'reference',
        'The shop has already checked this reference. Enter the one from your new payment.',
      );
    }
    const note = `Payment reference ${reference} entered, for the shop to check.`;
    return changeOrder(tx, order, {
      changes: enterReference(order, reference, now),
      note,
      topic: 'payments',
      now,
    });
  });

export const recordRepayment = (shop, userId, { amountPaise, reference }) =>
  shop.store.write(async (tx) => {
    if (
      await paymentsWith(tx.db, reference)
        .where('userId', '=', userId)
        .where('status', '=', 'paid')
        .executeTakeFirst()
    ) {
      throw invalidField(
        'reference',
        `A payment with the reference ${reference} is already recorded for this buyer`,
      );
    }
    const orders = await readOrders(
      unpaidCreditOrders(tx.db).selectAll().where('userId', '=', userId).orderBy('serial'),
    );
    const shares = spreadRepayment(orders, amountPaise);
    const owedPaise = sumOf(shares, 'amountPaise');
    if (owedPaise < amountPaise)
      throw invalidField('amountPaise', `This buyer owes only ${formatRupees(owedPaise)}`);
    for (const share of shares)
      await apply(
        tx,
        share.order,
        { status: 'paid', amountPaise: share.amountPaise, reference },
        shop.now(),
      );
  });
