import { z } from 'zod';
import { formatDate } from '#rules/time.js';
import { allCategories } from '../catalogue/listing.js';
import { readProducts, saveProducts } from '../catalogue/records.js';
import { productSchema } from '../catalogue/schemas.js';
import { newId } from '../db/rows.js';
import { sendFile } from '../files/send-file.js';
import { acceptFiles } from '../files/uploads.js';
import { idParams as params, queryFlag, queryId, route } from '../http/schemas.js';
import { found, invalidField } from '../refusal.js';
import { importFile, importQuery, importResultSchema } from '../spreadsheets/uploads.js';
import { runInWorker } from '../workers.js';
import { planPriceList, PREVIEW_FIELDS } from './plan.js';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const READER = { module: new URL('read-price-list.js', import.meta.url), megabytes: 400 };
const WRITERS = {
  pdf: new URL('price-list-pdf.js', import.meta.url),
  csv: new URL('price-list-csv.js', import.meta.url),
};

const per = z.enum(['piece', 'pack']);

const priceListQuery = importQuery.extend({
  updateStock: queryFlag.default(false).describe('Also set the stock of existing products'),
  ratesPer: per.default('piece'),
  mrpPer: per.optional().describe('By default the MRP is read like the rate'),
  categoryId: queryId.describe('For new products with no category that the shop has'),
});

const priceListResult = importResultSchema({
  ...Object.fromEntries(PREVIEW_FIELDS.map((field) => [field, productSchema.shape[field]])),
  category: z.string(),
  warnings: z.array(z.string()),
});

function importPriceList(shop, request) {
  const { catalogue } = shop;
  const { id: brandId } = found(catalogue.brands.get(request.params.id), 'brand');
  const { updateStock, ratesPer, mrpPer, categoryId } = request.query;
  return importFile(shop, request, {
    reader: READER,
    async plan(db, list) {
      if (categoryId && !catalogue.categories.get(categoryId)?.active) {
        throw invalidField('categoryId', 'Choose a category');
      }
      const products = await readProducts(db, 'brandId', brandId);
      const categories = allCategories(catalogue);
      return planPriceList(list, {
        products,
        categories,
        updateStock,
        ratesPer,
        mrpPer,
        categoryId,
      });
    },
    save: (tx, products) =>
      saveProducts(
        tx,
        products.map((product) => ({ id: product.id ?? newId(), ...product, brandId })),
        shop.now(),
      ),
  });
}

async function sendPriceList(shop, brandId, extension, reply) {
  const { catalogue } = shop;
  const brand = found(catalogue.brands.get(brandId), 'brand');
  const now = shop.now();
  const file = await runInWorker(WRITERS[extension], {
    seller: shop.settings.seller,
    brand,
    categories: allCategories(catalogue),
    products: catalogue.ofBrand(brand.id).filter(catalogue.isListed),
    now,
  });
  const name = `${brand.name} price list ${formatDate(now)}`;
  return sendFile(reply, { name, extension }, Buffer.from(file));
}

export async function priceListRoutes(app, { shop }) {
  acceptFiles(app);

  app.post(
    '/staff/brands/:id/price-list',
    route("Import a maker's price list; the body is a CSV or XLSX file", {
      params,
      querystring: priceListQuery,
      bodyLimit: MAX_FILE_BYTES,
      gives: priceListResult,
    }),
    (request) => importPriceList(shop, request),
  );

  for (const extension of Object.keys(WRITERS)) {
    app.get(
      `/brands/:id/price-list.${extension}`,
      route(`A brand's price list, from its \`priceList.${extension}Url\``, {
        access: 'link',
        params,
      }),
      (request, reply) => sendPriceList(shop, request.params.id, extension, reply),
    );
  }
}
