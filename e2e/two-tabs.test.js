import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowserShop } from './support/harness.js';

const { shop, openApp } = await startBrowserShop();
const pen = await shop.addProduct({ name: 'Gel Pen' });
const file = await shop.addProduct({ name: 'Box File' });

const isCall = (url) => !url.pathname.startsWith('/app/');
const cutOff = (tab) => tab.page.route(isCall, (route) => route.abort());

/** Lets a tab reach the shop again, and waits until it has sent or read the cart. */
const reconnect = (tab) =>
  Promise.all([
    tab.page.waitForResponse((response) => new URL(response.url()).pathname === '/cart'),
    tab.page.unrouteAll(),
  ]);

const savedQuantities = async (buyer) =>
  (await buyer.get('/cart')).items.map(({ qty }) => qty).sort((a, b) => a - b);

/** Tabs on one buyer's cart of 20 pens and 5 files, none of which can reach the shop. */
async function openTabs(count) {
  const buyer = await shop.addBuyer();
  await buyer.fill([
    [pen, 20],
    [file, 5],
  ]);
  const tabs = [await openApp({ as: buyer, link: 'cart' })];
  await tabs[0].see('Grand total');
  while (tabs.length < count) tabs.push(await tabs[0].openTab('cart'));
  for (const tab of tabs) {
    await tab.see('Grand total');
    await cutOff(tab);
  }
  return { buyer, tabs };
}

test('edits made offline in two tabs all survive closing them, the latest winning', async () => {
  const { buyer, tabs } = await openTabs(2);
  const [first, second] = tabs;
  await first.setQty(file, 7);
  await second.setQty(pen, 30);
  await second.setQty(file, 8);
  await first.setQty(file, 9);
  await first.page.close();

  await second.page.reload();
  await second.see('30 × ₹100.00');
  await second.see('9 × ₹100.00');
  await reconnect(second);
  assert.deepEqual(await savedQuantities(buyer), [9, 30]);
});

test("a tab that stays open sends a closed tab's edits with its own", async () => {
  const { buyer, tabs } = await openTabs(2);
  const [first, second] = tabs;
  await first.setQty(pen, 30);
  await second.setQty(file, 8);
  await first.page.close();
  await second.see('You are offline');

  await reconnect(second);
  await second.see('30 × ₹100.00');
  assert.deepEqual(await savedQuantities(buyer), [8, 30]);
});

test('an edit that one tab has sent is not sent again over a later one', async () => {
  const { buyer, tabs } = await openTabs(2);
  const [first, second] = tabs;
  await first.setQty(pen, 30);
  await first.see('You are offline');
  await second.page.reload();
  await second.see('30 × ₹100.00');
  await reconnect(second);
  await Promise.all([second.page.waitForResponse(`${shop.url}/cart`), second.setQty(pen, 40)]);

  await reconnect(first);
  await first.see('40 × ₹100.00');
  assert.deepEqual(await savedQuantities(buyer), [5, 40]);
});

test('a queue stored as one record opens whole, comes before new edits and is sent once', async () => {
  const { buyer, tabs } = await openTabs(1);
  const [tab] = tabs;
  const key = `account:${(await buyer.get('/shop')).id}:${buyer.userId}:edits`;
  const edit = ({ id }, qty) => ({ lines: [{ productId: id, qty }] });
  const record = {
    queue: [edit(pen, 25), edit(file, 6), edit(pen, 30)],
    products: { [pen.id]: pen, [file.id]: file },
  };
  await tab.page.evaluate((row) => localStorage.setItem(...row), [key, JSON.stringify(record)]);
  await tab.page.reload();
  await tab.see('6 × ₹100.00');
  await tab.setQty(file, 7);
  await tab.page.reload();
  await tab.see('30 × ₹100.00');
  await tab.see('7 × ₹100.00');

  await reconnect(tab);
  assert.deepEqual(await savedQuantities(buyer), [7, 30]);
  await tab.page.waitForFunction(
    (start) => !Object.keys(localStorage).some((name) => name.startsWith(start)),
    key,
  );
});
