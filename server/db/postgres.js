import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

// Every amount is a safe integer, so sums and big integers are read as numbers, as in SQLite.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function connectPostgres(connectionString) {
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 5000 });
  // A lost connection fails the query that needed it, and the pool opens another.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
