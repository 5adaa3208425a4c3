export { v7 as newId } from 'uuid';

/** Converts between records and rows for a table with these JSON and 0-or-1 columns. */
export function codec({ json = [], flags = [] }) {
  const convert = (ofJson, ofFlag) => (source) => {
    if (!source) return source;
    const target = { ...source };
    for (const field of json)
      if (source[field] !== undefined) target[field] = ofJson(source[field]);
    for (const field of flags)
      if (source[field] !== undefined) target[field] = ofFlag(source[field]);
    return target;
  };
  return { toRow: convert(JSON.stringify, Number), fromRow: convert(JSON.parse, Boolean) };
}

// Keeps a statement's parameters well under both databases' limits.
const ROWS_PER_STATEMENT = 200;

/** Inserts rows that all have the same fields, overwriting those whose `key` column is taken. */
export async function upsert(tx, table, key, rows) {
  const fresh = ({ ref }) =>
    Object.fromEntries(
      Object.keys(rows[0])
        .filter((field) => field !== key)
        .map((field) => [field, ref(`excluded.${field}`)]),
    );
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await tx.db
      .insertInto(table)
      .values(rows.slice(start, start + ROWS_PER_STATEMENT))
      .onConflict((conflict) => conflict.column(key).doUpdateSet(fresh))
      .execute();
  }
}

/** Adds `steps` (name → amount) to counters, and gives their new values by name. */
export async function count(tx, steps) {
  const rows = await tx.db
    .insertInto('counters')
    .values(Object.entries(steps).map(([name, value]) => ({ name, value })))
    .onConflict((conflict) =>
      conflict
        .column('name')
        .doUpdateSet((eb) => ({ value: eb('counters.value', '+', eb.ref('excluded.value')) })),
    )
    .returning(['name', 'value'])
    .execute();
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

export async function readCounter(db, name) {
  const row = await db
    .selectFrom('counters')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.value ?? 0;
}

export async function countRows(query) {
  const { total } = await query
    .clearSelect()
    .clearOrderBy()
    .select((eb) => eb.fn.countAll().as('total'))
    .executeTakeFirst();
  return total;
}

/** A condition: any of `columns` contains `words`, in any letter case. */
export const contains = (columns, words) => (eb) =>
  eb.or(
    columns.map((name) => {
      const lower = eb.fn('lower', [name]);
      return eb(
        eb.fn('replace', [lower, eb.fn('lower', [eb.val(words)]), eb.val('')]),
        '<>',
        lower,
      );
    }),
  );
