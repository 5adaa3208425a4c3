// AsyncStorage on a disk of limited size. As on Android, a write that does not fit changes nothing.
const ANDROID_LIMIT = 6_000_000;

const sizeOf = (rows) => [...rows].reduce((sum, [key, text]) => sum + key.length + text.length, 0);

export const disk = {
  rows: new Map(),
  limit: ANDROID_LIMIT,
  /** Leaves no room for one more character. */
  fill: () => (disk.limit = sizeOf(disk.rows)),
  reset: () => Object.assign(disk, { rows: new Map(), limit: ANDROID_LIMIT }),
};

const getItem = (key) => disk.rows.get(key) ?? null;

async function multiSet(pairs) {
  const rows = new Map([...disk.rows, ...pairs]);
  if (sizeOf(rows) > disk.limit) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  disk.rows = rows;
}

export default {
  getItem: async (key) => getItem(key),
  multiGet: async (keys) => keys.map((key) => [key, getItem(key)]),
  getAllKeys: async () => [...disk.rows.keys()],
  setItem: (key, text) => multiSet([[key, text]]),
  multiSet,
  removeItem: async (key) => void disk.rows.delete(key),
  multiRemove: async (keys) => keys.forEach((key) => disk.rows.delete(key)),
};
