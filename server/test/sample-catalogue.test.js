import assert from 'node:assert/strict';
import { test } from 'node:test';
import { brandInput, productInput } from '#rules/inputs.js';
import { marginPct, priceProblems, stockLevel } from '#rules/products.js';
import { STANDARD_CATEGORIES } from '../catalogue/standard-categories.js';
import { generateCatalogue } from '../sample/catalogue.js';

const { brands, products } = generateCatalogue();
const distinct = (list, keyOf) => new Set(list.map(keyOf)).size;
const countOf = (fits) => products.filter(fits).length;

test('over 3,000 products from over 100 brands of different sizes, the same every time', () => {
  assert.ok(products.length > 3000);
  assert.ok(brands.length > 100);
  const sizes = brands.map(({ id }) => countOf((product) => product.brandId === id));
  assert.ok(Math.min(...sizes) > 0);
  assert.ok(Math.max(...sizes) >= 300);
  assert.ok(sizes.filter((size) => size >= 150).length >= 4);
  assert.deepEqual(generateCatalogue(), { brands, products });
});

test('staff could have entered every brand and product', () => {
  for (const { id, ...brand } of brands) assert.deepEqual(brandInput.parse(brand), brand, id);
  for (const { id, ...product } of products) {
    assert.deepEqual(productInput.parse(product), product, id);
    assert.deepEqual(priceProblems(product), [], product.name);
    assert.ok(marginPct(product) > 15 && marginPct(product) < 50, product.name);
    assert.equal(product.minOrderQty % product.packSize, 0, product.name);
  }
});

test('ids, names and the SKUs of a brand never repeat, at ten times the size too', () => {
  const large = generateCatalogue({ scale: 10 }).products;
  assert.ok(large.length > 29_000);
  assert.equal(
    distinct(brands, ({ id }) => id),
    brands.length,
  );
  for (const list of [products, large]) {
    assert.equal(
      distinct(list, ({ id }) => id),
      list.length,
    );
    assert.equal(
      distinct(list, ({ name }) => name),
      list.length,
    );
    assert.equal(
      distinct(list, ({ brandId, sku }) => `${brandId} ${sku}`),
      list.length,
    );
  }
});

test('every sub-category is stocked, and nothing lies outside them', () => {
  const leaves = STANDARD_CATEGORIES.filter(({ parentId }) => parentId).map(({ id }) => id);
  assert.deepEqual(new Set(products.map(({ categoryId }) => categoryId)), new Set(leaves));
});

test('there is an eco range, and a few products are low or out of stock', () => {
  assert.ok(countOf(({ eco }) => eco) > 100);
  for (const level of ['low', 'out']) {
    const count = countOf((product) => stockLevel(product) === level);
    assert.ok(count > 30 && count < products.length / 10, level);
  }
});

test('each HSN code has the GST rate of its goods', () => {
  const nil = ['482020', '960910', '960990', '960840', '401692', '821410'];
  const five = ['731029', '950662', '950669', '481730'];
  for (const { hsn, gstRatePct, name } of products) {
    assert.equal(gstRatePct, nil.includes(hsn) ? 0 : five.includes(hsn) ? 5 : 18, name);
  }
});

test('the first page mixes brands and kinds', () => {
  const page = products.slice(0, 20);
  assert.ok(distinct(page, ({ brandId }) => brandId) >= 10);
  assert.ok(distinct(page, ({ categoryId }) => categoryId) >= 10);
});
