import { z } from 'zod';
import { moment } from '../http/schemas.js';

const pagesByProduct = z.record(z.string(), z.array(z.int()));

export const brandCatalogueSchema = z.object({
  id: z.string(),
  title: z.string(),
  edition: z.string().nullable(),
  pdfUrl: z.string().describe('Opens without a header. Add `#page=12` to open at a page'),
  pageCount: z.int().nullable().describe('Null for a link whose length staff did not give'),
  sizeBytes: z.int().nullable().describe('Null for a link, and for a sample not yet drawn'),
  createdAt: moment,
  pages: pagesByProduct.describe("Page numbers by product id, with the product's own page first"),
});

export const staffCatalogueSchema = brandCatalogueSchema.extend({
  brandId: z.string(),
  source: z.enum(['file', 'scan', 'link', 'sample']),
  active: z.boolean(),
  pagesByHand: pagesByProduct,
  notFound: z.array(z.object({ productId: z.string(), sku: z.string(), name: z.string() })),
});
