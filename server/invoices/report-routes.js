import { Readable } from 'node:stream';
import { z } from 'zod';
import { sendFile } from '../files/send-file.js';
import { paise, route } from '../http/schemas.js';
import { signedLink } from '../http/signed-links.js';
import { hsnSummaryCsv, invoicesCsv, monthTotals } from './report.js';

const FILES = { invoices: invoicesCsv, 'hsn-summary': hsnSummaryCsv };

const NOT_A_MONTH = 'Enter a month such as 2027-01';
const monthInput = z.object({
  month: z.string(NOT_A_MONTH).regex(/^2\d{3}-(0[1-9]|1[0-2])$/, NOT_A_MONTH),
});

const reportSchema = z.object({
  month: z.string(),
  count: z.int(),
  b2bCount: z.int(),
  b2cCount: z.int(),
  totals: z.object({
    taxablePaise: paise,
    igstPaise: paise,
    cgstPaise: paise,
    sgstPaise: paise,
    totalPaise: paise,
  }),
  invoicesCsvUrl: z.string(),
  hsnSummaryCsvUrl: z.string(),
});

export async function invoiceReportRoutes(app, { shop }) {
  const { db } = shop.store;

  app.get(
    '/staff/invoice-report',
    route("An Indian month's invoices, for the GST return", {
      querystring: monthInput,
      gives: reportSchema,
    }),
    async (request) => {
      const { month } = request.query;
      const link = (file) => signedLink(shop, request, `/invoice-report/${month}/${file}.csv`);
      return {
        month,
        ...(await monthTotals(db, month)),
        invoicesCsvUrl: link('invoices'),
        hsnSummaryCsvUrl: link('hsn-summary'),
      };
    },
  );

  for (const [file, write] of Object.entries(FILES)) {
    app.get(
      `/invoice-report/:month/${file}.csv`,
      route('A file of the invoice report, from its link', { access: 'link', params: monthInput }),
      ({ params: { month } }, reply) =>
        sendFile(
          reply,
          { name: `${file} ${month}`, extension: 'csv' },
          Readable.from(write(db, month), { objectMode: false }),
        ),
    );
  }
}
