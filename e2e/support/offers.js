const LEAD_MS = 3000;

/** ₹8.50 a piece in packs of 10, with a minimum of two packs. */
export const addRupeePen = (shop, name, fields) =>
  shop.addProduct({ name, unitPricePaise: 8_50, packSize: 10, minOrderQty: 20, ...fields });

/** Ends every section that is live or still to come. */
export async function endSections(shop) {
  const { items } = await shop.staff.get('/offer-sections');
  for (const { id } of items) await shop.staff.post(`/staff/offer-sections/${id}/end`);
}

/** Moves the shop's clock to just before `time` and reloads, so that the moment passes on screen. */
export async function letTimePass(shop, app, time) {
  shop.clock.set(time - LEAD_MS);
  await app.page.reload();
}

export const wordsIn = async (finders) => (await finders.scope.innerText()).replace(/\s+/g, ' ');
