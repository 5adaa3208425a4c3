import { ONE_RUPEE_PAISE, sectionPhase } from '#rules/offers.js';
import { iso } from '#rules/time.js';
import { newId } from '../db/rows.js';
import { found, invalidField } from '../refusal.js';
import { readSection, storeSection } from './records.js';

/** Live and upcoming sections, earliest first. */
export const currentSections = (shop, now) =>
  [...shop.catalogue.sections.values()]
    .filter((section) => sectionPhase(section, now) !== 'ended')
    .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));

/** Fills in what a section's kind implies, and keeps prices and limits only for its own products. */
function completed({ catalogue }, draft) {
  const { id, kind, title, startsAt, endsAt } = draft;
  if (endsAt <= startsAt) throw invalidField('endsAt', 'The end must be after the start');
  const oneRupee = kind === 'one_rupee';
  const productIds = [...new Set(draft.productIds)];
  const offerPricePaise = {};
  const allocationPacks = {};
  for (const productId of productIds) {
    const product = catalogue.products.get(productId);
    if (!product) throw invalidField('productIds', `There is no product with the id ${productId}`);
    offerPricePaise[productId] = oneRupee ? ONE_RUPEE_PAISE : draft.offerPricePaise?.[productId];
    if (!offerPricePaise[productId])
      throw invalidField(
        `offerPricePaise.${productId}`,
        `Enter an offer price for ${product.name}`,
      );
    if (draft.allocationPacks?.[productId] !== undefined)
      allocationPacks[productId] = draft.allocationPacks[productId];
  }
  const maxQtyPerOrder = draft.maxQtyPerOrder ?? (oneRupee ? 1 : null);
  const maxPacksPerBuyer = draft.maxPacksPerBuyer ?? null;
  return {
    id,
    kind,
    title,
    startsAt,
    endsAt,
    productIds,
    offerPricePaise,
    maxQtyPerOrder,
    maxPacksPerBuyer,
    allocationPacks,
  };
}

/** Creates the section `id` if `changes` holds every field and there is none yet. */
export async function saveSection(shop, tx, id, changes) {
  const before = await readSection(tx.db, id);
  // Prices of ₹1 that were only implied must not pass into a section of another kind.
  const leavesOneRupee =
    before?.kind === 'one_rupee' && (changes.kind ?? before.kind) !== before.kind;
  const section = completed(shop, {
    ...before,
    ...(leavesOneRupee && { offerPricePaise: {} }),
    ...changes,
    id,
  });
  await storeSection(tx, section);
  return section;
}

export const createSection = (shop, input) =>
  shop.store.write((tx) => saveSection(shop, tx, newId(), input));

export const changeSection = (shop, id, changes) =>
  shop.store.write(async (tx) => {
    found(await readSection(tx.db, id), 'section');
    return saveSection(shop, tx, id, changes);
  });

/** Ends a live section now, and calls off one that has not started. */
export const endSection = (shop, id) =>
  shop.store.write(async (tx) => {
    const section = found(await readSection(tx.db, id), 'section');
    const now = shop.now();
    if (sectionPhase(section, now) === 'ended') return section;
    const startsAt = iso(Math.min(Date.parse(section.startsAt), now - 1));
    return saveSection(shop, tx, id, { startsAt, endsAt: iso(now) });
  });
