import { signedLink } from '../http/signed-links.js';
import { runInWorker } from '../workers.js';
import { rememberByInput } from './derived.js';
import { readCataloguesOf, readPageTextsOf } from './records.js';
import { sampleContents } from './sample.js';

const FINDING = new URL('find-skus-job.js', import.meta.url);

const searches = rememberByInput({ maxSize: 500_000, sizeCalculation: (pages) => pages.size + 1 });

/** A file's text never changes, so it is searched again only when the brand's SKUs do. */
function pagesBySku({ store }, { id, source }, products) {
  if (source !== 'file') return new Map();
  const skus = products.map((product) => product.sku);
  return searches.get([id, skus], async () =>
    runInWorker(FINDING, { skus, texts: await readPageTextsOf(store.db, id) }),
  );
}

async function contentsOf(shop, record) {
  if (record.source === 'sample') return sampleContents(shop, record);
  const products = shop.catalogue.ofBrand(record.brandId);
  const found = await pagesBySku(shop, record, products);
  const pages = {};
  for (const { id, sku, active } of products) {
    const own = record.pagesByHand[id] ?? found.get(sku);
    if (active && own?.length) pages[id] = own;
  }
  return { pageCount: record.pageCount, sizeBytes: record.sizeBytes, pages };
}

async function forBuyers(shop, request, record) {
  const { id, title, edition, url, createdAt } = record;
  const pdfUrl = url ?? signedLink(shop, request, `/catalogues/${id}/pdf`);
  return { id, title, edition, pdfUrl, createdAt, ...(await contentsOf(shop, record)) };
}

/** A brand's current catalogues, newest first. */
export async function cataloguesOf(shop, request, brandId) {
  const records = await readCataloguesOf(shop.store.db, brandId);
  return Promise.all(
    records.filter(({ active }) => active).map((record) => forBuyers(shop, request, record)),
  );
}

/** What buyers see, with the products on sale that neither the search nor staff have placed. */
export async function forStaff(shop, request, record) {
  const { brandId, source, active, pagesByHand } = record;
  const shown = await forBuyers(shop, request, record);
  const notFound = shop.catalogue
    .ofBrand(brandId)
    .filter((product) => product.active && !shown.pages[product.id] && !pagesByHand[product.id])
    .map(({ id, sku, name }) => ({ productId: id, sku, name }));
  return { ...shown, brandId, source, active, pagesByHand, notFound };
}
