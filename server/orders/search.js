// Each way of naming an order has an index, so a search never reads the orders that it passes over.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { invoiceNumber } from '#rules/invoices.js';
import { contains } from '../db/rows.js';
import { page } from '../http/schemas.js';
import { invoiceCounter } from '../invoices/invoices.js';
import { allOrders, orderCounter, readOrders, serialOf } from './records.js';

const ORDER_NUMBER = /^(?:#? ?|(?:TW[- ]?)?(\d{4})[- ]|TW[- ]?(\d{4}))(\d{1,8})$/;
const ORDER_MONTH = /^TW[- ]?(\d{4})-?$/;
const INVOICE_NUMBER = /^(?:(?:TW\/)?(\d\d-\d\d)\/)?(\d{1,8})$/;

// SQLite has one thread, so other calls are let in between slices.
const BUYERS_PER_SLICE = 200;

const serials = (db) => db.selectFrom('orders').select('serial');

/** The months or years that have a counter named by `counterOf`. */
async function periodsOf(db, counterOf) {
  const prefix = counterOf('');
  const counters = db.selectFrom('counters').select('name').where('name', 'like', `${prefix}%`);
  return (await counters.execute()).map(({ name }) => name.slice(prefix.length));
}

/** The last digits alone stand for that number in every month, and on an invoice in every year. */
async function* byNumber(db, typed) {
  const [, month] = ORDER_MONTH.exec(typed) ?? [];
  if (month) {
    const [first, next] = [serialOf(month, 0), serialOf(Number(month) + 1, 0)];
    yield serials(db).where('serial', '>', first).where('serial', '<', next);
    return;
  }
  const [, apart, joined, order] = ORDER_NUMBER.exec(typed) ?? [];
  if (order) {
    const months = (apart ?? joined) ? [apart ?? joined] : await periodsOf(db, orderCounter);
    const wanted = months.map((each) => serialOf(each, Number(order)));
    if (wanted.length > 0) yield serials(db).where('serial', 'in', wanted);
  }
  const [, year, invoice] = INVOICE_NUMBER.exec(typed) ?? [];
  if (invoice) {
    const years = year ? [year] : await periodsOf(db, invoiceCounter);
    const wanted = years.map((each) => invoiceNumber(each, Number(invoice)));
    if (wanted.length > 0) yield serials(db).where('invoiceNo', 'in', wanted);
  }
}

/** Part of a reference will do while it waits to be checked. */
function* byReference(db, typed) {
  const referenced = serials(db).where('paymentReference', 'is not', null);
  yield referenced.where('awaitingCheck', '=', 0).where('paymentReference', '=', typed);
  yield referenced.where('awaitingCheck', '=', 1).where(contains(['paymentReference'], typed));
}

async function* byBuyer({ store, directory }, typed) {
  const buyers = (await directory()).named(typed);
  for (let at = 0; at < buyers.length; at += BUYERS_PER_SLICE) {
    if (at > 0) await nextTurn();
    const userIds = buyers.slice(at, at + BUYERS_PER_SLICE).map(({ userId }) => userId);
    yield serials(store.db).where('userId', 'in', userIds);
  }
}

/** Orders of any status by number, business, invoice number or payment reference, newest first. */
export async function searchOrders(shop, query) {
  const { db } = shop.store;
  const typed = query.q.toUpperCase();
  const found = new Set();
  for (const lookups of [byNumber(db, typed), byReference(db, typed), byBuyer(shop, query.q)])
    for await (const lookup of lookups)
      for (const { serial } of await lookup.execute()) found.add(serial);
  const newestFirst = Float64Array.from(found).sort().reverse();
  const wanted = [...newestFirst.subarray(query.cursor, query.cursor + query.limit)];
  if (wanted.length === 0) return page([], found.size, query);
  const orders = allOrders(db).where('serial', 'in', wanted).orderBy('serial', 'desc');
  return page(await readOrders(orders), found.size, query);
}
