import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { priceCart } from '../cart.js';
import { taxOf, taxOfAll } from '../gst.js';
import { composeInvoice } from '../invoices.js';
import { apportion, formatRupees, parseRupees, share, sumOf } from '../money.js';
import { offersFor, priceParts } from '../offers.js';
import {
  mostAvailable,
  nextSlab,
  quantityViolation,
  snapQty,
  stepDown,
  stepUp,
} from '../quantities.js';
import { anyProduct, anySections, between, holds } from './arbitraries.js';
import { NOW } from './fixtures.js';

const anyCart = fc
  .tuple(
    fc.array(fc.tuple(anyProduct, between(1, 200)), { maxLength: 8 }),
    anySections,
    fc.boolean(),
  )
  .map(([pairs, sections, sameState]) => {
    const products = new Map(
      pairs.map(([product], index) => [index ? `p${index}` : 'pen', product]),
    );
    const items = [...products.keys()].map((productId, index) => ({
      productId,
      qty: pairs[index][1],
    }));
    return {
      sameState,
      ...priceCart(items, {
        productOf: (id) => ({ ...products.get(id), id }),
        sections,
        now: NOW,
        sameState,
      }),
    };
  });

const costOf = (parts) => parts.reduce((sum, part) => sum + part.qty * part.unitPricePaise, 0);

test('rounding agrees with exact arithmetic, up to the largest line', () =>
  holds(fc.bigInt(0n, 10n ** 13n), between(0, 128), between(1, 256), (amount, top, bottom) => {
    const exact = (2n * amount * BigInt(top) + BigInt(bottom)) / (2n * BigInt(bottom));
    assert.equal(share(Number(amount), top, bottom), Number(exact));
  }));

test('apportioned paise add up, each within a paisa of its share', () =>
  holds(fc.array(between(1, 499_999), { minLength: 1, maxLength: 20 }), (weights) => {
    const parts = apportion(15000, weights);
    const total = weights.reduce((a, b) => a + b);
    assert.equal(
      parts.reduce((a, b) => a + b),
      15000,
    );
    parts.forEach((part, index) =>
      assert.ok(Math.abs(part - (15000 * weights[index]) / total) < 1),
    );
  }));

test('an amount reads back as it was written', () =>
  holds(
    fc.maxSafeNat().map((number) => number % 1e14),
    (paise) => assert.equal(parseRupees(formatRupees(paise)), paise),
  ));

test('CGST equals SGST, and never stands beside IGST', () =>
  holds(anyCart, (cart) => {
    for (const row of [cart, ...cart.lines, ...cart.deliveryTax]) {
      assert.equal(row.cgstPaise, row.sgstPaise);
      assert.equal(cart.sameState ? row.igstPaise : row.cgstPaise, 0);
    }
  }));

test('totals equal their lines, and delivery equals its parts', () =>
  holds(anyCart, (cart) => {
    assert.equal(cart.subtotalPaise, costOf(cart.lines));
    assert.equal(taxOf(cart), taxOfAll(cart.lines));
    assert.equal(cart.totalPaise, cart.subtotalPaise + taxOf(cart) + cart.deliveryPaise);
    assert.equal(
      cart.deliveryPaise,
      sumOf(cart.deliveryTax, 'taxablePaise') + taxOfAll(cart.deliveryTax),
    );
  }));

test("an invoice's taxable value and taxes add up to its order's total", () =>
  holds(anyCart, (cart) => {
    const { totals, hsnSummary } = composeInvoice({
      order: { ...cart, addressSnapshot: {} },
      seller: {},
    });
    assert.equal(totals.taxablePaise + taxOf(totals), cart.totalPaise);
    assert.equal(taxOfAll(hsnSummary), taxOf(cart) + taxOfAll(cart.deliveryTax));
  }));

test('offers price every unit once, within their caps, and one more never raises the price', () =>
  holds(anyProduct, anySections, between(1, 400), (product, sections, qty) => {
    const parts = priceParts(product, qty, offersFor('pen', sections));
    assert.equal(sumOf(parts, 'qty'), qty);
    for (const part of parts) {
      const cap = sections.find(({ id }) => id === part.offerSectionId)?.maxQtyPerOrder ?? Infinity;
      assert.ok(part.qty <= cap * product.packSize);
    }
    assert.ok(
      costOf(parts) <= costOf(priceParts(product, qty, offersFor('pen', sections.slice(1)))),
    );
  }));

test('the stepper stops at every valid quantity and at no other', () =>
  holds(anyProduct, anySections, between(1, 400), (product, sections, typed) => {
    const offers = offersFor('pen', sections);
    const isValid = (qty) => !quantityViolation({ ...product, stock: Infinity }, qty, offers);
    const qty = snapQty(product, typed, offers);
    assert.ok(qty >= typed && isValid(qty));
    const lower = stepDown(product, qty, offers);
    assert.ok(lower < typed && isValid(lower));
    for (let skipped = lower + 1; skipped < qty; skipped++) assert.ok(!isValid(skipped));
    assert.equal(stepUp(product, lower, offers), qty);
  }));

test("a violation's fix mends it in one tap", () =>
  holds(anyProduct, anySections, between(1, 400), (product, sections, qty) => {
    const offers = offersFor('pen', sections);
    const fixed = quantityViolation(product, qty, offers)?.fixQty ?? qty;
    assert.equal(quantityViolation(product, fixed, offers), null);
    assert.ok(fixed <= mostAvailable(product, offers));
  }));

test('the next slab can be ordered, at the price it promises', () =>
  holds(anyProduct, anySections, between(1, 300), (product, sections, typed) => {
    const offers = offersFor('pen', sections);
    const qty = snapQty(product, typed, offers);
    const next = nextSlab(product, qty, offers);
    if (!next) return;
    assert.ok(next.addQty > 0);
    assert.equal(quantityViolation(product, next.qty, offers), null);
    assert.equal(priceParts(product, next.qty, offers).at(-1).unitPricePaise, next.unitPricePaise);
  }));
