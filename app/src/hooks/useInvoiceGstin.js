import { useState } from 'react';
import { addressToBill, GSTIN_STATE_MISMATCH, gstinProblem } from '#rules/gstin.js';

function problemOf(gstin, billing, deliveryState) {
  if (addressToBill(gstin, billing, { state: deliveryState })) return null;
  const states = [...new Set([billing.state, deliveryState])].join(' or ');
  return `${GSTIN_STATE_MISMATCH.message}. Use one registered in ${states}.`;
}

/**
 * The GSTIN that checkout will put on the invoice. `source` is 'profile', 'typed' or 'none'; `gstin`
 * is null for a B2C invoice and while there is a `problem`.
 */
export function useInvoiceGstin(profile, deliveryState) {
  const [source, setSource] = useState(profile.gstin ? 'profile' : 'none');
  const [typed, setTyped] = useState('');
  const chosen = { profile: profile.gstin, typed, none: null }[source];
  const problem =
    chosen === null
      ? null
      : (gstinProblem(chosen) ?? problemOf(chosen, profile.billingAddress, deliveryState));
  return { source, setSource, typed, setTyped, problem, gstin: problem ? null : chosen };
}
