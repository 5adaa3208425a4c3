// What staff do through the API while a test follows the buyer. staff.js uses their screens.

export const staffWork = ({ staff, advance }) => ({
  editProduct: (product, fields) => staff.patch(`/staff/products/${product.id}`, fields),

  /** Takes an order through every status up to `to`. */
  advanceTo: async (order, to) => advance(await staff.get(`/orders/${order.id}`), to),

  /** Tries to ship a packed order. Gives the message that refused it, if one did. */
  async ship(order, trackingNo) {
    const path = `/staff/orders/${order.id}/advance`;
    return (await staff.send('POST', path, { to: 'shipped', trackingNo })).body.error?.message;
  },
});
