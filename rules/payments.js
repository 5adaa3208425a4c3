// An order's payment clock is `payBy` while it runs, and `clockLeftMs` while a reference stops it.
// Functions that change an order return `{ changes, refundPaise }`.
import { formatRupees } from './money.js';
import { HOUR, iso, MINUTE } from './time.js';

const RETRY_WINDOW = 30 * MINUTE;
const UNPAID_WINDOW = 24 * HOUR;
export const SET_ASIDE_WINDOW = 30 * MINUTE;

const STOPPED_CLOCK = { payBy: null, clockLeftMs: null };

export const duePaise = (order) =>
  order.status === 'cancelled' ? 0 : order.totalPaise - order.paidPaise;

export const isPayable = (order) => order.paymentMethod === 'online' && duePaise(order) > 0;

export const holdsSetAsidePacks = (lines, sections) =>
  lines.some(
    (line) =>
      sections.find(({ id }) => id === line.offerSectionId)?.allocationPacks[line.productId] !==
      undefined,
  );

export const firstDeadline = (now, holdsSetAside) =>
  iso(now + (holdsSetAside ? SET_ASIDE_WINDOW : UNPAID_WINDOW));

export const isOverdue = (order, now) => order.payBy !== null && now >= Date.parse(order.payBy);

/** The buyer's word never marks an order paid, but their first reference stops its clock. */
export function enterReference(order, reference, now) {
  const stops = order.paymentReference === null && order.payBy !== null;
  return {
    paymentReference: reference,
    awaitingCheck: true,
    ...(stops && { payBy: null, clockLeftMs: Date.parse(order.payBy) - now }),
  };
}

const resumedClock = (order, now) =>
  order.clockLeftMs === null ? {} : { payBy: iso(now + order.clockLeftMs), clockLeftMs: null };

/** Null when nothing is due online, since the failure then changes nothing. */
export function failPayment(order, now) {
  if (!isPayable(order)) return null;
  const first = order.status === 'placed' && order.firstFailedAt === null;
  const clock = first
    ? { firstFailedAt: iso(now), payBy: iso(now + RETRY_WINDOW), clockLeftMs: null }
    : resumedClock(order, now);
  return { changes: { paymentStatus: 'failed', awaitingCheck: false, ...clock }, refundPaise: 0 };
}

/** Keeps what `totalPaise` calls for out of `receivedPaise`, and refunds the rest. */
export function settle(totalPaise, receivedPaise) {
  const paidPaise = Math.min(totalPaise, receivedPaise);
  return {
    changes: { paidPaise, paymentStatus: paidPaise === totalPaise ? 'paid' : 'pending' },
    refundPaise: receivedPaise - paidPaise,
  };
}

export function receivePayment(order, amountPaise, now) {
  if (order.status === 'cancelled')
    return { changes: { paymentStatus: 'refunded' }, refundPaise: amountPaise };
  const { changes, refundPaise } = settle(order.totalPaise, order.paidPaise + amountPaise);
  const inFull = changes.paymentStatus === 'paid';
  const confirms = inFull && order.status === 'placed' && order.paymentMethod === 'online';
  return {
    changes: {
      ...changes,
      ...(inFull ? STOPPED_CLOCK : resumedClock(order, now)),
      ...(confirms && { status: 'confirmed' }),
      awaitingCheck: false,
    },
    refundPaise,
  };
}

/** On cancellation, all that was paid goes back. */
export const refundAll = (order) => ({
  changes: {
    ...STOPPED_CLOCK,
    awaitingCheck: false,
    paidPaise: 0,
    ...(order.paidPaise > 0 && { paymentStatus: 'refunded' }),
  },
  refundPaise: order.paidPaise,
});

export const freeCreditPaise = ({ creditLimitPaise, outstandingPaise }) =>
  Math.max(0, creditLimitPaise - outstandingPaise);

/** Why an order of `totalPaise` cannot go on credit, or null. */
export function creditProblem(account, totalPaise) {
  const refused = (message) => ({ code: 'credit_unavailable', message });
  if (!account.creditApproved) return refused('Credit is not approved for this account.');
  const freePaise = freeCreditPaise(account);
  return totalPaise > freePaise
    ? refused(`This order is above your available credit of ${formatRupees(freePaise)}.`)
    : null;
}

/** Spreads a repayment over `orders`, which come oldest first: `[{ order, amountPaise }]`. */
export function spreadRepayment(orders, amountPaise) {
  let rest = amountPaise;
  return orders.flatMap((order) => {
    const taken = Math.min(rest, duePaise(order));
    rest -= taken;
    return taken > 0 ? [{ order, amountPaise: taken }] : [];
  });
}
