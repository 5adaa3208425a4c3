import { composeInvoice, invoiceNumber } from '#rules/invoices.js';
import { financialYear, iso } from '#rules/time.js';
import { count, newId } from '../db/rows.js';
import { saveFile } from '../files/files.js';
import { signedLink } from '../http/signed-links.js';
import { found } from '../refusal.js';
import { runInWorker } from '../workers.js';

const DRAWING = new URL('invoice-pdf.js', import.meta.url);

export const invoiceCounter = (year) => `invoice number ${year}`;

/** Takes the year's next number and freezes what the invoice says. Gives the number. */
export async function issueInvoice(tx, { order, seller, now }) {
  const year = financialYear(now);
  const counter = invoiceCounter(year);
  const invoiceNo = invoiceNumber(year, (await count(tx, { [counter]: 1 }))[counter]);
  const issuedAt = iso(now);
  const document = JSON.stringify(composeInvoice({ order, seller, invoiceNo, issuedAt }));
  await tx.db
    .insertInto('invoices')
    .values({ id: newId(), orderId: order.id, invoiceNo, issuedAt, document })
    .execute();
  return invoiceNo;
}

export const readInvoice = async (db, orderId) =>
  found(
    await db.selectFrom('invoices').selectAll().where('orderId', '=', orderId).executeTakeFirst(),
    'invoice',
  );

export const invoiceLink = (shop, request, orderId) =>
  signedLink(shop, request, `/invoices/${orderId}/pdf`);

/** The PDF is drawn when first asked for and then kept, so every copy is the same file. */
export async function invoiceFileId(shop, invoice) {
  if (invoice.fileId) return invoice.fileId;
  const pdf = await runInWorker(DRAWING, JSON.parse(invoice.document));
  return shop.store.write(async (tx) => {
    const drawnMeanwhile = (await readInvoice(tx.db, invoice.orderId)).fileId;
    if (drawnMeanwhile) return drawnMeanwhile;
    const fileId = await saveFile(tx, pdf);
    await tx.db.updateTable('invoices').set({ fileId }).where('id', '=', invoice.id).execute();
    return fileId;
  });
}
