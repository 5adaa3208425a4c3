// Files live in the database, so every process sees them and one backup holds everything.
import { Readable } from 'node:stream';
import { newId } from '../db/rows.js';

const CHUNK_BYTES = 1024 * 1024;

function* rowsOf(fileId, bytes) {
  for (let position = 0; position * CHUNK_BYTES < bytes.length; position++) {
    const chunk = bytes.subarray(position * CHUNK_BYTES, (position + 1) * CHUNK_BYTES);
    yield { fileId, position, bytes: Buffer.from(chunk) };
  }
}

const saveChunk = (tx, row) => tx.db.insertInto('fileChunks').values(row).execute();

/** Stores `bytes` and gives the file's id. */
export async function saveFile(tx, bytes) {
  const fileId = newId();
  for (const row of rowsOf(fileId, bytes)) await saveChunk(tx, row);
  return fileId;
}

/**
 * Stores `bytes` a chunk to a write, so that no order waits behind the whole file, then gives the
 * result of `keep(tx, fileId)`, the write that refers to it. If any step fails, the chunks are removed.
 */
export async function saveLargeFile(store, bytes, keep) {
  const fileId = newId();
  try {
    for (const row of rowsOf(fileId, bytes)) await store.write((tx) => saveChunk(tx, row));
    return await store.write((tx) => keep(tx, fileId));
  } catch (error) {
    await store.write((tx) =>
      tx.db.deleteFrom('fileChunks').where('fileId', '=', fileId).execute(),
    );
    throw error;
  }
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
