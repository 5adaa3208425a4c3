import rateLimit from '@fastify/rate-limit';
import helmet from 'helmet';
import { knownUserId } from '../accounts/sessions.js';
import { refusal } from '../refusal.js';
import { bearerToken } from './access.js';

const GOOGLE_SIGN_IN = 'https://accounts.google.com/gsi/';

export async function protect(app, shop) {
  const setHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", `${GOOGLE_SIGN_IN}client`],
        connectSrc: ["'self'", GOOGLE_SIGN_IN, 'blob:', 'data:'],
        frameSrc: [GOOGLE_SIGN_IN],
        styleSrc: ["'self'", "'unsafe-inline'", `${GOOGLE_SIGN_IN}style`],
        imgSrc: ["'self'", 'data:', 'blob:', 'https:', 'http:'],
        upgradeInsecureRequests: null,
      },
    },
    // Google's button signs in through a popup, and checks the page's origin.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    referrerPolicy: { policy: 'strict-origin' },
  });
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, done));

  await app.register(rateLimit, {
    max: shop.settings.rateLimitPerMinute,
    timeWindow: 60_000,
    keyGenerator: (request) => knownUserId(shop, bearerToken(request)) ?? request.ip,
    errorResponseBuilder: (_request, { after }) =>
      refusal('rate_limited', `Too many requests. Try again in ${after}.`),
  });
}
