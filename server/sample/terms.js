// Believable prices, slabs and stock for a sample product.
const SLAB_DISCOUNTS = [0.03, 0.06, 0.1];

const priceStep = (paise) => (paise < 20_00 ? 5 : paise < 200_00 ? 25 : 100);

/** Down to a figure that a price list would print. */
export const tidyPrice = (paise) => Math.floor(paise / priceStep(paise)) * priceStep(paise);

function mrpPaise(rupees, factor) {
  if (factor === 1) return rupees * 100;
  const step = rupees * factor < 30 ? 1 : 5;
  return Math.round((rupees * factor) / step) * step * 100;
}

/** The terms shared by every product of a range. Cheap goods start at two packs or more. */
export function rangeTerms(goods, random) {
  const rupees = random.pick(goods.mrps);
  const packSize = random.pick(goods.packs);
  const minPacks = rupees * packSize <= 300 ? random.pick([2, 2, 2, 3, 5]) : random.pick([1, 1, 2]);
  const slabPacks = minPacks <= 2 ? [3, 10, 50] : [10, 25, 50];
  return {
    rupees,
    packSize,
    minPacks,
    margin: random.between(22, 44) / 100,
    slabPacks: slabPacks.slice(0, random.pick([2, 3, 3])),
  };
}

export function prices({ rupees, packSize, margin, slabPacks }, factor, gstRatePct) {
  const mrp = mrpPaise(rupees, factor);
  const unitPricePaise = tidyPrice((mrp * (1 - margin) * 100) / (100 + gstRatePct));
  let last = unitPricePaise;
  const slabs = slabPacks.map((packs, index) => {
    last = tidyPrice(Math.min(last - 1, unitPricePaise * (1 - SLAB_DISCOUNTS[index])));
    return { minQty: packs * packSize, unitPricePaise: last };
  });
  return { mrpPaise: mrp, unitPricePaise, slabs };
}

export function stock({ packSize, minPacks }, random) {
  const luck = random.next();
  if (luck < 0.03) return 0;
  return packSize * (luck < 0.09 ? random.between(minPacks, 10) : random.between(60, 900));
}
