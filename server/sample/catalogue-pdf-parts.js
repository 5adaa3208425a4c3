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
  if (svg)
    drawSvg(doc, svg, x, y, { width: size, height: size, preserveAspectRatio: 'xMidYMid meet' });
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
    small(product.gstRatePct ? `each, plus ${product.gstRatePct}% GST` : 'each, no GST'),
    { text: `MRP ${formatRupees(product.mrpPaise)}`, bold: true },
    `Pack of ${formatUnits(product, product.packSize)}`,
    `Minimum ${formatUnits(product, minimumQty(product))}`,
    ...sortedSlabs(product.slabs).map((slab) =>
      small(`${formatCount(slab.minQty)}+ at ${formatRupees(slab.unitPricePaise)}`),
    ),
  ];
}

const particulars = (product, ink) => [
  { text: product.sku, bold: true, color: ink.dark },
  { text: product.name, size: 10.5, bold: true },
  small(product.description),
  small(`HSN ${product.hsn}${product.eco ? ' · Eco range' : ''}`),
];

const outline = (doc, { x, y, width, height }) =>
  doc.roundedRect(x, y, width, height, RADIUS).lineWidth(0.6).stroke(COLORS.rule);

/** Half a page wide: the prices beside the picture, and the name under both. */
export function drawCard(doc, product, box, ink) {
  const side = 124;
  const [x, y, width] = [box.x + PADDING, box.y + PADDING, box.width - 2 * PADDING];
  const [besideX, belowY] = [side + PADDING, side + 7];
  outline(doc, box);
  drawPicture(doc, pictureOf(product), x, y, side);
  drawWithin(doc, terms(product, ink), { x: x + besideX, y, width: width - besideX, height: side });
  const below = { x, y: y + belowY, width, height: box.height - belowY - 1.5 * PADDING };
  drawWithin(doc, particulars(product, ink), below);
}

/** A whole page wide, with a large picture and larger type beside it. */
export function drawWideCard(doc, product, box, ink) {
  const side = Math.min(260, box.height - 2 * PADDING);
  const y = box.y + (box.height - side) / 2;
  const besideX = side + 3 * PADDING;
  outline(doc, box);
  drawPicture(doc, pictureOf(product), box.x + PADDING, y, side);
  drawWithin(
    doc,
    [...particulars(product, ink), ...terms(product, ink)],
    { x: box.x + besideX, y, width: box.width - besideX - PADDING, height: side },
    { scale: 1.35 },
  );
}
