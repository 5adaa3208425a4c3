import { formatCount, formatRupeesShort } from '#rules/money.js';
import { sellableQty } from '#rules/products.js';
import { formatPacks } from '#rules/quantities.js';
import { formatDateTime } from '#rules/time.js';
import { offerTone, packLabel } from '../../../utils/prices';

export const KIND_LABELS = {
  one_rupee: 'One rupee',
  daily: 'Daily offer',
  seasonal: 'Seasonal sale',
};

export const PHASE_LABELS = { live: 'Live', upcoming: 'Coming', ended: 'Ended' };

export const kindTag = ({ kind }) => ({ label: KIND_LABELS[kind], tone: offerTone(kind) });

export const periodOf = ({ startsAt, endsAt }) =>
  `${formatDateTime(startsAt)} to ${formatDateTime(endsAt)}`;

/** A device keeps no copy of products that were archived before it first loaded the catalogue. */
export const nameOf = (product) => product?.name ?? 'An archived product';

/** "₹8.50 each · Pack of 10 · 40 packs in stock" */
export const factsOf = (product) =>
  [
    `${formatRupeesShort(product.unitPricePaise)} each`,
    packLabel(product),
    `${formatPacks(sellableQty(product) / product.packSize)} in stock`,
  ].join(' · ');

export const warningTags = (warnings) =>
  warnings.map(({ message }) => ({ label: message, tone: 'warning', icon: 'warning' }));

const WARNINGS = {
  out_of_stock: 'out of stock',
  overlap: 'in an overlapping section',
  no_saving: 'not below the usual price',
  archived: 'no longer sold',
};

/** "2 out of stock, 1 no longer sold", from `sectionWarnings`. Empty when there are none. */
export function warningCounts(warnings) {
  const lists = [...warnings.values()];
  return Object.entries(WARNINGS)
    .flatMap(([code, words]) => {
      const { length } = lists.filter((list) => list.some((warning) => warning.code === code));
      return length > 0 ? `${formatCount(length)} ${words}` : [];
    })
    .join(', ');
}
