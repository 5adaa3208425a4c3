import { oneLine, readCells } from '../spreadsheets/cells.js';
import { readTable } from '../spreadsheets/read-table.js';
import { PRICE_LIST } from './columns.js';

const TOTAL = /^(sub|grand|net)?[ -]?totals?(\s|:|$)/i;
const PRODUCT_FACTS = ['price', 'mrp', 'hsn', 'gstRatePct', 'packSize', 'minOrder', 'stock'];

/** Whether a row is a heading, a total or a footnote and so describes no product. */
function isRemark({ cells, first, alone }) {
  const isTotal = TOTAL.test(oneLine(first));
  if ('sku' in cells) {
    if (isTotal && first === cells.sku) return !('name' in cells);
    // A SKU alone is a product with missing cells; words alone are a heading.
    return alone && !/^\S*\d\S*$/.test(oneLine(first));
  }
  if (alone) return /\p{L}{3}/u.test(first);
  return (isTotal && !('hsn' in cells)) || !PRODUCT_FACTS.some((field) => field in cells);
}

/**
 * Reads a maker's list into `{ entries, columns, sheets }`. An entry has its `sheet` and `row`, and
 * either a `remark` or `values` by field, the `problems` of its cells and the file's `headings`.
 */
export default async function readPriceList({ bytes, sheet }) {
  const { rows, ...table } = await readTable(bytes, PRICE_LIST, sheet);
  const entries = rows.map((source) => ({
    sheet: source.sheet,
    row: source.row,
    ...(isRemark(source)
      ? { remark: oneLine(source.first).slice(0, 200) }
      : { headings: source.headings, ...readCells(source, PRICE_LIST.columns) }),
  }));
  return { entries, ...table };
}
