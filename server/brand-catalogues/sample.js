// A sample catalogue has no stored file: it is drawn from the brand's products as they are now.
import { planCatalogue } from '../sample/catalogue-pdf-plan.js';
import { runInWorker } from '../workers.js';
import { rememberByInput } from './derived.js';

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

/** `{ pageCount, sizeBytes, pages }` without drawing anything, so the size is null until it is drawn. */
export function sampleContents(shop, record) {
  const printed = printedIn(shop, record);
  const { pageCount, pages } = planCatalogue(printed.categories, printed.products);
  const placed = pages.flatMap(({ number, products }) => products.map(({ id }) => [id, [number]]));
  return {
    pageCount,
    sizeBytes: drawn.peek(printed)?.length ?? null,
    pages: Object.fromEntries(placed),
  };
}

export function samplePdf(shop, record) {
  const printed = printedIn(shop, record);
  return drawn.get(printed, async () => Buffer.from(await runInWorker(DRAWING, printed)));
}
