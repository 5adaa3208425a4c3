// How each kind of cell in a price list is read. A reader is also given the cell's heading.
import { GST_RATES } from '#rules/gst.js';
import { productInput } from '#rules/inputs.js';
import { parseRupees } from '#rules/money.js';
import { parseCount } from '#rules/quantities.js';
import { checked, oneLine } from '../spreadsheets/cells.js';
import { Unreadable } from '../spreadsheets/unreadable.js';

const NONE = /^none$/i;

/** 'piece' or 'pack' where a heading ends by saying which it counts. */
function unitOfHeading(heading) {
  if (/(pack|box|pkt|packet)(e?s)?\W*(rs|inr)?\W*$/i.test(heading)) return 'pack';
  return /(piece|pc|unit|no)s?\W*(rs|inr)?\W*$/i.test(heading) ? 'piece' : undefined;
}

export const readText = (field) => (cell) => checked(productInput.shape[field], oneLine(cell));

export function readSku(cell) {
  if (/^\d(\.\d+)?e\+\d+$/i.test(cell)) {
    throw new Unreadable(
      'The spreadsheet shortened this code. Format the column as text and retype it',
    );
  }
  return readText('sku')(cell);
}

export function readHsn(cell) {
  // A column of numbers may be saved as 960810.0 or 9,60,810. In 4820.00 the zeros are the code's.
  const code = oneLine(cell).replace(/(?<=^\d+)\.0$|(?<=^\d{6,})\.00$/, '');
  return checked(productInput.shape.hsn, code.replace(/(?<=\d),(?=(\d\d,)*\d{3}$)|-/g, ''));
}

export function readGstRate(cell) {
  const text = oneLine(cell);
  if (/^(nil|exempt(ed)?|nil[ -]rated)$/i.test(text)) return 0;
  const [, digits, percent] = /^(?:i?gst)?[ @]*(\d*\.?\d+) ?(%?)$/i.exec(text) ?? [];
  // A cell that shows 18% holds 0.18. None of the rates lies between 0 and 1.
  const fraction = !percent && GST_RATES.find((rate) => rate / 100 === Number(digits));
  return checked(productInput.shape.gstRatePct, fraction || Number(digits));
}

/** Paise, with a fraction where a formula left one. */
function readPaise(cell) {
  const text = oneLine(cell);
  const paise = parseRupees(text);
  if (paise !== null) return paise;
  if (/^[-−(]/.test(text)) throw new Unreadable('Enter an amount above zero');
  if (typeof cell === 'number' || /^(\d+\.\d{4,}|(0|\d{4,})\.\d{3})$/.test(text)) {
    return Number((Number(text) * 100).toPrecision(12));
  }
  if (/\d,\d{1,2}$/.test(text)) {
    throw new Unreadable('A comma separates thousands. Put a point before the paise, as in 12.50');
  }
  if (/\d\.\d{3}$/.test(text)) {
    throw new Unreadable('This could be thousands or part of a paisa. Give at most two decimals');
  }
  throw new Unreadable('Enter an amount in rupees, such as 12.50');
}

export const readAmount = (cell, heading) => ({
  paise: readPaise(cell),
  per: unitOfHeading(heading),
});

export function readCount(cell, heading) {
  const text = oneLine(cell);
  if (/^[-−(]\s?\d/.test(text)) throw new Unreadable('This cannot be negative');
  const quantity = parseCount(text);
  if (!quantity) throw new Unreadable('Enter a whole number, such as 120 or 12 packs');
  return { count: quantity.count, unit: quantity.unit ?? unitOfHeading(heading) };
}

/** "10", "10 pcs", "Box of 10", "1 x 10", "10's", "10 pcs/box". */
export function readPackSize(cell) {
  const quantity = parseCount(
    oneLine(cell).replace(
      /^(?:(?:pack|box|pkt|packet|set|jar) of|1 ?[x×*])|['’]s$|(?:\/| per | )(?<=[a-z.] ?(?:\/| per | ))(?:pack|box|pkt|jar)$/gi,
      '',
    ),
  );
  if (!quantity || quantity.unit === 'pack') throw new Unreadable('Enter the pieces in one pack');
  return checked(productInput.shape.packSize, quantity.count);
}

/** "50: 9.50; 100: 9" */
export function readSlabs(cell) {
  if (NONE.test(oneLine(cell))) return [];
  return String(cell)
    .split(/[;|\n]|(?<=[:@=][^,]{1,20}),(?=\s*\d+\+?\s*[:@=])/)
    .filter((slab) => slab.trim())
    .map((slab) => {
      const [from, price, extra] = slab.split(/[:@=]/);
      const quantity = parseCount(from.replace('+', ''));
      if (!quantity || !price || extra) throw new Unreadable('Write slabs as 50: 9.50; 100: 9.00');
      return { from: quantity, paise: readPaise(price) };
    });
}

export function readImages(cell) {
  const text = oneLine(cell);
  const addresses = NONE.test(text) ? [] : text.split(/[ ,;|]+(?=https?:\/\/|\/art\/)/);
  return checked(productInput.shape.images, addresses);
}

export const readDescription = (cell) =>
  checked(productInput.shape.description, String(cell).replace(/\r\n?/g, '\n'));
