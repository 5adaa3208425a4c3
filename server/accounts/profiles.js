import { statesOfPincode } from '#rules/delivery.js';
import { GSTIN_STATE_MISMATCH, gstinHint, gstinState } from '#rules/gstin.js';
import { upsert } from '../db/rows.js';
import { outstandingOf } from '../payments/credit.js';
import { findPincode } from '../pincodes/pincodes.js';
import { invalidField, Refusal } from '../refusal.js';
import { readAddress, storeAddress } from './addresses.js';
import { updateUser, userCodec } from './users.js';

const profileRow = (db, userId) =>
  db
    .selectFrom('profiles')
    .innerJoin('users', 'users.id', 'profiles.userId')
    .selectAll('profiles')
    .select(['creditApproved', 'creditLimitPaise'])
    .where('userId', '=', userId)
    .executeTakeFirst();

/** Null until the buyer has saved one. */
export async function readProfile(db, userId) {
  const profile = userCodec.fromRow(await profileRow(db, userId));
  if (!profile) return null;
  return {
    ...profile,
    gstinHint: gstinHint(profile.gstin),
    billingAddress: await readAddress(db, userId, profile.billingAddressId),
    outstandingPaise: await outstandingOf(db, userId),
  };
}

async function checkStates(db, { gstin, state, billingAddress: { pincode } }) {
  if (gstin && gstinState(gstin) !== state) {
    throw new Refusal({ ...GSTIN_STATE_MISMATCH, fields: { gstin: GSTIN_STATE_MISMATCH.message } });
  }
  const record = await findPincode(db, pincode);
  if (record && !statesOfPincode(record).includes(state)) {
    throw invalidField(
      'billingAddress.pincode',
      `${pincode} is in ${statesOfPincode(record).join(' or ')}, not ${state}`,
    );
  }
}

export const saveProfile = (shop, userId, input) =>
  shop.store.write(async (tx) => {
    await checkStates(tx.db, input);
    const { businessName, buyerType, gstin = null, state, phone } = input;
    const before = await profileRow(tx.db, userId);
    const billing = await storeAddress(tx, {
      ...input.billingAddress,
      id: before?.billingAddressId,
      userId,
      label: 'Billing address',
      state,
    });
    await upsert(tx, 'profiles', 'userId', [
      { userId, businessName, buyerType, gstin, state, phone, billingAddressId: billing.id },
    ]);
    await updateUser(tx, userId, {});
    return readProfile(tx.db, userId);
  });
