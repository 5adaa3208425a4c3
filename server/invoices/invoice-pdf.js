import { amountInWords } from '#rules/amount-in-words.js';
import { taxOfAll } from '#rules/gst.js';
import { formatRupees, sumOf } from '#rules/money.js';
import { STATE_CODES } from '#rules/states.js';
import { formatDate } from '#rules/time.js';
import {
  drawColumns,
  drawMasthead,
  drawRule,
  finishDocument,
  makeRoom,
  sellerHeading,
  startDocument,
} from '../pdf/document.js';
import { drawTable } from '../pdf/table.js';
import { drawBlock, drawText, layOut } from '../pdf/text.js';
import { COLORS, PAGE } from '../pdf/theme.js';
import { hsnTable, itemsTable, taxesOf } from './invoice-pdf-tables.js';

const GAP = 12;
const TOTALS_WIDTH = 260;
const TOTALS_LEFT = PAGE.right - TOTALS_WIDTH;
const SUM_HEIGHT = 15;
const GRAND_TOTAL_HEIGHT = 26;
const SIGNING_SPACE = 34;

const label = (text) => ({ text, size: 7.5, bold: true, color: COLORS.muted });
const stateWithCode = (state) => `${state} (${STATE_CODES.get(state)})`;

const addressLines = ({ line1, line2, city, pincode, state }) => [
  line1,
  line2,
  `${city} ${pincode}`,
  `State: ${stateWithCode(state)}`,
];

function drawHeading(doc, invoice) {
  const { seller, buyer } = invoice;
  drawMasthead(
    doc,
    [...sellerHeading(seller), `State: ${stateWithCode(seller.state)}`],
    [
      { text: invoice.title, size: invoice.title.length > 16 ? 13 : 18, bold: true },
      { text: `Invoice no: ${invoice.invoiceNo}`, bold: true },
      `Invoice date: ${formatDate(invoice.issuedAt)}`,
    ],
  );
  doc.y += 8;
  const name = { text: buyer.name, size: 10, bold: true };
  drawColumns(
    doc,
    [
      [
        label('BILL TO'),
        name,
        ...addressLines(buyer.address),
        buyer.phone && `Phone: ${buyer.phone}`,
        { text: `GSTIN: ${buyer.gstin ?? 'Unregistered'}`, bold: true },
      ],
      [label('DELIVER TO'), name, ...addressLines(invoice.deliveryAddress)],
      [
        label('SUPPLY'),
        `Order no: ${invoice.orderNumber}`,
        `Order date: ${formatDate(invoice.orderedAt)}`,
        `Supply type: ${invoice.supplyType}`,
        `Place of supply: ${stateWithCode(invoice.placeOfSupply)}`,
        'Reverse charge: No',
        invoice.trackingNo && `Tracking no: ${invoice.trackingNo}`,
      ],
    ],
    { fill: COLORS.panel },
  );
}

function sumsOf(invoice) {
  const { subtotalPaise, deliveryPaise, deliveryTax, totals } = invoice;
  return [
    ['Goods, before tax', subtotalPaise],
    ...(deliveryPaise > 0 ? [['Delivery, before tax', sumOf(deliveryTax, 'taxablePaise')]] : []),
    ...taxesOf(invoice).map(({ name, field }) => [name, totals[field]]),
  ];
}

const deliveryNote = ({ deliveryPaise, deliveryTax }) =>
  deliveryPaise > 0
    ? `Delivery ${formatRupees(deliveryPaise)} includes ${formatRupees(taxOfAll(deliveryTax))} GST.`
    : 'Delivery is free.';

/** The totals, the words and the signatory block, which stay together on one page. */
function drawClosing(doc, invoice) {
  const sums = sumsOf(invoice);
  const words = layOut(
    [
      label('TOTAL IN WORDS'),
      { text: amountInWords(invoice.totalPaise), bold: true },
      { text: deliveryNote(invoice), size: 8, color: COLORS.muted },
    ],
    PAGE.contentWidth - TOTALS_WIDTH - 2 * GAP,
  );
  const signer = layOut(`For ${invoice.seller.name}`, TOTALS_WIDTH, { bold: true, align: 'right' });
  const totalsHeight = sums.length * SUM_HEIGHT + GRAND_TOTAL_HEIGHT;
  const signerTop = Math.max(words.height, totalsHeight) + GAP;
  makeRoom(doc, signerTop + signer.height + SIGNING_SPACE + SUM_HEIGHT);

  const drawSum = (name, paise, y, style) => {
    drawText(doc, name, TOTALS_LEFT, y, TOTALS_WIDTH, style);
    drawText(doc, formatRupees(paise), TOTALS_LEFT, y, TOTALS_WIDTH, { ...style, align: 'right' });
  };
  drawBlock(doc, words, PAGE.left, doc.y);
  sums.forEach(([name, paise], at) => drawSum(name, paise, doc.y + at * SUM_HEIGHT));
  const ruleY = doc.y + sums.length * SUM_HEIGHT + 2;
  drawRule(doc, ruleY, { from: TOTALS_LEFT, color: COLORS.blue, weight: 1.5 });
  drawSum('Grand total', invoice.totalPaise, ruleY + 5, {
    size: 13,
    bold: true,
    color: COLORS.blue,
  });

  const lineY = drawBlock(doc, signer, TOTALS_LEFT, doc.y + signerTop) + SIGNING_SPACE;
  drawRule(doc, lineY, { from: PAGE.right - 150 });
  drawText(doc, 'Authorised signatory', TOTALS_LEFT, lineY + 3, TOTALS_WIDTH, { align: 'right' });
}

/** The PDF of what `composeInvoice` gave. */
export default async function drawInvoice(invoice) {
  const title = `${invoice.title} ${invoice.invoiceNo}`;
  const doc = startDocument({ title, author: invoice.seller.name, createdAt: invoice.issuedAt });
  drawHeading(doc, invoice);
  for (const table of [itemsTable(invoice), hsnTable(invoice)]) {
    doc.y += GAP;
    drawTable(doc, table);
  }
  doc.y += GAP;
  drawClosing(doc, invoice);
  return finishDocument(doc, `${title} · ${formatDate(invoice.issuedAt)} · ${invoice.seller.name}`);
}
