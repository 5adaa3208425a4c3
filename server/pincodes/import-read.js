import { pincode, pincodeInput } from '#rules/inputs.js';
import { checked, oneLine, quoted, readCells, readYesNo } from '../spreadsheets/cells.js';
import { readTable } from '../spreadsheets/read-table.js';

const { shape } = pincodeInput;

/** India Post writes NA where it does not know. */
const unlessUnknown = (read) => (cell) =>
  /^(n\/?a|null)$/i.test(oneLine(cell)) ? undefined : read(oneLine(cell));

const titleCase = (name) =>
  name === name.toUpperCase()
    ? name.replace(/(?<=\p{L})\p{Lu}/gu, (letter) => letter.toLowerCase())
    : name;

const PINCODE_LIST = {
  key: 'code',
  maxRows: 200_000,
  columns: {
    code: {
      headings: ['Pincode', 'PIN', 'Pincodes', 'Postal Code', 'Postcode', 'Code', 'ZIP'],
      read: (cell) => checked(pincode, oneLine(cell).replace(/,|\.0+$/g, '')),
    },
    state: {
      headings: ['State', 'State Name', 'State/UT'],
      read: unlessUnknown((text) => checked(shape.state, text)),
    },
    otherStates: {
      headings: ['Other States'],
      read: (cell) =>
        /^none$/i.test(oneLine(cell))
          ? []
          : checked(shape.otherStates, oneLine(cell).split(/[,;|]/).filter(Boolean)),
    },
    district: {
      headings: ['District', 'District Name'],
      read: unlessUnknown((text) => checked(shape.district, titleCase(text))),
    },
    deliveryDays: {
      headings: ['Delivery Days', 'Days', 'Transit Days', 'TAT'],
      read: (cell) =>
        checked(
          shape.deliveryDays,
          Number(/^(\d+)(\.0{1,2})?( ?days?)?$/i.exec(oneLine(cell))?.[1]),
        ),
    },
    active: { headings: ['Active', 'Serviceable'], read: readYesNo },
    office: { headings: ['Office Name', 'Post Office', 'Office'], read: oneLine },
  },
};

/** The distinct values, commonest first. */
function byFrequency(values) {
  const counts = new Map();
  for (const value of values) if (value) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts.keys()].sort((a, b) => counts.get(b) - counts.get(a));
}

/** One entry from a pincode's rows. Only a list of post offices may put it in several places. */
function mergeRows(rows) {
  const [{ sheet, row, headings }] = rows;
  const entry = { sheet, row, code: rows[0].values.code, problems: [] };
  const agreed = ['deliveryDays', 'active', 'otherStates', ...(headings.office ? [] : ['state'])];
  for (const field of agreed) {
    const [first, ...others] = rows.filter(({ values }) => values[field] !== undefined);
    const differing = others.find(({ values }) => `${values[field]}` !== `${first.values[field]}`);
    if (differing) {
      entry.problems.push(
        `${entry.code} is repeated in row ${differing.row} with a different ${quoted(differing.headings[field])}.`,
      );
    }
    entry[field] = first?.values[field];
  }
  entry.states = byFrequency(rows.map(({ values }) => values.state));
  entry.districts = byFrequency(
    rows
      .filter(({ values }) => values.state === entry.states[0])
      .map(({ values }) => values.district),
  ).concat(byFrequency(rows.map(({ values }) => values.district)));
  return entry;
}

/**
 * Reads a list of pincodes, or of post offices, into `{ entries, columns, sheets }`. An entry is a
 * `remark`, a row with `problems`, or a pincode with the `states` and `districts` of all its rows.
 */
export default async function readPincodeList({ bytes, sheet }) {
  const { rows, ...table } = await readTable(bytes, PINCODE_LIST, sheet);
  const entries = [];
  const byCode = new Map();
  for (const source of rows) {
    const place = { sheet: source.sheet, row: source.row };
    const first = oneLine(source.first);
    if (/^(grand )?total\b/i.test(first) || (source.alone && /^\W*\p{L}/u.test(first))) {
      entries.push({ ...place, remark: first.slice(0, 200) });
      continue;
    }
    const { values, problems } = readCells(source, PINCODE_LIST.columns);
    if (!('code' in source.cells)) problems.push('The pincode is missing.');
    if (problems.length > 0) entries.push({ ...place, problems });
    else {
      if (!byCode.has(values.code)) entries.push(byCode.set(values.code, []).get(values.code));
      byCode.get(values.code).push({ ...place, headings: source.headings, values });
    }
  }
  return {
    entries: entries.map((entry) => (Array.isArray(entry) ? mergeRows(entry) : entry)),
    ...table,
  };
}
