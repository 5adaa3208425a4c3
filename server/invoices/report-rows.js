// The figures for the GST return, taken from invoices as they were frozen.
import { taxByRate, taxOf } from '#rules/gst.js';
import { decimalRupees } from '#rules/money.js';
import { STATE_CODES } from '#rules/states.js';
import { formatDate } from '#rules/time.js';

const AMOUNTS = ['taxablePaise', 'igstPaise', 'cgstPaise', 'sgstPaise'];
const AMOUNT_HEADINGS = ['Taxable Value', 'IGST', 'CGST', 'SGST/UTGST', 'Total Value'];

const amountCells = (amounts) =>
  [...AMOUNTS.map((field) => amounts[field]), amounts.taxablePaise + taxOf(amounts)].map(
    decimalRupees,
  );

export const noAmounts = () => Object.fromEntries(AMOUNTS.map((field) => [field, 0]));

export function addAmounts(sum, amounts) {
  for (const field of AMOUNTS) sum[field] += amounts[field];
}

export const INVOICE_HEADINGS = [
  'Invoice Number',
  'Invoice Date',
  'Document',
  'Supply Type',
  'Buyer',
  'Buyer GSTIN',
  'Place of Supply',
  'Reverse Charge',
  'Order Number',
  'Invoice Value',
  'GST %',
  ...AMOUNT_HEADINGS,
];

/** A row for each of an invoice's rates. Its HSN summary already holds the delivery charge. */
export const invoiceRows = (invoice) =>
  taxByRate(invoice.hsnSummary).map((atRate) => [
    invoice.invoiceNo,
    formatDate(invoice.issuedAt).replaceAll(' ', '-').padStart(11, '0'),
    invoice.title,
    invoice.supplyType,
    invoice.buyer.name,
    invoice.buyer.gstin ?? '',
    `${STATE_CODES.get(invoice.placeOfSupply)}-${invoice.placeOfSupply}`,
    'N',
    invoice.orderNumber,
    decimalRupees(invoice.totalPaise),
    atRate.gstRatePct,
    ...amountCells(atRate),
  ]);

export const HSN_HEADINGS = [
  'Supply Type',
  'HSN',
  'GST %',
  'Unit',
  'Total Quantity',
  ...AMOUNT_HEADINGS,
];

/** Adds invoices up by supply type, HSN, rate and unit. */
export function hsnSummary() {
  const groups = new Map();
  function groupOf(supplyType, { hsn, gstRatePct, unit }) {
    const key = `${supplyType} ${hsn} ${100 + gstRatePct} ${unit}`;
    if (!groups.has(key)) {
      groups.set(key, { head: [supplyType, hsn, gstRatePct, unit], qty: 0, ...noAmounts() });
    }
    return groups.get(key);
  }
  return {
    add({ supplyType, lines, deliveryTax }) {
      for (const line of lines) {
        const group = groupOf(supplyType, line);
        group.qty += line.qty;
        addAmounts(group, line);
      }
      // A share of delivery has no quantity or unit of its own, so it joins the goods it carried.
      for (const share of deliveryTax) {
        const goods = lines.find(
          (line) => line.hsn === share.hsn && line.gstRatePct === share.gstRatePct,
        );
        addAmounts(groupOf(supplyType, goods), share);
      }
    },
    rows: () =>
      [...groups.keys()].sort().map((key) => {
        const group = groups.get(key);
        return [...group.head, group.qty, ...amountCells(group)];
      }),
  };
}
