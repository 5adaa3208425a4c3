import { z } from 'zod';
import { sectionInput } from '#rules/inputs.js';
import { OFFER_KINDS, sectionPhase } from '#rules/offers.js';
import { cartChoices } from '../cart/schemas.js';
import { readShopper } from '../cart/shopper.js';
import {
  idParams,
  listOf,
  moment,
  pageOfArray,
  pageQuery,
  paise,
  route,
  wholeList,
} from '../http/schemas.js';
import { found } from '../refusal.js';
import { sectionResults, withClaims } from './claims.js';
import { readSection } from './records.js';
import { changeSection, createSection, currentSections, endSection } from './sections.js';

const byProduct = z.record(z.string(), z.int());

const sectionSchema = z.object({
  id: z.string(),
  kind: z.enum(OFFER_KINDS),
  title: z.string(),
  startsAt: moment,
  endsAt: moment,
  productIds: z.array(z.string()),
  offerPricePaise: byProduct,
  maxQtyPerOrder: z.int().nullable(),
  maxPacksPerBuyer: z.int().nullable(),
  allocationPacks: byProduct,
});

const claimableSchema = sectionSchema.extend({
  packsLeft: byProduct.describe('Of the packs set aside'),
  packsClaimed: byProduct.describe("This buyer's, where there is a limit per buyer"),
});

const resultsSchema = z.object({
  buyers: z.int(),
  orders: z.int(),
  givenAwayPaise: paise,
  orderValuePaise: paise.describe('Goods, before tax'),
  packsTaken: byProduct,
});

export async function offerRoutes(app, { shop }) {
  const { db } = shop.store;

  app.get(
    '/offer-sections',
    route('Live and upcoming sections', {
      querystring: cartChoices.pick({ gstin: true }),
      gives: listOf(claimableSchema),
    }),
    async ({ session, query }) => {
      await shop.store.catchUp();
      const { buyer } = await readShopper(db, session.userId, query);
      return wholeList(await withClaims(db, currentSections(shop, shop.now()), buyer));
    },
  );

  app.get(
    '/staff/offer-sections',
    route('All sections, the last to end first', {
      querystring: pageQuery.extend({ phase: z.enum(['upcoming', 'live', 'ended']).optional() }),
      gives: listOf(sectionSchema),
    }),
    async ({ query }) => {
      await shop.store.catchUp();
      return pageOfArray(
        [...shop.catalogue.sections.values()]
          .filter((section) => !query.phase || sectionPhase(section, shop.now()) === query.phase)
          .sort((a, b) => Date.parse(b.endsAt) - Date.parse(a.endsAt)),
        query,
      );
    },
  );

  app.get(
    '/staff/offer-sections/:id',
    route('A section with its results so far', {
      params: idParams,
      gives: sectionSchema.extend({ results: resultsSchema }),
    }),
    async ({ params }) => ({
      ...found(await readSection(db, params.id), 'section'),
      results: await sectionResults(db, params.id),
    }),
  );

  app.post(
    '/staff/offer-sections',
    route('Create a section', { body: sectionInput, gives: sectionSchema }),
    ({ body }) => createSection(shop, body),
  );

  app.patch(
    '/staff/offer-sections/:id',
    route('Change a section', {
      params: idParams,
      body: sectionInput.partial(),
      gives: sectionSchema,
    }),
    ({ params, body }) => changeSection(shop, params.id, body),
  );

  app.post(
    '/staff/offer-sections/:id/end',
    route('End a section now', { params: idParams, gives: sectionSchema }),
    ({ params }) => endSection(shop, params.id),
  );
}
