import AsyncStorage from '@react-native-async-storage/async-storage';

/** Keys that start with this hold only what can be fetched again. */
export const CACHE_PREFIX = 'cache:';

export const accountKey = ({ shop, user }, name) => `account:${shop.id}:${user.id}:${name}`;

/** The value kept under `key`, or null if there is none that can be read. */
export async function load(key) {
  try {
    return JSON.parse(await AsyncStorage.getItem(key));
  } catch {
    return null;
  }
}

/** The keys that start with `prefix`. Null, if the device will not list them. */
export const keysStarting = (prefix) =>
  AsyncStorage.getAllKeys().then(
    (keys) => keys.filter((key) => key.startsWith(prefix)),
    () => null,
  );

/** Resolves to whether the keys were removed. */
export const remove = (keys) =>
  AsyncStorage.multiRemove(keys).then(
    () => true,
    () => false,
  );

/** Removes what is cached, but for the keys in `keep`. */
export async function clearCache(keep = new Set()) {
  const keys = await AsyncStorage.getAllKeys();
  const stale = keys.filter((key) => key.startsWith(CACHE_PREFIX) && !keep.has(key));
  if (stale.length) await AsyncStorage.multiRemove(stale);
}

/** Keeps `value`, giving up the cache if that is what it takes. Resolves to whether it was kept. */
export async function save(key, value) {
  const write = () => AsyncStorage.setItem(key, JSON.stringify(value));
  try {
    await write().catch(() => clearCache().then(write));
    return true;
  } catch {
    return false;
  }
}
