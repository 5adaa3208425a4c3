import { drawRule, makeRoom } from './document.js';
import { drawBlock, layOut } from './text.js';
import { COLORS, PAGE } from './theme.js';

const SIZE = 8;
const PAD_X = 4;
const PAD_Y = 3.5;
const TITLE_HEIGHT = 20;

const cellStyle = (column, row, scale) => ({
  size: SIZE,
  align: column.align ?? 'left',
  bold: row.bold ?? false,
  scale,
});

/**
 * Each column is as wide as its widest cell, so that an amount is never broken, and the one with a
 * `minWidth` wraps in what is left. Where that is too little, the whole table is set smaller.
 */
function fitColumns(columns, rows) {
  const natural = columns.map((column, at) => {
    if (column.minWidth) return column.minWidth;
    let widest = 0;
    for (const row of rows) {
      if (!row.cells) continue;
      widest = Math.max(widest, layOut(row.cells[at], Infinity, cellStyle(column, row, 1)).width);
    }
    return widest;
  });
  const room = PAGE.contentWidth - columns.length * 2 * PAD_X;
  const wanted = natural.reduce((sum, width) => sum + width, 0);
  const scale = Math.min(1, room / wanted);
  const spare = room - wanted * scale;
  const wrapping = columns.some((column) => column.minWidth);
  // With a wrapping column, the others take only a little air.
  const air = Math.min(spare / columns.length / (wrapping ? 2 : 1), wrapping ? 8 : Infinity);
  const widths = columns.map(
    (column, at) =>
      natural[at] * scale + air + (column.minWidth ? spare - air * columns.length : 0),
  );
  return { widths, scale };
}

function layOutRow(row, columns, { widths, scale }) {
  const blocks = row.cells
    ? columns.map((column, at) => layOut(row.cells[at], widths[at], cellStyle(column, row, scale)))
    : [layOut(row.heading, PAGE.contentWidth - 2 * PAD_X, { bold: true, color: COLORS.blue })];
  return { ...row, blocks, height: Math.max(...blocks.map((block) => block.height)) + 2 * PAD_Y };
}

function drawRow(doc, { blocks, height, bold, heading }) {
  if (bold || heading) {
    doc
      .rect(PAGE.left, doc.y + 0.25, PAGE.contentWidth, height)
      .fill(heading ? COLORS.tint : COLORS.panel);
  }
  let x = PAGE.left + PAD_X;
  for (const block of blocks) {
    drawBlock(doc, block, x, doc.y + PAD_Y);
    x += block.boxWidth + 2 * PAD_X;
  }
  doc.y += height;
  drawRule(doc, doc.y);
}

/**
 * A ruled table under a title, with its column heads repeated on every page. A column is
 * `{ head, align?, minWidth? }`. A row is `{ cells, bold? }`, or a `{ heading }` across the table.
 * Neither a heading nor a bold row of totals is left alone on its side of a page break.
 */
export function drawTable(doc, { title, columns, rows }) {
  const headRow = { cells: columns.map((column) => column.head), bold: true };
  const fit = fitColumns(columns, [headRow, ...rows]);
  const heads = layOutRow(headRow, columns, fit);
  // Laid out as they are reached: a long table laid out whole takes many megabytes.
  const undrawn = new Map();
  const laidOut = (at) =>
    undrawn.get(at) ?? undrawn.set(at, layOutRow(rows[at], columns, fit)).get(at);
  const heightKeptWith = (at) =>
    rows[at]
      ? laidOut(at).height + (rows[at].heading || rows[at + 1]?.bold ? heightKeptWith(at + 1) : 0)
      : 0;
  const drawHeads = (text) => {
    drawBlock(doc, layOut({ text, size: 10.5, bold: true }), PAGE.left, doc.y + 2);
    doc.y += TITLE_HEIGHT;
    drawRule(doc, doc.y - 0.5, { color: COLORS.blue, weight: 1.5 });
    drawRow(doc, heads);
  };

  makeRoom(doc, TITLE_HEIGHT + heads.height + heightKeptWith(0));
  drawHeads(title);
  for (const at of rows.keys()) {
    if (makeRoom(doc, heightKeptWith(at))) drawHeads(`${title} (continued)`);
    drawRow(doc, laidOut(at));
    undrawn.delete(at);
  }
}
