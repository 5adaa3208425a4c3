import { changesBetween, importResult } from '../spreadsheets/import-result.js';
import { inSlices } from '../spreadsheets/in-slices.js';

const FIELDS = [
  { name: 'state', label: 'State', text: String },
  { name: 'otherStates', label: 'Other States', text: (states) => [...states].sort().join(', ') },
  { name: 'district', label: 'District', text: String },
  { name: 'deliveryDays', label: 'Delivery Days', text: String },
  { name: 'active', label: 'Active', text: (active) => (active ? 'Yes' : 'No') },
];

/** What the shop has stays where the file is silent or lists it too; else the file's commonest wins. */
const keptOrFirst = (current, listed) =>
  listed.length === 0 || listed.some((name) => name.toLowerCase() === current?.toLowerCase())
    ? current
    : listed[0];

function merge(entry, current, newDeliveryDays) {
  const state = keptOrFirst(current?.state, entry.states);
  const others = new Set([...(entry.otherStates ?? current?.otherStates ?? []), ...entry.states]);
  others.delete(state);
  return {
    code: entry.code,
    state,
    otherStates: [...others],
    district: keptOrFirst(current?.district, entry.districts),
    deliveryDays: entry.deliveryDays ?? current?.deliveryDays ?? newDeliveryDays,
    active: entry.active ?? current?.active ?? true,
  };
}

/**
 * Works out what a list from `readPincodeList` does, given `pincodeOf(code)` and the `deliveryDays`
 * of new pincodes that have none. Gives the `result` for staff and the whole `records` to save.
 */
export async function planPincodes(list, { pincodeOf, deliveryDays }) {
  const outcome = importResult(list);
  const pincodes = [];

  function planEntry(entry) {
    if (entry.remark !== undefined) {
      outcome.skip(entry, entry.remark);
      return;
    }
    if (entry.problems.length > 0) {
      outcome.error(entry, entry.problems.join(' '));
      return;
    }
    const current = pincodeOf(entry.code);
    const pincode = merge(entry, current, deliveryDays);
    const missing = ['state', 'district'].filter((field) => !pincode[field]);
    if (missing.length > 0) {
      outcome.error(
        entry,
        `${entry.code} is a new pincode, so it needs a ${missing.join(' and a ')}.`,
      );
      return;
    }
    if (!current && !entry.deliveryDays) {
      outcome.warning(`New pincodes with no delivery days get ${deliveryDays}.`);
    }
    const changes = current ? changesBetween(current, pincode, FIELDS) : [];
    const action = outcome.count(current, changes);
    if (action === 'unchanged') return;
    pincodes.push(pincode);
    outcome.show(entry, { action, ...pincode, changes });
  }

  await inSlices(list.entries, (entries) => entries.forEach(planEntry));
  return { result: outcome.result, records: pincodes };
}
