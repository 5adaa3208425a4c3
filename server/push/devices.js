import { readCounter, upsert } from '../db/rows.js';
import { EVENT_COUNTER } from './events.js';

const ofDevice =
  ({ userId, token }) =>
  (eb) =>
    eb.and({ userId, token });

export const findDevice = (db, device) =>
  db.selectFrom('pushTokens').select('lastEventId').where(ofDevice(device)).executeTakeFirst();

/** A device that is new to this account starts from now; a known one keeps its place. */
export const registerDevice = (shop, device) =>
  shop.store.write(async (tx) => {
    const lastEventId =
      (await findDevice(tx.db, device))?.lastEventId ?? (await readCounter(tx.db, EVENT_COUNTER));
    await upsert(tx, 'pushTokens', 'token', [{ ...device, lastEventId }]);
    return { lastEventId };
  });

export const acknowledge = (shop, device, lastEventId) =>
  shop.store.write((tx) =>
    tx.db.updateTable('pushTokens').set({ lastEventId }).where(ofDevice(device)).execute(),
  );

export const forgetDevice = (shop, device) =>
  shop.store.write((tx) => tx.db.deleteFrom('pushTokens').where(ofDevice(device)).execute());
