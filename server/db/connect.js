import { existsSync } from 'node:fs';
import { StartError } from '../settings.js';
import { readFacts } from './facts.js';
import { migrate, schemaVersion } from './migrate.js';

/** A Kysely instance on PostgreSQL when `storage` has a `url`, otherwise on its SQLite `file`. */
export async function connect(storage) {
  if (storage.url) return (await import('./postgres.js')).connectPostgres(storage);
  return (await import('./sqlite.js')).connectSqlite(storage);
}

/** Where the data is, without any password. */
export function placeOf({ url, file }) {
  if (!url) return file;
  const { host, pathname } = new URL(url);
  return `postgres://${host}${pathname}`;
}

/** Connects and runs `prepare(db)`. A failure is told as one plain sentence. */
async function open(storage, prepare) {
  let db;
  try {
    db = await connect(storage);
    await prepare(db);
    return db;
  } catch (error) {
    await db?.destroy();
    if (error instanceof StartError) throw error;
    throw new StartError(
      `Cannot open the database at ${placeOf(storage)}: ${error.message || error.code}`,
    );
  }
}

/** The database, made if need be and brought up to the schema `version`, by default the newest. */
export const openDatabase = (storage, version) => open(storage, (db) => migrate(db, version));

/** A database that already holds a shop. Nothing is made or changed. */
export function openExistingDatabase(storage) {
  const missing = new StartError(`There is no shop at ${placeOf(storage)}.`);
  if (!storage.url && !existsSync(storage.file)) throw missing;
  return open(storage, async (db) => {
    if (!(await schemaVersion(db)) || !(await readFacts(db)).id) throw missing;
  });
}
