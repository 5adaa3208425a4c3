/** A Kysely instance on PostgreSQL when `url` is given, otherwise on the SQLite `file`. */
export async function connect({ url, file }) {
  if (url) return (await import('./postgres.js')).connectPostgres(url);
  return (await import('./sqlite.js')).connectSqlite(file);
}
