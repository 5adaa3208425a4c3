// A sample catalogue has no stored file: it is drawn from the brand's products as they are now.
import { planCatalogue } from '../sample/catalogue-pdf-plan.js';
import { runInWorker } from '../workers.js';
import { keyOf, rememberByInput } from './derived.js';

const DRAWING = new URL('../sample/catalogue-pdf.js', import.meta.url);

const drawn = rememberByInput({ maxSize: 32 * 1024 * 1024, sizeCalculation: (pdf) => pdf.length });

// Stock is left out: it is not printed, and a sale should not cost a new drawing.
const printedIn = ({ catalogue, settings }, { brandId, title, edition, createdAt }) => ({
  title,
  edition,
  createdAt,
  seller: settings.seller,
  brand: catalogue.brands.get(brandId),
  categories: [...catalogue.categories.values()],
  products: catalogue
    .ofBrand(brandId)
    .filter((product) => product.active)
    .map(({ stock, updatedAt, ...product }) => product),
});

function planOf(printed) {
  const { pageCount, pages } = planCatalogue(printed.categories, printed.products);
  const placed = pages.flatMap(({ number, products }) => products.map(({ id }) => [id, [number]]));
  return { key: keyOf(printed), pageCount, pages: Object.fromEntries(placed) };
}

/** `{ pageCount, sizeBytes, pages }` without drawing anything, so the size is null until it is drawn. */
export function sampleContents(shop, record) {
  const name = `plan ${JSON.stringify([record.id, record.title, record.edition])}`;
  const { key, ...plan } = shop.catalogue.view(name, () => planOf(printedIn(shop, record)));
  return { ...plan, sizeBytes: drawn.peek(key)?.length ?? null };
}

export function samplePdf(shop, record) {
  const printed = printedIn(shop, record);
  return drawn.get(printed, async () => Buffer.from(await runInWorker(DRAWING, printed)));
}
