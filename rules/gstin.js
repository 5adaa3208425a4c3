import { stateOfCode } from './states.js';

const PATTERN = /^[0-9]{2}[A-Z]{5}[0-9]{4}[A-Z][1-9A-Z]Z[0-9A-Z]$/;

export const tidyGstin = (text) => text.trim().toUpperCase();

export const gstinState = (gstin) => stateOfCode(gstin.slice(0, 2));

/** Why a tidied GSTIN cannot be used, or null. */
export function gstinProblem(gstin) {
  if (!PATTERN.test(gstin)) return 'A GSTIN has 15 characters, like 29ABCDE1234F1ZW';
  return gstinState(gstin) ? null : `No state has the GSTIN code ${gstin.slice(0, 2)}`;
}

export function gstinCheckDigit(gstin) {
  let sum = 0;
  for (let index = 0; index < 14; index++) {
    const product = parseInt(gstin[index], 36) * (1 + (index % 2));
    sum += Math.floor(product / 36) + (product % 36);
  }
  return ((36 - (sum % 36)) % 36).toString(36).toUpperCase();
}

/** A warning for a well-formed GSTIN whose check digit is wrong, or null. It never blocks. */
export const gstinHint = (gstin) =>
  gstin && !gstinProblem(gstin) && gstin[14] !== gstinCheckDigit(gstin)
    ? 'This GSTIN may have a typing mistake. Check it against your registration.'
    : null;

export const GSTIN_STATE_MISMATCH = {
  code: 'gstin_state_mismatch',
  message: 'GSTIN state does not match',
};

/** The address an invoice bills to: the one in the GSTIN's state. Undefined if neither is. */
export const addressToBill = (gstin, billing, delivery) =>
  gstin ? [billing, delivery].find(({ state }) => state === gstinState(gstin)) : billing;

/** A warning when goods go to a state other than the GSTIN's, or null. */
export const inputCreditWarning = (gstin, deliveryState) =>
  gstin && gstinState(gstin) !== deliveryState
    ? `This GSTIN is registered in ${gstinState(gstin)} but the goods go to ${deliveryState}, so input tax credit may not be claimable.`
    : null;
