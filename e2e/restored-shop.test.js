import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY } from '#rules/time.js';
import { startBrowserShop } from './support/harness.js';

const RETAILER = { email: 'retailer@example.com', role: 'buyer', label: 'A retailer' };
const { shop, openApp } = await startBrowserShop({
  prepare: (opened) => (opened.demoAccounts = [RETAILER]),
});
const pen = await shop.addProduct();
await (await shop.addBuyer({ email: RETAILER.email })).fill([[pen, 20]]);

/** What an app meets of a restore: the shop has a new id, and no session stands. */
function restoreShop() {
  shop.shop.facts.id = randomUUID();
  shop.clock.advance(31 * DAY);
}

async function assertOneSignInIsEnough(app) {
  await app.button(/^A retailer/).click();
  await app.tab('Cart').click();
  await app.within(`cart-line-${pen.id}`).see('20 × ₹100.00');
  const { token, shop: known } = await app.page.evaluate(() => JSON.parse(localStorage.session));
  assert.ok(token);
  assert.equal(known.id, shop.shop.facts.id);
}

test('an app in use during a restore signs in once', async () => {
  const app = await openApp({ as: RETAILER });
  await app.within('cart-bar').see('₹2,000.00');
  const orders = await app.tab('Orders').elementHandle();
  restoreShop();
  // A call of the app's own may be refused first, and take the tab away.
  await orders.evaluate((tab) => tab.click());
  await app.see('Your session has ended');
  await assertOneSignInIsEnough(app);
});

test('an app left at Sign-in during a restore signs in once', async () => {
  const app = await openApp();
  await app.see('A retailer');
  restoreShop();
  await assertOneSignInIsEnough(app);
});

test('an app launched after a restore says why it asks to sign in', async () => {
  const app = await openApp({ as: RETAILER });
  await app.within('cart-bar').see('₹2,000.00');
  await app.page.goto('about:blank');
  restoreShop();
  await app.goto('');
  await app.see('Your session has ended');
  await assertOneSignInIsEnough(app);
});
