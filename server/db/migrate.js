import { Migrator } from 'kysely';
import * as initial from './migrations/001-initial.js';
import * as staffSearch from './migrations/002-staff-search.js';

const MIGRATIONS = { '001-initial': initial, '002-staff-search': staffSearch };

const migrator = (db) => new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });

export async function migrate(db, version = Object.keys(MIGRATIONS).at(-1)) {
  const applied = await schemaVersion(db);
  const unknown = [applied, version].find((name) => name && !MIGRATIONS[name]);
  if (unknown) throw new Error(`the schema "${unknown}" needs a newer version of this program`);
  if (applied >= version) return;
  const { error } = await migrator(db).migrateTo(version);
  if (error) throw error;
}

/** The name of the last migration applied, if any. */
export async function schemaVersion(db) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === 'kysely_migration')) return undefined;
  const names = await db.selectFrom('kysely_migration').select('name').orderBy('name').execute();
  return names.at(-1)?.name;
}
