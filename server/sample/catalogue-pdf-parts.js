import drawSvg from 'svg-to-pdfkit';
import { formatCount, formatRupees } from '#rules/money.js';
import { minimumQty, sortedSlabs } from '#rules/products.js';
import { formatUnits } from '#rules/quantities.js';
import { drawBlock, drawText, layOutWithin } from '../pdf/text.js';
import { COLORS } from '../pdf/theme.js';
import { drawArt } from './art/index.js';

const RADIUS = 10;
const PADDING = 12;

/** A square picture. One that staff gave by address is never fetched: it shows as an initial. */
export function drawPicture(doc, { path, name }, x, y, size) {
  const svg = path && drawArt(path);
  doc
    .save()
    .roundedRect(x, y, size, size, Math.min(RADIUS, size / 5))
    .clip();
  if (svg) drawSvg(doc, svg, x, y, { width: size, height: size, assumePt: true });
  else {
    doc.rect(x, y, size, size).fill(COLORS.panel);
    const style = { size: size / 2.5, bold: true, color: COLORS.muted, align: 'center' };
    drawText(doc, [...name][0].toUpperCase(), x, y + size / 4.2, size, style);
  }
  doc.restore();
}

export const pictureOf = (product) => ({ path: product.images[0], name: product.name });
export const logoOf = (brand) => ({ path: brand.logoUrl, name: brand.name });

/** Text that is set smaller where it would otherwise leave its box. Gives the `y` below it. */
export const drawWithin = (doc, content, { x, y, width, height }, style) =>
  drawBlock(doc, layOutWithin(content, width, height, style), x, y);

const small = (text) => ({ text, size: 8, color: COLORS.muted });

function terms(product, ink) {
  return [
    { text: formatRupees(product.unitPricePaise), size: 17, bold: true, color: ink.dark },
    small(`each, plus ${product.gstRatePct}% GST`),
    { text: `MRP ${formatRupees(product.mrpPaise)}`, bold: true },
    `Pack of ${formatUnits(product, product.packSize)}`,
    `Minimum ${formatUnits(product, minimumQty(product))}`,
    ...sortedSlabs(product.slabs).map((slab) =>
      small(`${formatCount(slab.minQty)}+ at ${formatRupees(slab.unitPricePaise)}`),
    ),
  ];
}

export function drawCard(doc, product, { x, y, width, height }, ink) {
  const side = 124;
  const [left, top] = [x + PADDING, y + PADDING];
  const inner = width - 2 * PADDING;
  doc.roundedRect(x, y, width, height, RADIUS).lineWidth(0.6).stroke(COLORS.rule);
  drawPicture(doc, pictureOf(product), left, top, side);
  const beside = { x: left + side + PADDING, y: top, width: inner - side - PADDING, height: side };
  drawWithin(doc, terms(product, ink), beside);
  drawWithin(
    doc,
    [
      { text: product.sku, bold: true, color: ink.dark },
      { text: product.name, size: 10.5, bold: true },
      small(product.description),
      small(`HSN ${product.hsn}${product.eco ? ' · Eco range' : ''}`),
    ],
    { x: left, y: top + side + 7, width: inner, height: height - side - 7 - 1.5 * PADDING },
  );
}
