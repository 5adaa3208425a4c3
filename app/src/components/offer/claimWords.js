import { formatRupeesShort } from '#rules/money.js';
import { ONE_RUPEE_PAISE } from '#rules/offers.js';
import { formatPacks } from '#rules/quantities.js';
import { packLabel } from '../../utils/prices';

export const SECURED_WHEN_ORDERED = 'A claim is secured only when you place the order.';

/** "Pack of 10 for ₹10 + GST" */
export function packDeal(product) {
  const price = formatRupeesShort(product.packSize * ONE_RUPEE_PAISE);
  return `${packLabel(product)} for ${price}${product.gstRatePct > 0 ? ' + GST' : ''}`;
}

/** A one-rupee section's terms, in one sentence. */
export function termsOf({ maxQtyPerOrder, maxPacksPerBuyer }) {
  const limits = [
    maxQtyPerOrder &&
      maxQtyPerOrder <= (maxPacksPerBuyer ?? Infinity) &&
      `${formatPacks(maxQtyPerOrder)} per order`,
    maxPacksPerBuyer && `${formatPacks(maxPacksPerBuyer)} per buyer`,
  ].filter(Boolean);
  const limit = limits.length > 0 ? `, up to ${limits.join(' and ')}` : '';
  return `Each product is ₹1 a piece + GST${limit}.`;
}
