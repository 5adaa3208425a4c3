// Building a query costs more than running it, so those that every cart and order makes are built once.

// Longer lists come in too many lengths to be worth keeping.
const MOST_VALUES = 100;

/** The name under which PostgreSQL keeps each statement's plan, by the statement's text. */
export const statementNames = new Map();

const isNested = (value) => Array.isArray(value) || value?.constructor === Object;

/** Describes the lists and fields in `input`, and adds the values inside them to `values`. */
function shapeOf(input, values) {
  if (input === undefined) return '-';
  if (!isNested(input)) return values.push(input) && '?';
  let shape = '';
  for (const key in input) shape += key + shapeOf(input[key], values);
  return `(${shape})`;
}

/** `input` with the values replaced by numbered stand-ins, in the order that `shapeOf` finds them. */
function numbered(input, counter = { next: 0 }) {
  if (input === undefined) return input;
  if (!isNested(input)) return `\0${counter.next++}`;
  const entries = Object.entries(input).map(([key, value]) => [key, numbered(value, counter)]);
  return Array.isArray(input) ? entries.map(([, value]) => value) : Object.fromEntries(entries);
}

function compile(query) {
  const compiled = query.compile();
  if (!statementNames.has(compiled.sql))
    statementNames.set(compiled.sql, `s${statementNames.size}`);
  const places = compiled.parameters.map((value) => /^\0(\d+)$/.exec(value)?.[1]);
  return (values) => ({
    ...compiled,
    parameters: places.map((place, at) => (place ? values[place] : compiled.parameters[at])),
  });
}

/**
 * Makes `build(db, ...inputs)`, which gives a query, into a function that gives its rows. `build`
 * runs once for each shape of inputs, on stand-ins for their values. So it may look at lengths,
 * field names and what is undefined, but must put values into the query as they are.
 */
export function prepared(build) {
  const byDatabase = new WeakMap();
  return async (db, ...inputs) => {
    const values = [];
    const shape = shapeOf(inputs, values);
    if (values.length > MOST_VALUES) return build(db, ...inputs).execute();
    // A database's transactions share its adapter.
    const { adapter } = db.getExecutor();
    const byShape = byDatabase.get(adapter) ?? byDatabase.set(adapter, new Map()).get(adapter);
    if (!byShape.has(shape)) byShape.set(shape, compile(build(db, ...numbered(inputs))));
    return (await db.executeQuery(byShape.get(shape)(values))).rows;
  };
}
