import { z } from 'zod';
import { id, paymentInput, payoutInput } from '#rules/inputs.js';
import {
  done,
  idParams,
  listOf,
  moment,
  pageQuery,
  paise,
  queryFlag,
  route,
} from '../http/schemas.js';
import { isSignedBy } from '../http/signed-links.js';
import { refusal } from '../refusal.js';
import { recordPayment } from './payments.js';
import { listRefunds, recordPayout } from './refunds.js';

const refundSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  orderNumber: z.string(),
  businessName: z.string(),
  phone: z.string(),
  amountPaise: paise,
  reason: z.string(),
  createdAt: moment,
  paidOutAt: moment.nullable(),
  payoutReference: z.string().nullable(),
});

export async function paymentRoutes(app, { shop }) {
  async function checkSignature(request) {
    const secret = shop.settings.callbackSecret ?? shop.facts.callbackSecret;
    if (
      !request.bodyText ||
      !isSignedBy(secret, request.bodyText, request.headers['x-signature'])
    ) {
      throw refusal(
        'unauthenticated',
        "X-Signature must be the body's HMAC-SHA256, in hexadecimal.",
      );
    }
  }

  app.post(
    '/payments/callback',
    {
      ...route("A gateway's result, signed in the X-Signature header", {
        access: 'public',
        body: paymentInput.safeExtend({ orderId: id, status: z.enum(['paid', 'failed']) }),
        gives: done,
      }),
      preValidation: checkSignature,
    },
    async ({ body }) => {
      await recordPayment(shop, body.orderId, body);
      return { ok: true };
    },
  );

  app.get(
    '/staff/refunds',
    route('Refunds to pay out', {
      querystring: pageQuery.extend({ paidOut: queryFlag.optional() }),
      gives: listOf(refundSchema),
    }),
    ({ query }) => listRefunds(shop.store.db, query),
  );

  app.post(
    '/staff/refunds/:id/payout',
    route('Record that a refund was paid out', {
      params: idParams,
      body: payoutInput,
      gives: refundSchema,
    }),
    ({ params, body }) => recordPayout(shop, params.id, body.reference),
  );
}
