import { text as collect } from 'node:stream/consumers';
import AutoDetectDecoderStream from 'autodetect-decoder-stream';
import Papa from 'papaparse';
import { unguard } from './csv.js';
import { Unreadable } from './unreadable.js';

const DELIMITERS = [',', ';', '\t', '|'];
const LAST_SHEET_ROW = 1_048_576;
const LAST_SHEET_COLUMN = 16_384;

/** The first `most` records that hold anything. Their numbers are those a spreadsheet shows. */
function records(text, delimiter, most) {
  const rows = [];
  let row = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data, errors }, parser) {
      if (++row > LAST_SHEET_ROW || data.length > LAST_SHEET_COLUMN) {
        throw new Unreadable(
          'This file has more rows or columns than a spreadsheet can hold.',
          'too_large',
        );
      }
      if (data.some((cell) => cell.trim())) {
        rows.push({ row, cells: data.map(unguard), misquoted: errors.length > 0 });
      }
      if (rows.length >= most) parser.abort();
    },
  });
  return rows;
}

/**
 * A CSV file's rows, at most `maxRows` of them. Title rows mislead a guess from counting
 * separators, so the separator is the one under which `findHeadings(rows)` recognises most.
 */
export async function readCsv(bytes, { maxRows, headRows, findHeadings }) {
  const decoded = await collect(
    new AutoDetectDecoderStream({ defaultEncoding: 'windows-1252', minConfidence: 0.95 }).end(
      bytes,
    ),
  );
  if (decoded.includes('\0')) {
    throw new Unreadable('This file is damaged or is not text. Save it again as CSV or XLSX.');
  }
  const text = decoded.replace(/\r\n?/g, '\n');
  const scores = DELIMITERS.map(
    (delimiter) => findHeadings(records(text, delimiter, headRows))?.count ?? 0,
  );
  const delimiter = DELIMITERS[scores.indexOf(Math.max(...scores))];
  const rows = records(text, delimiter, maxRows);
  const misquoted = rows.find((record) => record.misquoted);
  if (misquoted) {
    throw new Unreadable(
      `Row ${misquoted.row} has a quotation mark that is not closed properly, or the file is cut short there.`,
    );
  }
  return rows;
}
