// Files live in the database, so every process sees them and one backup holds everything.
import { Readable } from 'node:stream';
import { newId } from '../db/rows.js';

const CHUNK_BYTES = 1024 * 1024;

export const rowsOf = (fileId, bytes) =>
  Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTES) }, (_, position) => ({
    fileId,
    position,
    bytes: bytes.subarray(position * CHUNK_BYTES, (position + 1) * CHUNK_BYTES),
  }));

export const saveChunk = (tx, row) =>
  tx.db
    .insertInto('fileChunks')
    .values({ ...row, bytes: Buffer.from(row.bytes) })
    .execute();

/** Stores `bytes` and gives the file's id. */
export async function saveFile(tx, bytes) {
  const fileId = newId();
  for (const row of rowsOf(fileId, bytes)) await saveChunk(tx, row);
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
