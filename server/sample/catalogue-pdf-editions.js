import { DAY, indianTime, iso } from '#rules/time.js';
import { addCatalogues } from '../brand-catalogues/records.js';

const NEW_IN_EVERY = 18;

/** Gives every brand a catalogue: a few from this week, and the rest from months ago. */
export function addSampleCatalogues(tx, brands, now) {
  const catalogues = brands.map((brand, at) => {
    const daysOld = at % NEW_IN_EVERY === 0 ? 1 + (at % 5) : 100 + ((at * 37) % 160);
    return {
      brandId: brand.id,
      source: 'sample',
      title: 'Trade catalogue',
      edition: String(indianTime(now).year),
      createdAt: iso(now - daysOld * DAY),
    };
  });
  return addCatalogues(tx, catalogues, now);
}
