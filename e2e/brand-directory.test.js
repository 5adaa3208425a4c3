import assert from 'node:assert/strict';
import { test } from 'node:test';
import { brandsIn, settled, idsShown } from './support/brands.js';
import { startBrowserShop } from './support/harness.js';

const { shop, openApp } = await startBrowserShop();
const { leaves, addBrand } = await brandsIn(shop);
const [first, second] = leaves;
const last = leaves.at(-1);

const anchor = await addBrand(
  [
    { unitPricePaise: 100_00, mrpPaise: 236_00 },
    { unitPricePaise: 100_00, mrpPaise: 150_00, categoryId: second.id },
    { unitPricePaise: 100_00, mrpPaise: 150_00, categoryId: second.id },
  ],
  { name: 'Anchor Works' },
);
const kaveri = await addBrand([{ categoryId: last.id }], { name: 'Kaveri Sports' });
const zenith = await addBrand([{}], { name: 'Zenith' });
for (const letter of 'BCDEFGHLMNPRSTUV')
  for (const trade of ['Mills', 'Traders']) await addBrand([], { name: `${letter}ox ${trade}` });
await shop.addSection([anchor.products[0]]);
await anchor.upload(['Cover']);

async function openBrands(buyer) {
  const app = await openApp({ as: buyer ?? (await shop.addBuyer()), link: 'brands' });
  await app.within(`brand-${anchor.id}`).see('Anchor Works');
  return app;
}

const shows = (app, brands) =>
  settled(async () =>
    assert.deepEqual(
      await idsShown(app.within('brand-directory').scope, 'brand'),
      brands.map(({ id }) => id),
    ),
  );

test('a brand shows its range, best margin, live offer and new catalogue', async () => {
  const app = await openBrands();
  const row = app.within(`brand-${anchor.id}`);
  await row.see('3 products · up to 50% margin');
  await row.see(`${second.name}, ${first.name}`);
  await row.see('₹1');
  await row.see('New catalogue');
  await row.scope.click();
  await app.heading('Anchor Works').waitFor();
});

test('the index jumps to a letter by sliding, and by its large buttons', async () => {
  const app = await openBrands();
  const rail = app.within('jump-rail');
  await rail.scope.waitFor();
  const middleOf = async (letter) => {
    const { x, y, width, height } = await rail.text(letter).boundingBox();
    return [x + width / 2, y + height / 2];
  };
  const [from, to] = [await middleOf('B'), await middleOf('M')];
  await app.page.mouse.move(...from);
  await app.page.mouse.down();
  await app.page.mouse.move(...to, { steps: 6 });
  await app.page.mouse.up();
  await app.within('sticky-heading').see('M');

  await app.button('Jump to a letter').click();
  await app.button('D').click();
  await app.within('sticky-heading').see('D');
});

test('search forgives mistakes and knows what brands make, offline too', async () => {
  const app = await openBrands();
  await app.button('Search brands').click();
  const box = app.role('searchbox', 'Search brands');
  await box.fill('zenth');
  await shows(app, [zenith]);
  await app.context.setOffline(true);
  await app.see('You are offline');
  await box.fill('kaevri');
  await shows(app, [kaveri]);
  await box.fill('anchorworks');
  await shows(app, [anchor]);
  await box.fill(last.name);
  await shows(app, [kaveri]);
  await box.fill('qqqqq');
  await app.see('No brands match');
  await app.button('Show all brands').click();
  await app.see('Anchor Works');
});

test('brands are filtered by what they make', async () => {
  const app = await openBrands();
  await app.button(`${first.parent.name} (2)`).click();
  await shows(app, [anchor, zenith]);
  await app.button(`${second.name} (1)`).click();
  await shows(app, [anchor]);
  await app.button(`${last.parent.name} (1)`).click();
  await shows(app, [kaveri]);
});

test('pinned and ordered-from brands come first, here and on Home, and after a reload', async () => {
  const buyer = await shop.addBuyer();
  await buyer.order([[kaveri.products[0], 10]]);
  const app = await openApp({ as: buyer, link: zenith.link });
  await app.button('Pin Zenith').click();
  await app.button('Unpin Zenith').waitFor();
  await app.goto('brands');
  const tiles = async (testId) =>
    (await app.within(testId).role('link').allInnerTexts()).map((text) =>
      text.match(/\w.*/g).join(' '),
    );
  await settled(async () =>
    assert.deepEqual(await tiles('own-brands'), ['Zenith Pinned', 'Kaveri Sports Ordered before']),
  );
  await app.tab('Home').click();
  await settled(async () =>
    assert.deepEqual(await tiles('brand-tiles'), [
      'Zenith 1 product',
      'Kaveri Sports 1 product',
      'Anchor Works 3 products',
    ]),
  );
});
