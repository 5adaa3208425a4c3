// A backup is a SQLite file with the shop's own schema, whichever database the shop runs on.
import { setImmediate as nextTurn } from 'node:timers/promises';

// A row can be a megabyte of a file.
const ROWS_AT_ONCE = 50;

/** A backup's tables in the order they were made, so each comes after those it refers to. */
export async function tablesOf(backup) {
  const tables = await backup
    .selectFrom('sqlite_master')
    .select('name')
    .where('type', '=', 'table')
    .where('name', 'not like', 'kysely%')
    .where('name', 'not like', 'sqlite%')
    .orderBy('rowid')
    .execute();
  return tables.map(({ name }) => name);
}

/** Makes `tables` in the transaction `to` hold exactly what they hold in `from`. */
export async function copyTables(tables, from, to) {
  for (const table of tables) {
    await to.deleteFrom(table).execute();
    const rows = [];
    const insert = () => to.insertInto(table).values(rows.splice(0)).execute();
    for await (const row of from.selectFrom(table).selectAll().stream(ROWS_AT_ONCE)) {
      if (rows.push(row) < ROWS_AT_ONCE) continue;
      await insert();
      // SQLite never waits, so without this an interrupt would go unheard.
      await nextTurn();
    }
    if (rows.length > 0) await insert();
  }
}
