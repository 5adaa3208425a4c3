// Google cannot be reached from a test, so its script is a stand-in that loads what the real one
// does (a style sheet, a status call and the button's frame) under the server's own security policy.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT } from 'jose';
import { startBrowserShop } from './support/harness.js';

const GOOGLE = 'https://accounts.google.com';

const { publicKey, privateKey } = await generateKeyPair('RS256');
const { openApp } = await startBrowserShop({
  env: { GOOGLE_WEB_CLIENT_ID: 'web-client' },
  googleKeys: createLocalJWKSet({ keys: [await exportJWK(publicKey)] }),
});

function identityServices(origin) {
  let config;
  const add = (parent, tag, fields) =>
    parent.append(Object.assign(document.createElement(tag), fields));
  window.onmessage = ({ data }) => config.callback({ credential: data, select_by: 'btn' });
  const id = {
    initialize: (given) => (config = given),
    async renderButton(parent, { width }) {
      add(document.head, 'link', { rel: 'stylesheet', href: `${origin}/gsi/style` });
      await fetch(`${origin}/gsi/status`);
      const src = `${origin}/gsi/button?client_id=${config.client_id}`;
      add(parent, 'iframe', { src, width, height: 44, title: 'Sign in with Google' });
    },
  };
  window.google = { accounts: { id } };
}

const FILES = {
  '/gsi/client': ['text/javascript', `(${identityServices})('${GOOGLE}')`],
  '/gsi/style': ['text/css', ''],
  '/gsi/status': ['application/json', '{}'],
};

async function buttonPage(audience) {
  const token = await new SignJWT({ email: 'buyer@example.com', email_verified: true })
    .setProtectedHeader({ alg: 'RS256' })
    .setIssuer(GOOGLE)
    .setSubject('1001')
    .setAudience(audience)
    .setExpirationTime('1h')
    .sign(privateKey);
  return `<button onclick="parent.postMessage('${token}', '*')">Sign in with Google</button>`;
}

/** Opens Sign-in. Changing `google.down` or `google.audience` changes what Google does next. */
async function openSignIn(google) {
  // The first page is not the app, so nothing is asked of Google before the stand-in is in place.
  const app = await openApp({ link: '../health', serviceWorkers: 'block' });
  await app.context.route(`${GOOGLE}/**`, async (route) => {
    if (google.down) return route.abort();
    const { pathname, searchParams } = new URL(route.request().url());
    const audience = google.audience ?? searchParams.get('client_id');
    const [contentType, body] = FILES[pathname] ?? ['text/html', await buttonPage(audience)];
    return route.fulfill({ contentType, body, headers: { 'access-control-allow-origin': '*' } });
  });
  await app.goto('');
  return app;
}

const pressGoogle = (app) => app.page.frameLocator('iframe').getByRole('button').click();

test("Google's button signs a new buyer in, within the page's security policy", async () => {
  const app = await openSignIn({});
  await pressGoogle(app);
  await app.heading('Business Profile').waitFor();
  await app.see('buyer@example.com');

  const headers = (await app.goto('')).headers();
  assert.equal(headers['cross-origin-opener-policy'], 'same-origin-allow-popups');
});

test('a script that does not load, and a token that the shop refuses, can each be retried', async () => {
  const google = { down: true };
  const app = await openSignIn(google);
  await app.see("Google sign-in didn't load");

  Object.assign(google, { down: false, audience: 'another-app' });
  await app.button('Retry').click();
  await pressGoogle(app);
  await app.see('Google did not confirm this sign-in');

  google.audience = undefined;
  await app.button('Retry').click();
  await pressGoogle(app);
  await app.heading('Business Profile').waitFor();
});
