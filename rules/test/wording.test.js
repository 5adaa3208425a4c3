import assert from 'node:assert/strict';
import { test } from 'node:test';
import { amountInWords } from '../amount-in-words.js';
import { invoiceNumber, invoiceTitle } from '../invoices.js';
import { formatRupees, parseRupees } from '../money.js';
import { orderNumber, orderPeriod } from '../orders.js';
import { formatUnits } from '../quantities.js';
import { stateNamed, stateTaxName } from '../states.js';
import { financialYear, formatDateTime } from '../time.js';

test('amounts are grouped the Indian way', () =>
  assert.deepEqual([5, 99900, 12345600, 184640736000].map(formatRupees), [
    '₹0.05',
    '₹999.00',
    '₹1,23,456.00',
    '₹1,84,64,07,360.00',
  ]));

test('amounts are read as people write them, and never guessed', () => {
  assert.deepEqual(
    ['₹ 1,234.50', 'Rs. 99/-', '1,20,000', '.5', '8.500'].map(parseRupees),
    [123450, 9900, 12000000, 50, 850],
  );
  for (const unclear of ['12,50', '1.234', '-5', '', 'Rs.', '1e3'])
    assert.equal(parseRupees(unclear), null, unclear);
});

test('units are written as words', () =>
  assert.deepEqual(
    [
      ['PCS', 1],
      ['PCS', 1200],
      ['BOX', 18],
      ['ROL', 180],
      ['KGS', 5],
    ].map(([unit, qty]) => formatUnits({ unit }, qty)),
    ['1 pc', '1,200 pcs', '18 boxes', '180 rolls', '5 kgs'],
  ));

test('totals are written in Indian words', () => {
  assert.equal(amountInWords(1180000), 'Rupees Eleven Thousand Eight Hundred Only');
  assert.equal(
    amountInWords(1846407360),
    'Rupees One Crore Eighty Four Lakh Sixty Four Thousand Seventy Three and Sixty Paise Only',
  );
  assert.equal(
    amountInWords(120_00_00_000_01),
    'Rupees One Hundred Twenty Crore and One Paise Only',
  );
});

test('the year and the month turn at midnight in India', () => {
  const midnight = Date.parse('2027-03-31T18:30:00Z');
  assert.deepEqual([financialYear(midnight - 1), financialYear(midnight)], ['26-27', '27-28']);
  assert.deepEqual([orderPeriod(midnight - 1), orderPeriod(midnight)], ['2703', '2704']);
  assert.equal(formatDateTime(midnight), '1 Apr 2027, 12:00 am');
});

test('numbers are padded, and an order serial widens', () => {
  assert.equal(invoiceNumber('26-27', 1), 'TW/26-27/000001');
  assert.deepEqual(
    [orderNumber('2701', 7), orderNumber('2701', 100000)],
    ['TW-2701-00007', 'TW-2701-100000'],
  );
});

test("an invoice's title follows its rates and the buyer's GSTIN", () => {
  const title = (rates, gstin) =>
    invoiceTitle(
      rates.map((gstRatePct) => ({ gstRatePct })),
      gstin,
    );
  assert.deepEqual(
    [title([18], null), title([0, 18], 'G'), title([0, 18], null), title([0], 'G')],
    ['Tax Invoice', 'Tax Invoice', 'Invoice-cum-Bill of Supply', 'Bill of Supply'],
  );
});

test('states are known by other spellings, and five print UTGST', () => {
  assert.deepEqual(['TAMILNADU', 'Jammu & Kashmir', 'orissa', 'Atlantis'].map(stateNamed), [
    'Tamil Nadu',
    'Jammu and Kashmir',
    'Odisha',
    undefined,
  ]);
  assert.deepEqual(['Chandigarh', 'Ladakh', 'Delhi', 'Puducherry'].map(stateTaxName), [
    'UTGST',
    'UTGST',
    'SGST',
    'SGST',
  ]);
});
