import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { Unreadable } from './unreadable.js';

const MAX_UNZIPPED_MB = 100;
const MAX_PARTS = 1000;
const MAX_CELLS = 10_000_000;

/** Each part is inflated into a buffer of its declared size, so a false size gains nothing. */
function unzip(bytes) {
  let parts = 0;
  let unzipped = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.xml(\.rels)?$/.test(name)) return false;
      unzipped += Math.max(size, originalSize);
      if (++parts > MAX_PARTS || unzipped > MAX_UNZIPPED_MB * 2 ** 20) {
        throw new Unreadable(
          `This workbook unpacks to more than ${MAX_UNZIPPED_MB} MB or ${MAX_PARTS} parts. Save the list as CSV.`,
          'too_large',
        );
      }
      return true;
    },
  });
}

/** The reader fills the whole rectangle up to the farthest cell, however few cells hold anything. */
function cellsSpanned(xml) {
  let rows = 0;
  let columns = 1;
  for (const [tag] of xml.matchAll(/<(?:\w+:)?(?:c|row)\s[^<>]*/g)) {
    for (const [, letters, digits] of tag.matchAll(/\br\s*=\s*["']([^"'\d]*)([^"']*)/g)) {
      rows = Math.max(rows, Number(digits));
      const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
      if (!tag.endsWith('/')) columns = Math.max(columns, column);
    }
  }
  return rows * columns;
}

/** How many digits each cell style pads a number to, as the format 00000 does. */
function paddingByStyle(styles) {
  const digits = new Map();
  for (const [tag] of styles.matchAll(/<numFmt\s[^<>]*>/g)) {
    digits.set(/numFmtId="(\d+)"/.exec(tag)?.[1], /formatCode="(0{2,40})"/.exec(tag)?.[1].length);
  }
  const cellStyles = styles.split(/<\/?cellXfs/)[1] ?? '';
  return [...cellStyles.matchAll(/<xf\s[^<>]*>/g)].map(([tag]) =>
    digits.get(/numFmtId="(\d+)"/.exec(tag)?.[1]),
  );
}

/** Makes text of the cells that the reader would get wrong: it blanks #N/A and reads 00123 as 123. */
function asShown(xml, padding) {
  const withErrors = xml.replace(/(<c\s[^<>]*t=")e"/g, '$1str"');
  if (!padding.some(Boolean)) return withErrors;
  return withErrors.replace(
    /<c (r="\w+") s="(\d+)"(?: t="n")?><v>(\d+)<\/v>/g,
    (cell, address, style, value) =>
      padding[style] ? `<c ${address} t="str"><v>${value.padStart(padding[style], '0')}</v>` : cell,
  );
}

function checkedWorkbook(bytes) {
  const parts = unzip(bytes);
  const padding = paddingByStyle(strFromU8(parts['xl/styles.xml'] ?? new Uint8Array()));
  let cells = 0;
  for (const [name, part] of Object.entries(parts)) {
    const xml = strFromU8(part);
    if (!xml.includes('sheetData')) continue;
    cells += cellsSpanned(xml);
    if (!(cells <= MAX_CELLS)) {
      throw new Unreadable(
        'This workbook spans more than 1,00,00,000 cells. Copy the list alone into a new one.',
        'too_large',
      );
    }
    parts[name] = strToU8(asShown(xml, padding));
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}

function cellValue(value) {
  // Spreadsheets keep 15 digits; the rest is binary noise, as in 8.499999999999998.
  if (typeof value === 'number') return Number(value.toPrecision(15));
  return value instanceof Date ? value : String(value ?? '');
}

/** A workbook's sheets as `[{ name, rows }]`, without empty rows. Cells are text, numbers or dates. */
export async function readXlsx(bytes) {
  try {
    return (await readExcelFile(checkedWorkbook(bytes))).map(({ sheet, data }) => ({
      name: sheet,
      rows: data.flatMap((cells, index) =>
        cells.some((cell) => cell !== null) ? { row: index + 1, cells: cells.map(cellValue) } : [],
      ),
    }));
  } catch (error) {
    if (error instanceof Unreadable) throw error;
    throw new Unreadable(
      'This file is damaged or is not a workbook. Save it again as XLSX or CSV.',
    );
  }
}
