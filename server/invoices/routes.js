import { z } from 'zod';
import { streamFile } from '../files/files.js';
import { sendFile } from '../files/send-file.js';
import { idParams as params, moment, route } from '../http/schemas.js';
import { readOrder } from '../orders/records.js';
import { invoiceFileId, invoiceLink, readInvoice } from './invoices.js';

const invoiceSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  invoiceNo: z.string(),
  issuedAt: moment,
  pdfUrl: z.string(),
});

export async function invoiceRoutes(app, { shop }) {
  const { db } = shop.store;

  app.get(
    '/invoices/:id',
    route('The invoice of the order with this id', { params, gives: invoiceSchema }),
    async (request) => {
      const order = await readOrder(db, request.params.id, request.session);
      const { id, orderId, invoiceNo, issuedAt } = await readInvoice(db, order.id);
      return { id, orderId, invoiceNo, issuedAt, pdfUrl: invoiceLink(shop, request, orderId) };
    },
  );

  app.get(
    '/invoices/:id/pdf',
    route("An invoice's PDF, from its `pdfUrl`", { access: 'link', params }),
    async (request, reply) => {
      const invoice = await readInvoice(db, request.params.id);
      const file = streamFile(db, await invoiceFileId(shop, invoice));
      return sendFile(reply, { name: invoice.invoiceNo, extension: 'pdf' }, file);
    },
  );
}
