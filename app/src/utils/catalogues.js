import { groupBy } from './groupBy';
import { countOf } from './text';

const KILOBYTE = 1024;

/** "Trade catalogue 2027" */
export const catalogueName = ({ title, edition }) =>
  edition && !title.includes(edition) ? `${title} ${edition}` : title;

function formatSize(bytes) {
  const kilobytes = Math.ceil(bytes / KILOBYTE);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / KILOBYTE).toFixed(1)} MB`;
}

/** "PDF · 24 pages · 3.2 MB", with as much as is known. */
export const catalogueFacts = ({ pageCount, sizeBytes }) =>
  ['PDF', pageCount && countOf(pageCount, 'page'), sizeBytes && formatSize(sizeBytes)]
    .filter(Boolean)
    .join(' · ');

export const pageUrl = ({ pdfUrl }, page) => pdfUrl && `${pdfUrl.split('#')[0]}#page=${page}`;

/** A Map from page number to the `products` on it, in page order, without the pages that have none. */
export function productsByPage({ pages }, products) {
  const places = products
    .flatMap((product) => (pages[product.id] ?? []).map((page) => ({ page, product })))
    .sort((a, b) => a.page - b.page);
  return new Map(
    Array.from(
      groupBy(places, ({ page }) => page),
      ([page, group]) => [page, group.map(({ product }) => product)],
    ),
  );
}
