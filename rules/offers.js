import { slabPrice } from './products.js';

export const OFFER_KINDS = ['one_rupee', 'daily', 'seasonal'];
export const ONE_RUPEE_PAISE = 100;

/** 'upcoming', 'live' or 'ended'. */
export function sectionPhase(section, now) {
  if (now >= Date.parse(section.endsAt)) return 'ended';
  return now < Date.parse(section.startsAt) ? 'upcoming' : 'live';
}

export const liveSections = (sections, now) =>
  sections.filter((section) => sectionPhase(section, now) === 'live');

/** When any of `sections` next starts or ends; Infinity if none will. */
export const nextPhaseChange = (sections, now) =>
  Math.min(
    ...sections
      .flatMap((section) => [Date.parse(section.startsAt), Date.parse(section.endsAt)])
      .filter((time) => time > now),
  );

/**
 * What a section offers one buyer on one product. `maxPacks` is the tightest of the per-order cap,
 * the buyer's remaining limit and the packs still set aside. It reads the section's `packsLeft`
 * and `packsClaimed` (this buyer's), both by product id.
 */
export function offerOf(section, productId) {
  const buyerLeft =
    (section.maxPacksPerBuyer ?? Infinity) - (section.packsClaimed?.[productId] ?? 0);
  const setAside = section.packsLeft?.[productId] ?? Infinity;
  return {
    sectionId: section.id,
    kind: section.kind,
    pricePaise: section.offerPricePaise[productId],
    maxPacks: Math.max(0, Math.min(section.maxQtyPerOrder ?? Infinity, buyerLeft, setAside)),
  };
}

/** The offers open on a product among the `live` sections, cheapest first. */
export const offersFor = (productId, live) =>
  live
    .filter((section) => Object.hasOwn(section.offerPricePaise, productId))
    .map((section) => offerOf(section, productId))
    .filter((offer) => offer.maxPacks > 0)
    .sort((a, b) => a.pricePaise - b.pricePaise || (a.sectionId < b.sectionId ? -1 : 1));

/**
 * Prices `qty` as `[{ qty, unitPricePaise, offerSectionId, offerKind }]`: each offer that beats the
 * slab takes what its cap allows, and the rest pays the slab price of the whole quantity.
 */
export function priceParts(product, qty, offers) {
  const normalPaise = slabPrice(product, qty);
  const parts = [];
  let rest = qty;
  for (const offer of offers) {
    if (rest === 0 || offer.pricePaise >= normalPaise) break;
    const taken = Math.min(rest, offer.maxPacks * product.packSize);
    parts.push({
      qty: taken,
      unitPricePaise: offer.pricePaise,
      offerSectionId: offer.sectionId,
      offerKind: offer.kind,
    });
    rest -= taken;
  }
  if (rest > 0)
    parts.push({ qty: rest, unitPricePaise: normalPaise, offerSectionId: null, offerKind: null });
  return parts;
}
