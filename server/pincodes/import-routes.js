import { z } from 'zod';
import { DEFAULT_DELIVERY_DAYS } from '#rules/delivery.js';
import { pincodeInput } from '#rules/inputs.js';
import { acceptFiles } from '../files/uploads.js';
import { route } from '../http/schemas.js';
import { importFile, importQuery, importResultSchema } from '../spreadsheets/uploads.js';
import { planPincodes } from './import-plan.js';
import { pincodeCodec, savePincodes } from './pincodes.js';
import { pincodeSchema } from './routes.js';

// Room for a directory with a row for every post office.
const MAX_FILE_BYTES = 30 * 1024 * 1024;
const READER = { module: new URL('import-read.js', import.meta.url), megabytes: 1000 };

const pincodeImportQuery = importQuery.extend({
  deliveryDays: z.coerce
    .number()
    .pipe(pincodeInput.shape.deliveryDays)
    .default(DEFAULT_DELIVERY_DAYS)
    .describe('For new pincodes that the file gives none'),
});

export async function pincodeImportRoutes(app, { shop }) {
  acceptFiles(app);

  app.post(
    '/staff/pincodes/import',
    route('Import pincodes; the body is a CSV or XLSX file', {
      querystring: pincodeImportQuery,
      bodyLimit: MAX_FILE_BYTES,
      gives: importResultSchema(pincodeSchema.shape),
    }),
    (request) =>
      importFile(shop, request, {
        reader: READER,
        async plan(db, list) {
          const rows = await db.selectFrom('pincodes').selectAll().execute();
          const byCode = new Map(rows.map((row) => [row.code, row]));
          const pincodeOf = (code) => pincodeCodec.fromRow(byCode.get(code));
          return planPincodes(list, { pincodeOf, deliveryDays: request.query.deliveryDays });
        },
        save: savePincodes,
      }),
  );
}
