// The sample shop's offers follow the calendar. Each run of a series has an id made from its place
// in the calendar, so it is made once, and whatever staff then do to it stands.
import { categoryFamily } from '#rules/browse.js';
import { sectionPhase } from '#rules/offers.js';
import { stockLevel } from '#rules/products.js';
import { DAY, INDIA_OFFSET, iso } from '#rules/time.js';
import { STANDARD_CATEGORIES } from '../catalogue/standard-categories.js';
import { assorted } from './assorted.js';
import { seededRandom } from './random.js';
import { tidyPrice } from './terms.js';

const SCHOOL = categoryFamily(STANDARD_CATEGORIES, 'school-and-student').add('pencils');

const byId = (products, valueOf) =>
  Object.fromEntries(products.map((product, index) => [product.id, valueOf(product, index)]));

const percentOff = (least, most) => (products, random) => ({
  offerPricePaise: byId(products, ({ unitPricePaise }) =>
    tidyPrice((unitPricePaise * (100 - random.between(least, most))) / 100),
  ),
});

const ONE_RUPEE = {
  name: 'one-rupee',
  kind: 'one_rupee',
  title: 'One-Rupee Store',
  days: 7,
  count: 24,
  fits: ({ mrpPaise, packSize }) => mrpPaise <= 15_00 && packSize <= 20,
  terms: (products, random) => ({
    maxQtyPerOrder: 1,
    maxPacksPerBuyer: 2,
    // The third and the tenth are nearly gone.
    allocationPacks: byId(
      products,
      (_, index) => ({ 2: 3, 9: 5 })[index] ?? random.pick([30, 40, 50, 60]),
    ),
  }),
};

const SERIES = [
  ONE_RUPEE,
  {
    name: 'daily',
    kind: 'daily',
    title: 'Deal of the Day',
    days: 1,
    count: 12,
    fits: ({ mrpPaise }) => mrpPaise > 15_00,
    terms: percentOff(15, 25),
  },
  {
    name: 'back-to-school',
    kind: 'seasonal',
    title: 'Back to School Sale',
    days: 28,
    count: 60,
    fits: ({ categoryId }) => SCHOOL.has(categoryId),
    terms: percentOff(12, 20),
  },
  {
    name: 'clearance',
    kind: 'seasonal',
    title: 'Season-End Clearance',
    days: 21,
    count: 40,
    fits: ({ categoryId, mrpPaise }) => !SCHOOL.has(categoryId) && mrpPaise >= 50_00,
    terms: percentOff(25, 40),
  },
];

function runOf(series, time) {
  const length = series.days * DAY;
  const number = Math.floor((time + INDIA_OFFSET) / length);
  const start = number * length - INDIA_OFFSET;
  return { series, number, id: `${series.name}-${number}`, start, end: start + length };
}

function sectionFor({ series, number, id, start, end }, products) {
  const random = seededRandom(number * SERIES.length + SERIES.indexOf(series));
  const onSale = products.filter((product) => stockLevel(product) === 'in' && series.fits(product));
  const chosen = assorted(onSale, series.count, random);
  return {
    id,
    kind: series.kind,
    title: series.title,
    startsAt: iso(start),
    endsAt: iso(end),
    productIds: chosen.map((product) => product.id),
    ...series.terms(chosen, random),
  };
}

/**
 * The sections of listed `products` to add to `sections` (all there are, ended ones too): each series'
 * run and the next one-rupee run, both now and `aheadMs` from now. When the shop is `starting`,
 * a one-rupee run that staff ended is replaced as well.
 */
export function offersDue({ products, sections, now, aheadMs, starting }) {
  const present = runOf(ONE_RUPEE, now);
  const runs = [now, now + aheadMs].flatMap((time) => [
    ...SERIES.map((series) => runOf(series, time)),
    runOf(ONE_RUPEE, time + ONE_RUPEE.days * DAY),
  ]);
  const made = new Set(sections.map((section) => section.id));
  const oneIsLive = sections.some(
    (section) => section.kind === 'one_rupee' && sectionPhase(section, now) === 'live',
  );
  if (starting && made.has(present.id) && !oneIsLive) {
    runs.push({ ...present, id: `${present.id}-${sections.length}`, start: now });
  }
  return runs
    .filter(({ id }) => !made.has(id) && made.add(id))
    .map((run) => sectionFor(run, products));
}
