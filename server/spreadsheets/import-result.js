const MAX_LISTED = 500;

/** Gathers what an import would do, in the shape that every import answers with. */
export function importResult({ columns, sheets }) {
  const result = {
    created: 0,
    updated: 0,
    unchanged: 0,
    errorCount: 0,
    errors: [],
    warnings: [],
    skipped: [],
    preview: [],
    columns,
    sheets,
  };
  const severalSheets = sheets.filter((sheet) => sheet.read).length > 1;
  const placeOf = ({ sheet, row }) => (severalSheets ? { sheet, row } : { row });
  const list = (name, item, most = MAX_LISTED) =>
    result[name].length < most && result[name].push(item);
  return {
    result,
    /** "row 7", or "row 7 of Pens". */
    rowName: ({ sheet, row }) => (severalSheets ? `row ${row} of ${sheet}` : `row ${row}`),
    error(entry, message) {
      result.errorCount++;
      list('errors', { ...placeOf(entry), message });
    },
    warning: (message) => result.warnings.includes(message) || list('warnings', message),
    skip: (entry, text) => list('skipped', { ...placeOf(entry), text }),
    /** Counts a record by what exists and what changes, and says how it was counted. */
    count(current, changes) {
      const action = !current ? 'created' : changes.length > 0 ? 'updated' : 'unchanged';
      result[action]++;
      return action;
    },
    show: (entry, details, most) => list('preview', { ...placeOf(entry), ...details }, most),
  };
}

/** `[{ field, label, from, to }]` for those of `fields` whose text differs between two records. */
export const changesBetween = (before, after, fields) =>
  fields
    .filter(({ name }) => before[name] !== after[name])
    .map(({ name, label, text }) => ({
      field: name,
      label,
      from: text(before[name]),
      to: text(after[name]),
    }))
    .filter(({ from, to }) => from !== to);
