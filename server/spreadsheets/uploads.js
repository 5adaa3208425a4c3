// What the routes that import a spreadsheet have in common.
import { z } from 'zod';
import { optionalText } from '#rules/inputs.js';
import { readUpload } from '../files/uploads.js';
import { queryFlag } from '../http/schemas.js';
import { inSlices } from './in-slices.js';

export const importQuery = z.object({
  dryRun: queryFlag.default(false).describe('Give the preview and change nothing'),
  sheet: optionalText().describe('Read only this sheet of a workbook'),
});

const place = {
  sheet: z.string().optional().describe('Given when several sheets are read'),
  row: z.int(),
};

/** An import's answer, where a row of the preview also has these `fields`. */
export const importResultSchema = (fields) =>
  z.object({
    applied: z.boolean().describe('False after a dry run or any error'),
    created: z.int(),
    updated: z.int(),
    unchanged: z.int(),
    errorCount: z.int(),
    errors: z.array(z.object({ ...place, message: z.string() })).describe('The first 500'),
    warnings: z.array(z.string()).describe('What was assumed about the file as a whole'),
    skipped: z
      .array(z.object({ ...place, text: z.string() }))
      .describe('Headings, totals and notes'),
    preview: z.array(
      z.object({
        ...place,
        action: z.enum(['created', 'updated', 'unchanged']),
        changes: z.array(
          z.object({ field: z.string(), label: z.string(), from: z.string(), to: z.string() }),
        ),
        ...fields,
      }),
    ),
    columns: z.object({
      read: z.array(z.object({ heading: z.string(), as: z.string() })),
      ignored: z.array(z.string()),
    }),
    sheets: z.array(z.object({ name: z.string(), read: z.boolean() })),
  });

/**
 * Imports the request's file, all or nothing. `reader` reads it, as in `readUpload`, and
 * `plan(db, list)` gives `{ result, records }` for `save(tx, records)`. The plan is made inside
 * the write, so it cannot undo what was sold or edited since the preview.
 */
export async function importFile(shop, request, { reader, plan, save }) {
  const list = await readUpload(reader, request, { sheet: request.query.sheet });
  if (request.query.dryRun) return { applied: false, ...(await plan(shop.store.db, list)).result };
  return shop.store.write(async (tx) => {
    const { result, records } = await plan(tx.db, list);
    const applied = result.errorCount === 0;
    if (applied) await inSlices(records, (slice) => save(tx, slice));
    return { applied, ...result };
  });
}
