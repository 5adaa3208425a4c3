import { formatUnits } from '#rules/quantities.js';

/** The offer that a list shows on a product: the cheapest open one, if it beats the usual price or the `slab` in force. */
export const shownOffer = (product, offers, slab) =>
  offers[0]?.pricePaise < (slab ?? product).unitPricePaise ? offers[0] : null;

export const shownPrice = (product, offers, slab) =>
  shownOffer(product, offers, slab)?.pricePaise ?? (slab ?? product).unitPricePaise;

export const offerTone = (kind) => (kind === 'one_rupee' ? 'rupee' : 'success');

/** "Pack of 10", or "Sold singly" */
export const packLabel = ({ packSize }) => (packSize === 1 ? 'Sold singly' : `Pack of ${packSize}`);

/** "pc", to follow a price. */
export const unitLabel = (product) => formatUnits(product, 1).slice(2);
