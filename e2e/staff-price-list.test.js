import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { workbook } from '../server/test/support/workbook.js';
import { startBrowserShop, WIDE } from './support/harness.js';
import { chooseFile } from './support/staff-catalogue.js';

const { shop, openApp } = await startBrowserShop();
const { staff } = shop;
const HEADINGS = 'Item Code,Item Name,HSN/SAC,GST Rate,M.R.P.,Rate,Pack,Stock';
const DEFAULT_CATEGORY = 'Category for new products that have none';

async function openImport(viewport) {
  const { id: brandId } = await staff.post('/staff/brands', { name: `Maker ${randomUUID()}` });
  const app = await openApp({ as: staff, link: `staff/brands/${brandId}/price-list`, viewport });
  return { app, brandId, list: () => staff.get(`/staff/products?brandId=${brandId}`) };
}

test('the preview names each bad row, and nothing is imported until they are right', async () => {
  const { app, list } = await openImport();
  await app.field(DEFAULT_CATEGORY).selectOption('gel-pens');
  const rows = (rate, sku) =>
    [
      'Price list for 2027',
      `${HEADINGS},Colour`,
      'A-1,Blue Pen,960810,18%,Rs. 20/-,10,10,500,Blue',
      `A-2,Red Pen,960810,${rate},20,10,10,500,Red`,
      `${sku},Green Pen,960810,18,20,10,10,500,Green`,
      'Rates are for Karnataka only',
    ].join('\n');
  await chooseFile(app, 'list.csv', rows('', 'A-1'));
  await app.see('Put 2 rows right');
  await app.see('Columns ignored: Colour');
  await app.see('Item Code as SKU');
  await app.within('row-4').see('GST rate');
  await app.within('row-5').see('repeated from row 3');
  await app.within('row-5').scope.scrollIntoViewIfNeeded();
  await app.screenshot('staff-import-errors');
  assert.equal(await app.button(/^Import/).count(), 0);
  await app.button('Skipped (1)').click();
  await app.within('row-6').see('Rates are for Karnataka only');

  await chooseFile(app, 'list.csv', rows('18', 'A-3'));
  await app.see('3 new, 0 changed, 0 unchanged');
  assert.equal((await list()).total, 0);
  await app.button('Import 3 products').click();
  await app.see('Imported 3 products.');
  assert.equal((await list()).total, 3);
});

test('the preview shows what rates per pack come to, and that is what is imported', async () => {
  const { app, list } = await openImport(WIDE);
  await chooseFile(app, 'list.csv', `${HEADINGS}\nB-1,Pencil,960910,12,180,100,12,600`);
  await app.within('row-2').see('The category is missing');
  await app.field(DEFAULT_CATEGORY).selectOption('gel-pens');
  await app.see('₹100.00 a piece, ₹1,200.00 a pack of 12');
  await app.role('group', 'Are the rates per piece or per pack?').getByText('Per pack').click();
  await app.see('So Pencil costs ₹8.33 a piece, ₹99.96 a pack of 12');
  await app.button('Warnings (1)').waitFor();
  await app.screenshot('staff-import-wide');
  await app.button('Import 1 product').click();
  await app.see('Imported 1 product.');
  const [pencil] = (await list()).items;
  assert.deepEqual([pencil.unitPricePaise, pencil.mrpPaise], [8_33, 15_00]);
});

test('a list changes stock only when staff tick that', async () => {
  const { app, brandId, list } = await openImport();
  await shop.addProduct({ brandId, sku: 'C-1', stock: 40 });
  const priceAndStock = async () => {
    const [{ unitPricePaise, stock }] = (await list()).items;
    return [unitPricePaise, stock];
  };
  const file = 'SKU;Price;Stock\nC-1;90;900';
  await chooseFile(app, 'old.csv', file);
  await app.within('row-2').see('Price: 100.00 → 90.00');
  await app.screenshot('staff-import');
  await app.button('Import 1 product').click();
  await app.see('Imported 1 product.');
  assert.deepEqual(await priceAndStock(), [90_00, 40]);

  await chooseFile(app, 'count.csv', file);
  await app.see('This file changes nothing.');
  await app.field('Update the stock of existing products').click();
  await app.within('row-2').see('Stock: 40 → 900');
  await app.button('Import 1 product').click();
  await app.see('Imported 1 product.');
  assert.deepEqual(await priceAndStock(), [90_00, 900]);
});

test('staff import one sheet of a workbook, of thousands of rows', async () => {
  const { app, list } = await openImport();
  const sheet = (prefix, length) => [
    HEADINGS.split(','),
    ...Array.from({ length }, (_, n) => [`${prefix}-${n}`, `Pen ${n}`, '960810', 18, 20, 10, 1, 5]),
  ];
  const file = workbook({ 'Gel Pens': sheet('G', 3000), 'Ball Pens': sheet('B', 2) });
  await app.field(DEFAULT_CATEGORY).selectOption('gel-pens');
  await chooseFile(app, 'range.xlsx', file);
  await app.see('3,002 new');
  await app.see('Row 2 of Gel Pens');
  assert.ok((await app.page.getByTestId(/^row-/).count()) < 100, 'only nearby rows are drawn');
  await app.field('Sheet').selectOption('Gel Pens');
  await app.button('Import 3,000 products').click();
  await app.see('Imported 3,000 products.');
  assert.equal((await list()).total, 3000);
});

test('a file that is too large is not sent, and one of the wrong kind is refused', async () => {
  const { app } = await openImport();
  const sent = [];
  app.page.on('request', (request) => request.url().includes('dryRun') && sent.push(request));
  await chooseFile(app, 'huge.csv', Buffer.alloc(11 * 1024 * 1024));
  await app.see('huge.csv is 11 MB, and the limit is 10 MB.');
  await chooseFile(app, 'list.pdf', '%PDF-1.7\n');
  await app.see('PDF files cannot be read');
  assert.equal(sent.length, 1);
});

test('a preview that did not get through can be tried again', async () => {
  const { app } = await openImport();
  await app.page.route(/dryRun=true/, (route) => route.abort(), { times: 1 });
  await chooseFile(app, 'list.csv', 'SKU,Price\nD-1,5');
  await app.button('Check the file again').click();
  await app.within('row-2').see('is a new product');
});
