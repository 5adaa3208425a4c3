import { addressToBill, GSTIN_STATE_MISMATCH } from '#rules/gstin.js';
import { isOpen } from '#rules/orders.js';
import { moveClaims } from '../offers/claims.js';
import { refusal } from '../refusal.js';
import { changeOrder, readOrder } from './records.js';

/** An order's `gstinOnInvoice` and the address it bills to. */
export function billingFor(gstin, billingAddress, deliveryAddress) {
  const billTo = addressToBill(gstin, billingAddress, deliveryAddress);
  if (billTo) return { gstinOnInvoice: gstin, billTo };
  const message = `${GSTIN_STATE_MISMATCH.message} the billing or the delivery address`;
  throw refusal(GSTIN_STATE_MISMATCH.code, message, { fields: { gstin: message } });
}

export const correctGstin = (shop, session, orderId, gstin) =>
  shop.store.write(async (tx) => {
    const order = await readOrder(tx.db, orderId, session);
    if (!isOpen(order))
      throw refusal(
        'invalid_transition',
        `The GSTIN of an order that is ${order.status} cannot be changed.`,
      );
    if (gstin === order.gstinOnInvoice) return order;
    const changes = billingFor(gstin, order.billingSnapshot, order.addressSnapshot);
    if (gstin) await moveClaims(tx, order.id, gstin);
    const by = session.userId === order.userId ? 'the buyer' : 'the shop';
    const note = `GSTIN changed from ${order.gstinOnInvoice ?? 'none'} to ${gstin ?? 'none'} by ${by}.`;
    return changeOrder(tx, order, { changes, note, now: shop.now() });
  });
