// Runs in a worker thread.
import { MAX_CATALOGUE_PAGES } from '#rules/inputs.js';
import { formatCount } from '#rules/money.js';
import '../pdf/frugal-reading.js';
import { readPageTexts } from '../pdf/read-text.js';
import { Refusal, refusal } from '../refusal.js';

const MAX_TEXT_LENGTH = 10_000_000;

// Readers allow stray bytes before the header, and some programs pad the end.
const HEAD_BYTES = 1024;
const TAIL_BYTES = 64 * 1024;

const unreadable = (message) => refusal('invalid_input', message);
const damaged = () => unreadable('This PDF is damaged or incomplete. Download or export it again.');

function checkPageCount(count) {
  if (count === 0) throw damaged();
  if (count > MAX_CATALOGUE_PAGES) {
    throw refusal(
      'too_large',
      `This PDF has ${formatCount(count)} pages. The limit is ${formatCount(MAX_CATALOGUE_PAGES)}: upload it in parts.`,
    );
  }
}

function explain(error) {
  if (error instanceof Refusal) throw error;
  if (error.name !== 'PasswordException') throw damaged();
  throw unreadable('This PDF needs a password. Upload a copy that opens without one.');
}

/** The text of each page of an uploaded file, or a refusal that says what is wrong with it. */
export default async function readCataloguePdf({ bytes }) {
  if (bytes.length === 0) throw unreadable('This file is empty. Choose a PDF.');
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  if (!file.subarray(0, HEAD_BYTES).includes('%PDF-')) {
    throw unreadable('This file is not a PDF. Save or export the catalogue as a PDF.');
  }
  // pdf.js would mend a file that was cut short, and buyers would get one with pages missing.
  if (!file.subarray(-TAIL_BYTES).includes('%%EOF')) throw damaged();
  const texts = await readPageTexts(file, checkPageCount).catch(explain);
  if (texts.reduce((sum, text) => sum + text.length, 0) > MAX_TEXT_LENGTH) {
    throw refusal('too_large', 'This PDF has too much text. Upload it in parts.');
  }
  return texts;
}
