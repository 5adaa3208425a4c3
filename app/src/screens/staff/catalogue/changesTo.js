import { sameData } from '../../../utils/sameData';

/**
 * What to send to save `values`: all of them for a new record, or else the id of the `original` and
 * what differs from it, which leaves alone whatever someone else has changed meanwhile.
 */
export function changesTo(original, values) {
  if (!original) return values;
  const changed = Object.entries(values).filter(
    ([name, value]) => !sameData(value, original[name]),
  );
  return { id: original.id, ...Object.fromEntries(changed) };
}
