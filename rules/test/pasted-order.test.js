import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offerOf } from '../offers.js';
import { readPastedOrder } from '../pasted-order.js';
import { makeProduct, makeSection } from './fixtures.js';

const products = [
  makeProduct({ id: 'pen', sku: 'GP-10' }),
  makeProduct({ id: 'long', sku: 'GP-100' }),
  makeProduct({ id: 'spaced', sku: 'NB 172 X' }),
  makeProduct({ id: 'digits', sku: '00123' }),
  makeProduct({ id: 'ours', sku: 'F-1' }),
  makeProduct({ id: 'theirs', sku: 'f-1', brandId: 'other', packSize: 25, minOrderQty: 25 }),
  makeProduct({ id: 'few', sku: 'FEW', stock: 30 }),
  makeProduct({ id: 'gone', sku: 'GONE', stock: 0 }),
  makeProduct({ id: 'old', sku: 'OLD', active: false }),
];
const read = (text, options) => readPastedOrder(text, { products, ...options });
const quantities = (order) => order.lines.map((line) => [line.product.id, line.qty]);

test('every usual way of writing a line gives the same order', () => {
  for (const text of [
    'GP-10 1200',
    'gp-10,1200',
    'GP-10, 1,200',
    'GP-10,1,200',
    '"GP-10","1,200",',
    'GP-10;1200.00',
    'GP-10\t1,200\r\n',
    '\tGP-10\tGel Pen\t1200',
    'GP-10 x 1200',
    'GP-10x1200',
    'GP-10 × 1200 pcs',
    'GP-10 - 1200',
    '\uFEFFGP-10:\u00A01200',
    '1200 x GP-10',
    '120 packs x GP-10',
    'GP-10 120 packs',
    'GP-10 100 doz',
    'SKU, Qty\n\nGP-10, 1200',
    'No\tItem Code\tRate\tQuantity\n1\tGP-10\t10\t1200',
    'GP-10 1000\nGP-10 20 pkts',
  ]) {
    const order = read(text);
    assert.deepEqual([quantities(order), order.problems], [[['pen', 1200]], []], text);
  }
});

test('a SKU may hold spaces, an x or only digits', () => {
  assert.deepEqual(quantities(read('nb  172 x x 30\n00123,200\nGP-100 40')), [
    ['spaced', 30],
    ['digits', 200],
    ['long', 40],
  ]);
});

test('the switch decides what a bare number counts, and a written unit overrules it', () => {
  assert.deepEqual(quantities(read('GP-10 5\nGP-100 30 pcs', { countIn: 'pack' })), [
    ['pen', 50],
    ['long', 30],
  ]);
});

test('repeats are added before the quantity is snapped', () => {
  const [{ askedQty, qty, lineNumbers }] = read('GP-10 12\n\nGP-10 13').lines;
  assert.deepEqual([askedQty, qty, lineNumbers], [25, 30, [1, 3]]);
});

test('a one-rupee pack is not raised to the minimum', () => {
  const offersOf = (id) => [offerOf(makeSection(), id)];
  assert.deepEqual(quantities(read('GP-10 10', { offersOf })), [['pen', 10]]);
});

test('each bad line is named and the good ones stay', () => {
  const bad = [
    ['GP-1 20', /No product has the SKU “GP-1”/],
    ['OLD 20', /No product has/],
    ['GP-10', /no quantity/],
    ['GP-10 0', /zero/],
    ['GP-10 -5', /“-5” is not/],
    ['GP-10 2.5', /“2.5” is not/],
    ['GP-10 1.000', /“1.000” is not/],
    ['GP-10\t20\t30', /“20 \| 30” is not/],
    ['GP-100 99999999', /at most 10,00,000/],
    ['GONE 20', /Out of stock/],
    ['9'.repeat(5000), /too long/],
  ];
  const order = read([...bad.map(([text]) => text), 'FEW 50'].join('\n'));
  bad.forEach(([, cause], index) => {
    assert.equal(order.problems[index].line, index + 1);
    assert.match(order.problems[index].message, cause);
  });
  assert.deepEqual(quantities(order), [['few', 50]]);
  assert.match(order.lines[0].warning, /Only 3 packs/);
});

test('a SKU that two brands share waits for a choice', () => {
  const { lines, ambiguous } = read('F-1 2', { countIn: 'pack' });
  assert.deepEqual(lines, []);
  assert.deepEqual(
    ambiguous[0].candidates.map((product) => product.id),
    ['ours', 'theirs'],
  );
  const choices = { [ambiguous[0].sku]: 'theirs' };
  assert.deepEqual(quantities(read('F-1 2', { countIn: 'pack', choices })), [['theirs', 50]]);
});

test('500 lines are read and 501 refused', () => {
  assert.deepEqual(quantities(read(`SKU Qty\n${'GP-10 10\n'.repeat(500)}`)), [['pen', 5000]]);
  const { lines, problems } = read('GP-10 10\n'.repeat(501));
  assert.deepEqual(lines, []);
  assert.match(problems[0].message, /at most 500 lines/);
});
