// Where everything goes in a sample brand's catalogue. The page map comes from this alone, so that
// nothing is drawn until somebody opens the file.
import { byCategory } from '../pdf/by-category.js';

export const CARDS_ACROSS = 2;
export const CARDS_DOWN = 3;

// After the cover and the contents.
const FIRST_PRODUCT_PAGE = 3;

/** `{ pageCount, pages }`, where each page of products is `{ number, category, products }`. */
export function planCatalogue(categories, products) {
  const pages = [];
  const perPage = CARDS_ACROSS * CARDS_DOWN;
  for (const group of byCategory(categories, products)) {
    // Spread evenly, so that no category ends on a page with one card.
    const count = Math.ceil(group.products.length / perPage);
    const cut = (at) => Math.ceil((at * group.products.length) / count);
    for (let at = 0; at < count; at++) {
      pages.push({
        number: FIRST_PRODUCT_PAGE + pages.length,
        category: group.name,
        products: group.products.slice(cut(at), cut(at + 1)),
      });
    }
  }
  return { pageCount: FIRST_PRODUCT_PAGE - 1 + pages.length, pages };
}
