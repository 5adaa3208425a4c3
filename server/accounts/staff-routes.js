import { creditInput, optionalText, repaymentInput } from '#rules/inputs.js';
import { idParams, listOf, pageQuery, queryFlag, route } from '../http/schemas.js';
import { recordRepayment } from '../payments/payments.js';
import { listBuyers, readBuyer, setCredit } from './buyers.js';
import { buyerSchema } from './schemas.js';

export async function staffBuyerRoutes(app, { shop }) {
  const { db } = shop.store;

  app.get(
    '/staff/buyers',
    route('Accounts, by business name, email, GSTIN or phone', {
      querystring: pageQuery.extend({ q: optionalText(), creditApproved: queryFlag.optional() }),
      gives: listOf(buyerSchema),
    }),
    ({ query }) => listBuyers(shop, query),
  );

  app.get(
    '/staff/buyers/:id',
    route('One account', { params: idParams, gives: buyerSchema }),
    ({ params }) => readBuyer(db, params.id),
  );

  app.patch(
    '/staff/buyers/:id',
    route('Approve credit and set its limit', {
      params: idParams,
      body: creditInput,
      gives: buyerSchema,
    }),
    ({ params, body }) => setCredit(shop, params.id, body),
  );

  app.post(
    '/staff/buyers/:id/repayments',
    route('Record a repayment, which settles the oldest credit order first', {
      params: idParams,
      body: repaymentInput,
      gives: buyerSchema,
    }),
    async ({ params, body }) => {
      const { userId } = await readBuyer(db, params.id);
      await recordRepayment(shop, userId, body);
      return readBuyer(db, userId);
    },
  );
}
