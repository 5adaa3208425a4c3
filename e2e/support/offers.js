/** ₹8.50 a piece in packs of 10, with a minimum of two packs. */
export const addRupeePen = (shop, name, fields) =>
  shop.addProduct({ name, unitPricePaise: 8_50, packSize: 10, minOrderQty: 20, ...fields });

/** Ends every section that is live or still to come. */
export async function endSections(shop) {
  const { items } = await shop.staff.get('/offer-sections');
  for (const { id } of items) await shop.staff.post(`/staff/offer-sections/${id}/end`);
}

export const wordsIn = async (finders) => (await finders.scope.innerText()).replace(/\s+/g, ' ');
