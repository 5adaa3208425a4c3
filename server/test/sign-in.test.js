import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { DAY } from '#rules/time.js';
import { apiClient, assertRefused } from './support/client.js';
import { shopForFile } from './support/fixture.js';

const google = await generateKeyPair('RS256');
const { url, shop, clock, anyone } = await shopForFile({
  env: {
    GOOGLE_WEB_CLIENT_ID: 'web-client',
    GOOGLE_IOS_CLIENT_ID: 'ios-client',
    STAFF_EMAILS: 'Owner@example.com, packer@example.com',
  },
  googleKeys: createLocalJWKSet({ keys: [await exportJWK(google.publicKey)] }),
});

const claims = (changes) => ({
  iss: 'https://accounts.google.com',
  aud: 'web-client',
  sub: '1001',
  email: 'buyer@example.com',
  email_verified: true,
  exp: Math.floor(clock.now() / 1000) + 3600,
  ...changes,
});
const idToken = (changes, key = google.privateKey) =>
  new SignJWT(claims(changes)).setProtectedHeader({ alg: 'RS256' }).sign(key);
const signIn = async (changes) => anyone.post('/auth/google', { idToken: await idToken(changes) });

test('a Google account is one user on web and phone', async () => {
  const first = await signIn();
  const second = await signIn({ aud: 'ios-client', iss: 'accounts.google.com' });
  assert.deepEqual([second.user.id, second.role], [first.user.id, 'buyer']);
  assert.notEqual(second.token, first.token);
  assert.equal((await apiClient(url, first.token).get('/me')).profile, null);
});

const BAD_TOKENS = {
  'signed by another key': async () => idToken({}, (await generateKeyPair('RS256')).privateKey),
  'not signed': () => new UnsecuredJWT(claims()).encode(),
  'from another issuer': () => idToken({ iss: 'https://example.com' }),
  'for another app': () => idToken({ aud: 'other-client' }),
  'that has expired': () => idToken({ exp: 1 }),
  'without an expiry': () => idToken({ exp: undefined }),
  'with an unverified email': () => idToken({ email_verified: false }),
  'that is no token': () => 'hello',
};
for (const [name, make] of Object.entries(BAD_TOKENS)) {
  test(`an ID token ${name} is refused`, async () => {
    assertRefused(
      await anyone.send('POST', '/auth/google', { idToken: await make() }),
      401,
      'unauthenticated',
    );
  });
}

test('staff are the listed emails, and one taken off loses the role at once', async () => {
  const { token, role } = await signIn({ sub: '1002', email: 'OWNER@example.com' });
  const owner = apiClient(url, token);
  assert.equal(role, 'staff');
  await owner.get('/staff/orders');
  shop.settings.staffEmails.delete('owner@example.com');
  assertRefused(await owner.send('GET', '/staff/orders'), 403, 'forbidden');
});

test('a session token is not stored, and ends at sign-out', async () => {
  const [leaving, staying] = [
    apiClient(url, (await signIn()).token),
    apiClient(url, (await signIn()).token),
  ];
  const stored = await shop.store.db.selectFrom('sessions').selectAll().execute();
  assert.ok(!JSON.stringify(stored).includes(leaving.token));
  await leaving.post('/auth/sign-out');
  assertRefused(await leaving.send('GET', '/me'), 401, 'unauthenticated');
  await staying.get('/me');
});

test('a session expires after 30 days', async () => {
  const buyer = apiClient(url, (await signIn()).token);
  clock.advance(29 * DAY);
  await buyer.get('/me');
  clock.advance(DAY);
  assertRefused(await buyer.send('GET', '/me'), 401, 'unauthenticated');
});
