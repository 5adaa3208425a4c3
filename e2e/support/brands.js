import { randomUUID } from 'node:crypto';
import { pdfOf } from '../../server/test/support/pdf.js';

/** Brands for a test, made through the shop's API. */
export async function brandsIn(shop) {
  const { items: categories } = await shop.staff.get('/categories');
  const parents = new Map(categories.map((category) => [category.id, category]));
  const leaves = categories
    .filter(({ parentId }) => parentId)
    .map((leaf) => ({ ...leaf, parent: parents.get(leaf.parentId) }))
    .sort((a, b) => a.parent.sort - b.parent.sort || a.sort - b.sort);

  /** Each of `range` is the fields of one product. Their SKUs follow that order unless given. */
  async function addBrand(range = [], fields = {}) {
    const brand = await shop.staff.post('/staff/brands', {
      name: `Maker ${randomUUID().slice(0, 8)}`,
      ...fields,
    });
    const products = [];
    for (const [index, product] of range.entries())
      products.push(
        await shop.addProduct({
          brandId: brand.id,
          categoryId: leaves[0].id,
          sku: `ITEM-${index}`,
          ...product,
        }),
      );
    /** Uploads a PDF with this text on each page. */
    const upload = async (pages) =>
      shop.staff.post(
        `/staff/brands/${brand.id}/catalogues?title=Range&edition=2027`,
        await pdfOf(pages),
      );
    return { ...brand, products, upload, link: `brands/${brand.id}` };
  }

  return { leaves, addBrand };
}

/** The visible elements under `scope` whose testID starts with `kind`, as ids in reading order. */
export const idsShown = (scope, kind) =>
  scope
    .locator(`[data-testid^="${kind}-"]`)
    .filter({ visible: true })
    .evaluateAll(
      (elements, skip) =>
        elements
          .map((element) => ({
            id: element.dataset.testid.slice(skip),
            box: element.getBoundingClientRect(),
          }))
          .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
          .map(({ id }) => id),
      kind.length + 1,
    );

/** Runs `check` until its assertions hold, for what settles a frame or a call later. */
export async function settled(check, tries = 100) {
  try {
    return await check();
  } catch (error) {
    if (tries === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, 100));
    return settled(check, tries - 1);
  }
}

/** The address of the window that a click on `button` opens. */
export async function openedBy(app, button) {
  const [request] = await Promise.all([
    app.context.waitForEvent('request', (each) => each.isNavigationRequest()),
    app.page
      .evaluate(() => {
        const open = window.open.bind(window);
        window.open = (url, ...rest) => open((window.lastOpened = url), ...rest);
      })
      .then(() => button.click()),
  ]);
  // The request proves that no popup blocker stopped it, but does not carry the `#page` part.
  return request && app.page.evaluate(() => window.lastOpened);
}
