import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY, iso, MINUTE } from '#rules/time.js';
import { actorsFor } from '../support/actors.js';
import { apiClient, assertRefused } from '../support/client.js';
import { times } from '../support/fixture.js';
import { cleanUp, eventually, inDatabase, newStorage, startServer } from '../support/processes.js';
import { assertNothingLost, auditBooks, openTrade } from '../support/trade.js';

let env, servers, first, second;

before(async () => {
  env = await newStorage();
  servers = await Promise.all([startServer('demo', env), startServer('demo', env)]);
  [first, second] = await Promise.all(servers.map(({ url }) => actorsFor(url)));
});
after(cleanUp);

const at = (index, client) => apiClient(servers[index % 2].url, client.token);
const buyersOnBoth = (length) =>
  times(length, (n) => [first, second][n % 2].addBuyer({ gstin: null }));
const statuses = (answers) =>
  answers.reduce((counts, { status, body }) => {
    const outcome = body.error?.code ?? status;
    return { ...counts, [outcome]: (counts[outcome] ?? 0) + 1 };
  }, {});

/** Every buyer fills a cart, and then all order at once. */
async function rush(buyers, pairs) {
  const carts = await Promise.all(buyers.map((buyer) => buyer.fill(pairs)));
  return statuses(await Promise.all(buyers.map((buyer, n) => buyer.place(carts[n]))));
}

test('started together on an empty database, both serve one shop, filled once', async () => {
  const [one, other] = await Promise.all(
    [first, second].map(async ({ staff }) => ({
      shop: await staff.get('/shop'),
      brands: (await staff.get('/brands')).items.map(({ name }) => name),
      products: (await staff.get('/products')).total,
    })),
  );
  assert.deepEqual(one, other);
  assert.equal(new Set(one.brands).size, one.brands.length);
  await auditBooks(env, []);
});

test('of 50 buyers, 10 get the last 10 units', async () => {
  const globe = await first.addProduct({ unitPricePaise: 2000_00, stock: 10 });
  const outcomes = await rush(await buyersOnBoth(50), [[globe, 1]]);
  assert.deepEqual(outcomes, { 200: 10, insufficient_stock: 40 });
  assert.equal((await auditBooks(env, [globe])).length, 10);
  for (const { staff } of [first, second])
    await eventually(async () => (await staff.get(`/products/${globe.id}`)).stock === 0);
});

test('of 200 buyers, 25 get the 25 packs set aside at one rupee', async () => {
  const [gift, pen] = [
    await first.addProduct({ packSize: 10, minOrderQty: 10 }),
    await first.addProduct(),
  ];
  const section = await second.staff.post('/staff/offer-sections', {
    kind: 'one_rupee',
    title: 'Rush',
    startsAt: iso(Date.now() - MINUTE),
    endsAt: iso(Date.now() + DAY),
    productIds: [gift.id],
    allocationPacks: { [gift.id]: 25 },
  });
  const outcomes = await rush(await buyersOnBoth(200), [
    [gift, 10],
    [pen, 10],
  ]);
  assert.deepEqual(outcomes, { 200: 25, price_changed: 175 });
  const { results } = await first.staff.get(`/staff/offer-sections/${section.id}`);
  assert.equal(results.packsTaken[gift.id], 25);
  await auditBooks(env, [gift, pen]);
});

test('one idempotency key sent to both at once gives one order', async () => {
  const [buyer, pen] = [await first.addBuyer(), await first.addProduct()];
  const cart = await buyer.fill([[pen, 20]]);
  const request = {
    addressId: buyer.profile.billingAddressId,
    paymentMethod: 'online',
    expectedTotalPaise: cart.totalPaise,
  };
  const orders = await times(20, (n) =>
    at(n, buyer).post('/orders', request, { 'idempotency-key': 'k' }),
  );
  assert.equal(new Set(orders.map(({ id }) => id)).size, 1);
  assert.equal((await auditBooks(env, [pen])).length, 1);
});

test('with calls shared between both, order and invoice numbers have no gap or repeat', async () => {
  const books = await openTrade(first, 12);
  let calls = 0;
  await books.trade(
    (client, ...request) => at(calls++, client).send(...request),
    (round) => round < 8,
  );
  assert.equal(books.acknowledged.size, 96);
  await assertNothingLost(env, books);
});

test('orders that time out are cancelled once, though both watch the clock', async () => {
  const pen = await first.addProduct();
  const buyers = await buyersOnBoth(10);
  const ids = (await Promise.all(buyers.map((buyer) => buyer.order([[pen, 20]])))).map(
    ({ id }) => id,
  );
  await inDatabase(env, (db) =>
    db
      .updateTable('orders')
      .set({ payBy: iso(Date.now() - 1) })
      .where('id', 'in', ids)
      .execute(),
  );
  const read = () => Promise.all(ids.map((id) => first.staff.get(`/orders/${id}`)));
  await eventually(async () => (await read()).every(({ status }) => status === 'cancelled'));
  for (const { timeline } of await read())
    assert.deepEqual(
      timeline.map(({ status }) => status),
      ['placed', 'cancelled'],
    );
  await auditBooks(env, [pen]);
});

test("an edit in one is at once in the other's carts, and soon in its lists and search", async () => {
  const [buyer, pen] = [await second.addBuyer(), await first.addProduct()];
  const listed = async (query) =>
    (await buyer.get(`/products?${query}`)).items.find(({ id }) => id === pen.id);
  await eventually(() => listed(`brandId=${pen.brandId}`));

  await first.staff.patch(`/staff/products/${pen.id}`, {
    name: 'Quokka Pen',
    unitPricePaise: 77_00,
  });
  assert.equal((await buyer.fill([[pen, 20]])).subtotalPaise, 20 * 77_00);
  await eventually(async () => (await listed(`brandId=${pen.brandId}`)).unitPricePaise === 77_00);
  await eventually(() => listed('q=quokka'));

  await first.staff.patch(`/staff/products/${pen.id}`, { active: false });
  await eventually(async () => !(await listed('q=quokka')));
});

test('signing out in one ends the session in the other', async () => {
  const buyer = await first.addBuyer();
  await at(1, buyer).get('/me');
  await buyer.post('/auth/sign-out');
  await eventually(async () => (await at(1, buyer).send('GET', '/me')).status !== 200, 10);
  assertRefused(await at(1, buyer).send('GET', '/me'), 401, 'unauthenticated');
});

test('both give the same invoice, and a file uploaded to one is served by the other', async () => {
  const [buyer, pen] = [await first.addBuyer(), await first.addProduct()];
  const order = await second.advance(await buyer.order([[pen, 20]]), 'shipped');
  const fromBoth = (link) => {
    const { pathname, search } = new URL(link);
    return Promise.all([first, second].map(({ anyone }) => anyone.get(pathname + search)));
  };
  const [pdf, copy] = await fromBoth((await buyer.get(`/invoices/${order.id}`)).pdfUrl);
  assert.ok(pdf.equals(copy));

  await first.staff.post(`/staff/brands/${pen.brandId}/catalogues?title=Range`, pdf, {
    'content-type': 'application/pdf',
  });
  const { catalogues } = await second.staff.get(`/brands/${pen.brandId}`);
  for (const served of await fromBoth(catalogues[0].pdfUrl)) assert.ok(served.equals(pdf));
});

test('a device that waits on one hears of a change made in the other', async () => {
  const [buyer, pen] = [await first.addBuyer(), await first.addProduct()];
  const order = await buyer.order([[pen, 20]]);
  await buyer.post('/push-tokens', { token: 'phone', platform: 'android' });
  let heard;
  buyer.get('/events?token=phone&waitSeconds=50').then((answer) => (heard = answer));
  await buyer.get('/orders');
  await second.pay(order);
  const { events } = await eventually(() => heard, 20);
  assert.deepEqual(
    events.map(({ orderId, status }) => [orderId, status]),
    [[order.id, 'confirmed']],
  );
});

test('neither logged an error', () => {
  for (const server of servers) assert.doesNotMatch(server.output(), /"level":[56]0.*/);
});
