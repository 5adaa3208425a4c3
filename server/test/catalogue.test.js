import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from './support/client.js';
import { shopForFile, times } from './support/fixture.js';

const { staff, addBuyer, addProduct, addSection } = await shopForFile();
const buyer = await addBuyer({ creditLimitPaise: 1_00_000_00 });

const edit = (product, changes) => staff.send('PATCH', `/staff/products/${product.id}`, changes);

test('a list filters, sorts, pages and counts', async () => {
  const { id: brandId } = await staff.post('/staff/brands', { name: 'Listed' });
  const add = (name, fields) => addProduct({ brandId, name, ...fields });
  const dear = await add('dear', { unitPricePaise: 300_00, mrpPaise: 360_00 });
  await add('cheap', { unitPricePaise: 5_00, eco: true });
  await add('middle', { unitPricePaise: 20_00, mrpPaise: 90_00, stock: 0 });
  await add('archived', { active: false });
  const list = (query) => buyer.get(`/products?brandId=${brandId}&${query}`);
  const names = async (query) => (await list(query)).items.map(({ name }) => name).join();

  assert.equal(await names('sort=price'), 'cheap,middle,dear');
  assert.equal(await names('sort=-margin'), 'middle,cheap,dear');
  assert.equal(await names('eco=true'), 'cheap');
  assert.equal(await names('minPricePaise=2000&maxPricePaise=2000'), 'middle');
  assert.equal(await names(`sectionId=${(await addSection([dear])).id}`), 'dear');
  const { parentId } = (await buyer.get('/categories')).items.find(
    ({ id }) => id === dear.categoryId,
  );
  assert.equal(await names(`categoryId=${parentId}`), 'dear,cheap,middle');

  const first = await list('sort=-price&limit=2');
  assert.deepEqual([first.total, first.counts.eco, first.counts.inStock], [3, 1, 2]);
  assert.deepEqual(
    first.counts.priceBands.map(({ count }) => count),
    [1, 1, 0, 1],
  );
  assert.equal(await names(`sort=-price&limit=2&cursor=${first.nextCursor}`), 'cheap');
  assert.equal((await buyer.get(`/brands/${brandId}`)).productCount, 3);

  await staff.patch(`/staff/brands/${brandId}`, { active: false });
  assert.equal((await list('')).total, 0);
  const forStaff = await staff.get(`/staff/products?brandId=${brandId}`);
  assert.equal(forStaff.items.map(({ name }) => name).join(), 'archived,cheap,dear,middle');
});

test('a list that was just read shows the next sale, sell-out and edit', async () => {
  const { id: brandId } = await staff.post('/staff/brands', { name: 'Followed' });
  const pen = await addProduct({ brandId, stock: 50, name: 'पेन ₹ "blue"' });
  const list = () => buyer.get(`/products?brandId=${brandId}&inStock=true`);
  assert.deepEqual((await list()).items, [pen]);
  await buyer.order([[pen, 20]], { paymentMethod: 'credit' });
  assert.deepEqual((await list()).items, [{ ...pen, stock: 30 }]);
  const last = await buyer.order([[pen, 30]], { paymentMethod: 'credit' });
  const { items, counts } = await list();
  assert.deepEqual([items, counts.inStock], [[], 0]);
  await buyer.post(`/orders/${last.id}/cancel`);
  assert.equal((await list()).total, 1);
  const { body: repriced } = await edit(pen, { unitPricePaise: 90_00 });
  assert.deepEqual((await list()).items, [repriced]);
});

test('a search counts and filters alike, sorted or not, and follows a sell-out', async () => {
  const { id: brandId } = await staff.post('/staff/brands', { name: 'Searched' });
  const scarce = await addProduct({ name: 'Quillon Pen', stock: 20, brandId });
  await addProduct({ name: 'Quillon Eco Pen', unitPricePaise: 5_00, eco: true });
  async function totals() {
    const found = [];
    for (const filter of [
      '',
      'eco=true',
      'inStock=true',
      `brandId=${brandId}`,
      'minPricePaise=600',
    ]) {
      const plain = await buyer.get(`/products?q=quillon&${filter}`);
      const sorted = await buyer.get(`/products?q=quillon&${filter}&sort=price`);
      assert.deepEqual([plain.total, plain.counts], [sorted.total, sorted.counts], filter);
      found.push(plain.total);
    }
    return found;
  }
  assert.deepEqual(await totals(), [2, 1, 2, 1, 1]);
  await buyer.order([[scarce, 20]], { paymentMethod: 'credit' });
  assert.deepEqual(await totals(), [2, 1, 1, 1, 1]);
});

test('a long list is compressed for a caller who accepts that', async () => {
  const { id: brandId } = await staff.post('/staff/brands', { name: 'Long' });
  await times(20, () => addProduct({ brandId, description: 'Smooth ink. '.repeat(150) }));
  const ask = (encoding) =>
    buyer.send('GET', `/products?brandId=${brandId}`, undefined, { 'accept-encoding': encoding });
  const [packed, plain] = [await ask('gzip'), await ask('identity')];
  assert.deepEqual(
    [packed, plain].map(({ headers }) => headers.get('content-encoding')),
    ['gzip', null],
  );
  assert.deepEqual([packed.body, packed.body.total], [plain.body, 20]);
});

test('an edit that breaks a price rule or repeats a SKU is refused by field', async () => {
  const [pen, other] = await Promise.all([addProduct({ sku: 'GP-10' }), addProduct()]);
  const fields = async (changes) =>
    Object.keys(assertRefused(await edit(other, changes), 422, 'invalid_input').fields);
  assert.deepEqual(await fields({ mrpPaise: 117_99 }), ['unitPricePaise']);
  assert.deepEqual(await fields({ slabs: [{ minQty: 10, unitPricePaise: 100_00 }] }), ['slabs']);
  assert.deepEqual(await fields({ sku: pen.sku.toLowerCase() }), ['sku']);
  assert.deepEqual(await fields({ gstRatePct: 7, stock: -1 }), ['stock', 'gstRatePct']);
  assert.deepEqual(await staff.get(`/products/${other.id}`), other);
});

test('editing a product does not bring back stock sold while the form was open', async () => {
  const pen = await addProduct({ stock: 100 });
  await buyer.order([[pen, 30]]);
  assert.equal((await edit(pen, { name: 'Renamed' })).body.stock, 70);
  assert.equal((await edit(pen, { stock: 150, stockWas: 100 })).body.stock, 120);
  assertRefused(await edit(pen, { stock: 0, stockWas: 150 }), 422, 'invalid_input');
});

test('a stock change that is sent twice is applied once', async () => {
  const pen = await addProduct({ stock: 100 });
  const restock = { stock: 150, stockWas: 100, updatedAtWas: pen.updatedAt };
  await edit(pen, restock);
  assert.match(assertRefused(await edit(pen, restock), 422, 'invalid_input').message, /now 150/);
  assert.equal((await staff.get(`/products/${pen.id}`)).stock, 150);
});

test('an app is sent only what changed, and a sale as stock alone', async () => {
  const [sold, edited] = await Promise.all([addProduct({ stock: 50 }), addProduct()]);
  const { revision } = await buyer.get('/catalogue/changes');
  await buyer.order([[sold, 20]]);
  const { body: archived } = await edit(edited, { active: false });
  const changes = await buyer.get(`/catalogue/changes?since=${revision}`);
  assert.deepEqual(
    [changes.products, changes.stock, changes.brands],
    [[archived], { [sold.id]: 30 }, []],
  );
  assert.deepEqual((await buyer.get(`/catalogue/changes?since=${changes.revision}`)).stock, {});
});

test('categories have two levels, and one in use cannot be archived', async () => {
  const main = await staff.post('/staff/categories', { name: 'Party goods' });
  const sub = await staff.post('/staff/categories', { name: 'Balloons', parentId: main.id });
  const change = (category, changes) =>
    staff.send('PATCH', `/staff/categories/${category.id}`, changes);
  const balloon = await addProduct({ categoryId: sub.id });
  assertRefused(await change(main, { parentId: sub.id }), 422, 'invalid_input');
  assertRefused(await change(sub, { active: false }), 422, 'invalid_input');
  await edit(balloon, { active: false });
  await change(sub, { active: false });
  assert.ok(!(await buyer.get('/categories')).items.some(({ id }) => id === sub.id));
});

test('staff search pincodes, and removing one switches it off', async () => {
  const codes = async (query) =>
    (await staff.get(`/staff/pincodes?${query}`)).items.map(({ code }) => code);
  assert.ok((await codes('q=chennai')).includes('600001'));
  await staff.delete('/staff/pincodes/600001');
  assert.deepEqual(await codes('q=6000&active=false'), ['600001']);
  const { state, active } = await buyer.get('/pincodes/600001');
  assert.deepEqual([state, active], ['Tamil Nadu', false]);
});
