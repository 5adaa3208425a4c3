// Writing its products as JSON would be most of a list's cost, so recent ones are kept written.
import { LRUCache } from 'lru-cache';

const encoder = new TextEncoder();
const [OPENING, COMMA] = ['{"items":[', ','].map((text) => encoder.encode(text));

// By the record itself: an edit replaces it, and only its stock changes in place.
const written = new LRUCache({
  max: 10_000,
  maxSize: 4 * 1024 * 1024,
  sizeCalculation: ({ bytes }) => bytes.length,
});

function bytesOf(product) {
  const kept = written.get(product);
  if (kept?.stock === product.stock) return kept.bytes;
  const bytes = encoder.encode(JSON.stringify(product));
  written.set(product, { stock: product.stock, bytes });
  return bytes;
}

/** The JSON of a list whose `items` are the catalogue's own products. */
export function productListJson({ items, ...rest }) {
  const parts = [OPENING];
  for (const product of items) {
    if (parts.length > 1) parts.push(COMMA);
    parts.push(bytesOf(product));
  }
  parts.push(Buffer.from(`],${JSON.stringify(rest).slice(1)}`));
  return Buffer.concat(parts);
}
