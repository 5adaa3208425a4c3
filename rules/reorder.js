import { formatRupees } from './money.js';
import { liveSections, offersFor, priceParts } from './offers.js';
import { quantitiesOf } from './orders.js';
import { formatQty, mostAvailable } from './quantities.js';

/**
 * Cart edits that repeat an order's lines at today's prices, and a note for each product that
 * changed or is gone. A quantity is lowered to the stock but never raised: the cart offers that.
 */
export function planReorder(orderLines, { productOf, sections, now }) {
  const live = liveSections(sections, now);
  const lines = [];
  const changes = [];
  for (const [productId, orderedQty] of quantitiesOf(orderLines)) {
    const product = productOf(productId);
    const note = (code, message) =>
      changes.push({ productId, code, message: `${product.name}: ${message}` });
    const offers = offersFor(productId, live);
    const qty = orderedQty > product.stock ? mostAvailable(product, offers) : orderedQty;
    if (!product.active) note('unavailable', 'no longer sold.');
    else if (qty === 0) note('insufficient_stock', 'out of stock.');
    else {
      lines.push({ productId, qty });
      if (qty < orderedQty) note('insufficient_stock', `only ${formatQty(product, qty)} in stock.`);
      const prices = (parts) =>
        parts.map((part) => formatRupees(part.unitPricePaise)).join(' and ');
      const was = prices(orderLines.filter((line) => line.productId === productId));
      const today = prices(priceParts(product, qty, offers));
      if (was !== today) note('price_changed', `was ${was} each, now ${today}.`);
    }
  }
  return { lines, changes };
}
