import { deliveryProblem, statesOfPincode } from '#rules/delivery.js';
import { countRows, newId, upsert } from '../db/rows.js';
import { findPincode } from '../pincodes/pincodes.js';
import { found, invalidField, Refusal, refusal } from '../refusal.js';

const MAX_ADDRESSES = 200;

const addressesOf = (db, userId) =>
  db.selectFrom('addresses').selectAll().where('userId', '=', userId);

export const listAddresses = (db, userId) => addressesOf(db, userId).orderBy('id').execute();

export const readAddress = async (db, userId, id) =>
  found(await addressesOf(db, userId).where('id', '=', id).executeTakeFirst(), 'address');

export async function storeAddress(
  tx,
  { id = newId(), userId, label, line1, line2 = null, city, state, pincode },
) {
  const address = { id, userId, label, line1, line2, city, state, pincode };
  await upsert(tx, 'addresses', 'id', [address]);
  return address;
}

/** The state comes from the pincode's record. The buyer chooses only where it spans several. */
async function stateOf(db, { pincode, state }) {
  const record = await findPincode(db, pincode);
  if (!record) {
    if (state) return state;
    throw new Refusal(deliveryProblem(pincode, record));
  }
  const states = statesOfPincode(record);
  if (states.length === 1) return record.state;
  if (states.includes(state)) return state;
  throw invalidField(
    'state',
    `${pincode} lies in more than one state. Choose ${states.join(' or ')}.`,
  );
}

async function checkIsDeliveryAddress(db, userId, id) {
  await readAddress(db, userId, id);
  const billing = await db
    .selectFrom('profiles')
    .select('userId')
    .where('userId', '=', userId)
    .where('billingAddressId', '=', id)
    .executeTakeFirst();
  if (billing)
    throw refusal(
      'invalid_input',
      'This is your billing address. Change it in your business profile.',
    );
}

export const addAddress = (shop, userId, input) =>
  shop.store.write(async (tx) => {
    if ((await countRows(addressesOf(tx.db, userId))) >= MAX_ADDRESSES) {
      throw refusal('invalid_input', `You can keep ${MAX_ADDRESSES} addresses. Remove one first.`);
    }
    return storeAddress(tx, { ...input, userId, state: await stateOf(tx.db, input) });
  });

export const changeAddress = (shop, userId, id, input) =>
  shop.store.write(async (tx) => {
    await checkIsDeliveryAddress(tx.db, userId, id);
    return storeAddress(tx, { ...input, id, userId, state: await stateOf(tx.db, input) });
  });

export const removeAddress = (shop, userId, id) =>
  shop.store.write(async (tx) => {
    await checkIsDeliveryAddress(tx.db, userId, id);
    await tx.db.deleteFrom('addresses').where('id', '=', id).execute();
  });
