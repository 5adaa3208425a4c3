// What staff do on their screens, for the tests of both sides.

/** The words on screen, on one line. */
export const screenText = async (finders) =>
  (await finders.role('main').last().innerText()).replace(/\s+/g, ' ');

export async function openStaffOrder(openApp, shop, order) {
  const app = await openApp({ as: shop.staff, link: `staff/orders/${order.id}` });
  await app.heading(order.number).waitFor();
  return app;
}

export async function shipAsStaff(app, trackingNo) {
  await app.button('Mark shipped').click();
  await app.field('Tracking number').fill(trackingNo);
  await app.button('Ship and invoice').click();
}

export async function findPincode(app, code) {
  await app.button('Pincode, district or state').click();
  await app.role('searchbox', 'Pincode, district or state').fill(code);
  await app.text(/^(1 pincode|No pincodes match)$/).waitFor();
}

export async function switchOffPincode(openApp, shop, code) {
  const app = await openApp({ as: shop.staff, link: 'staff?tab=pincodes' });
  await findPincode(app, code);
  await app.button(new RegExp(`^${code}`)).click();
  await app.field('We deliver here').click();
  await app.button('Save').click();
  await app.see(`${code} is switched off`);
  return app;
}
