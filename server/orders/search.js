import { setImmediate as nextTurn } from 'node:timers/promises';
import { contains } from '../db/rows.js';
import { page } from '../http/schemas.js';
import { allOrders, readOrders } from './records.js';

// One index holds these with the serial, so a search never reads the orders that it passes over.
const SEARCHED = ['number', 'businessName', 'invoiceNo', 'paymentReference'];
// SQLite has one thread, so other calls are let in between slices.
const ORDERS_PER_SLICE = 5000;

/** The serials of the orders that mention `words`, newest first, a slice at a time. */
async function* serialsMatching(db, words) {
  for (let newest = Number.MAX_SAFE_INTEGER; newest > 0; await nextTurn()) {
    const rest = db
      .selectFrom('orders')
      .select('serial')
      .where('serial', '<=', newest)
      .orderBy('serial', 'desc');
    const next = await rest.limit(1).offset(ORDERS_PER_SLICE).executeTakeFirst();
    newest = next?.serial ?? 0;
    const slice = rest.where('serial', '>', newest).where(contains(SEARCHED, words));
    yield (await slice.execute()).map(({ serial }) => serial);
  }
}

/** Orders of any status by number, business, invoice number or payment reference, newest first. */
export async function searchOrders(db, query) {
  const wanted = [];
  let total = 0;
  for await (const serials of serialsMatching(db, query.q)) {
    for (const serial of serials)
      if (total++ >= query.cursor && wanted.length < query.limit) wanted.push(serial);
  }
  if (wanted.length === 0) return page([], total, query);
  const orders = allOrders(db).where('serial', 'in', wanted).orderBy('serial', 'desc');
  return page(await readOrders(orders), total, query);
}
