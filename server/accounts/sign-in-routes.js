import { z } from 'zod';
import { text } from '#rules/inputs.js';
import { bearerToken } from '../http/access.js';
import { done, route } from '../http/schemas.js';
import { verifyGoogleToken } from './google.js';
import { role, sessionSchema } from './schemas.js';
import { signIn, signOut } from './sessions.js';

export const demoIdentity = (email) => ({ authSubject: `demo:${email}`, email });

export async function signInRoutes(app, { shop }) {
  app.post(
    '/auth/google',
    route('Sign in with a Google ID token', {
      access: 'public',
      body: z.object({ idToken: z.string().max(8192) }),
      gives: sessionSchema,
    }),
    async ({ body }) => signIn(shop, await verifyGoogleToken(shop, body.idToken)),
  );

  if (shop.settings.demo) {
    app.post(
      '/auth/demo',
      route('Sign in as anyone (sample shop only)', {
        access: 'public',
        body: z.object({
          email: text('an email address', 254).toLowerCase(),
          role: role.default('buyer'),
        }),
        gives: sessionSchema,
      }),
      ({ body }) => signIn(shop, demoIdentity(body.email), body.role),
    );
  }

  app.post('/auth/sign-out', route('End this session', { gives: done }), async (request) => {
    await signOut(shop, bearerToken(request));
    return { ok: true };
  });
}
