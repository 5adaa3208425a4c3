import { addressToBill, GSTIN_STATE_MISMATCH } from '#rules/gstin.js';
import { isOpen } from '#rules/orders.js';
import { moveClaims, withClaims } from '../offers/claims.js';
import { invalidField, refusal } from '../refusal.js';
import { changeOrder, readOrder } from './records.js';

/** An order's `gstinOnInvoice` and the address it bills to. */
export function billingFor(gstin, billingAddress, deliveryAddress) {
  const billTo = addressToBill(gstin, billingAddress, deliveryAddress);
  if (billTo) return { gstinOnInvoice: gstin, billTo };
  const message = `${GSTIN_STATE_MISMATCH.message} the billing or the delivery address`;
  throw refusal(GSTIN_STATE_MISMATCH.code, message, { fields: { gstin: message } });
}

/** A buyer may not pool offer packs from several accounts by giving them one GSTIN afterwards. */
async function checkOfferLimits({ catalogue }, db, { userId, lines, gstinOnInvoice }, gstin) {
  const claimed = lines.filter((line) => line.offerSectionId);
  const sections = [...new Set(claimed.map((line) => catalogue.sections.get(line.offerSectionId)))];
  const claimsOf = (gstins) => withClaims(db, sections, { userId, gstins: gstins.filter(Boolean) });
  const [before, after] = [await claimsOf([gstinOnInvoice]), await claimsOf([gstin])];
  for (const { offerSectionId, productId, name } of claimed) {
    const index = sections.findIndex(({ id }) => id === offerSectionId);
    const allowed = Math.max(
      sections[index].maxPacksPerBuyer,
      before[index].packsClaimed[productId],
    );
    if (after[index].packsClaimed[productId] > allowed) {
      throw invalidField(
        'gstin',
        `This GSTIN has already had its limit of ${name} at the offer price. Ask the shop to change it.`,
      );
    }
  }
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
    if (gstin && session.role !== 'staff') await checkOfferLimits(shop, tx.db, order, gstin);
    if (gstin) await moveClaims(tx, order.id, gstin);
    const by = session.userId === order.userId ? 'the buyer' : 'the shop';
    const note = `GSTIN changed from ${order.gstinOnInvoice ?? 'none'} to ${gstin ?? 'none'} by ${by}.`;
    return changeOrder(tx, order, { changes, note, now: shop.now() });
  });
