import { useEffect, useMemo, useState } from 'react';
import { useOnline } from './useOnline';

/** The typo-tolerant index's code, fetched after `delayMs` so that it is at hand offline. */
export function useBrandIndexer(delayMs = 0) {
  const online = useOnline();
  const [indexer, setIndexer] = useState(null);
  useEffect(() => {
    // Until it arrives a search matches whole letters only, and reconnecting tries again.
    const load = () => import('../utils/brandIndex').then(setIndexer, () => {});
    const timer = setTimeout(load, delayMs);
    return () => clearTimeout(timer);
  }, [online, delayMs]);
  return indexer?.indexBrands;
}

/** The directory's entries that match `query`, the best first, or null when nothing is typed. */
export function useBrandSearch(entries, query) {
  const indexBrands = useBrandIndexer();
  const typed = query.trim().toLowerCase();
  const searching = typed !== '';
  const search = useMemo(
    () => (searching ? indexBrands?.(entries) : null),
    [searching, indexBrands, entries],
  );
  return useMemo(() => {
    if (!typed) return null;
    const place = ({ name }) => name.toLowerCase().indexOf(typed);
    const exact = entries.filter((entry) => place(entry) >= 0).sort((a, b) => place(a) - place(b));
    return [...new Set([...exact, ...(search?.(typed) ?? [])])];
  }, [entries, typed, search]);
}
