// Files live in the database, so every process sees them and one backup holds everything.
import { Readable } from 'node:stream';
import { newId } from '../db/rows.js';

const CHUNK_BYTES = 1024 * 1024;

/** Stores `bytes` and gives the file's id. */
export async function saveFile(tx, bytes) {
  const fileId = newId();
  for (let position = 0; position * CHUNK_BYTES < bytes.length; position++) {
    const chunk = Buffer.from(bytes.subarray(position * CHUNK_BYTES, (position + 1) * CHUNK_BYTES));
    await tx.db.insertInto('fileChunks').values({ fileId, position, bytes: chunk }).execute();
  }
  return fileId;
}

async function* chunksOf(db, fileId) {
  for (let position = 0; ; position++) {
    const chunk = await db
      .selectFrom('fileChunks')
      .select('bytes')
      .where('fileId', '=', fileId)
      .where('position', '=', position)
      .executeTakeFirst();
    if (!chunk) return;
    yield chunk.bytes;
  }
}

export const streamFile = (db, fileId) =>
  Readable.from(chunksOf(db, fileId), { objectMode: false });

const TYPES = { pdf: 'application/pdf', csv: 'text/csv; charset=utf-8' };

/** Sends a PDF to be viewed or a CSV to be saved. Only plain letters and digits of `name` reach the header. */
export const sendFile = (reply, { name, extension }, body) =>
  reply
    .type(TYPES[extension])
    .header(
      'content-disposition',
      `${extension === 'pdf' ? 'inline' : 'attachment'}; filename="${name.replace(/[^A-Za-z0-9]+/g, '-')}.${extension}"`,
    )
    .send(body);
