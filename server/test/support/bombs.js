// Small files that unpack to any number of megabytes.
import { constants, deflateRawSync } from 'node:zlib';
import { Zip } from 'fflate';

/** Spaces, deflated. A block that is flushed in full can be repeated. */
function deflatedSpaces(megabytes) {
  const block = deflateRawSync(Buffer.alloc(2 ** 20, ' '), { finishFlush: constants.Z_FULL_FLUSH });
  return Buffer.concat([...Array(megabytes).fill(block), deflateRawSync('')]);
}

export function pdfBomb(megabytes) {
  const stream = `\x78\x9c${deflatedSpaces(megabytes).toString('latin1')}`;
  return Buffer.from(
    `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 99 99]/Contents 4 0 R>> endobj
4 0 obj <</Length ${stream.length}/Filter/FlateDecode>> stream\n${stream}\nendstream endobj
trailer <</Root 1 0 R>>
%%EOF`,
    'latin1',
  );
}

/** A workbook whose index says that its sheet unpacks to `declaredMegabytes`. */
export function workbookBomb(megabytes, declaredMegabytes = megabytes) {
  const pieces = [];
  const zip = new Zip((_error, piece) => pieces.push(piece));
  const sheet = {
    filename: 'xl/worksheets/sheet1.xml',
    compression: 8,
    crc: 0,
    size: declaredMegabytes * 2 ** 20,
  };
  zip.add(sheet);
  sheet.ondata(null, deflatedSpaces(megabytes), true);
  zip.end();
  return Buffer.concat(pieces);
}
