import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveBrands, saveProducts } from '../server/catalogue/records.js';
import { generateCatalogue } from '../server/sample/catalogue.js';
import { startBrowserShop } from './support/harness.js';

const ANDROID_ROW_BYTES = 2_000_000;
const ROOM_FOR_CARTS = 1_000_000;

const { brands, products } = generateCatalogue({ scale: 10 });
const { shop, openApp } = await startBrowserShop({
  prepare: (opened) =>
    opened.store.write(async (tx) => {
      await saveBrands(tx, brands);
      await saveProducts(tx, products, opened.now());
    }),
});

const isApi = (url) => !url.pathname.startsWith('/app/');

/** Gives the ids of the brands that did not fit, once the catalogue is stored. */
async function leftOutBy({ page }) {
  const index = await page.waitForFunction(() => localStorage.getItem('cache:catalogue'), null, {
    polling: 200,
    timeout: 90_000,
  });
  return JSON.parse(await index.jsonValue()).missingBrandIds;
}

async function launchOffline(app, link) {
  await app.context.route(isApi, (route) => route.abort());
  await app.goto(link);
  await app.see('You are offline');
}

test('30,000 products leave room on the device, and offline the brands left out are named', async () => {
  assert.ok(products.length >= 30_000);
  const wanted = products.findLast(({ stock }) => stock > 1000);
  const buyer = await shop.addBuyer();
  await buyer.fill([[wanted, wanted.minOrderQty]]);
  const app = await openApp({ as: buyer, link: 'cart' });
  const leftOut = await leftOutBy(app);

  const largestRow = await app.page.evaluate((room) => {
    // Throws if the browser's own limit leaves less.
    localStorage.setItem('probe', 'x'.repeat(room));
    localStorage.removeItem('probe');
    return Math.max(...Object.values(localStorage).map((text) => new Blob([text]).size));
  }, ROOM_FOR_CARTS);
  assert.ok(largestRow < ANDROID_ROW_BYTES);

  await launchOffline(app, 'products');
  await app.see(/^Not available offline: .* more brands\.$/);
  await app.goto(`brands/${wanted.brandId}`);
  await app
    .button(/^More of /)
    .first()
    .waitFor();

  const brand = brands.find(({ id }) => id === leftOut[0]);
  await app.goto(`brands/${brand.id}`);
  await app.see(`Not available offline: ${brand.name}.`);
  await app.context.unroute(isApi);
  await app
    .button(/^More of /)
    .first()
    .waitFor({ timeout: 90_000 });
});

test('a device with less room still keeps a part, and names the rest', async () => {
  const app = await openApp({ as: await shop.addBuyer(), link: '../health' });
  await app.page.evaluate(() => localStorage.setItem('other', 'x'.repeat(3_000_000)));
  await app.goto('cart');
  assert.ok((await leftOutBy(app)).length < brands.length);

  await launchOffline(app, 'products');
  await app.see('Not available offline');
  await app
    .button(/^More of /)
    .first()
    .waitFor();
});
