/** How many designs each drawing comes in. */
export const VARIANTS = 12;

/** The product itself, then its pack. */
export const productPaths = (kind, colour, variant) => [
  `/art/products/${kind}-${colour}-${variant}.svg`,
  `/art/products/${kind}-${colour}-pack${variant}.svg`,
];

export const logoPath = (initials, colour, variant) =>
  `/art/logos/${initials.toLowerCase()}-${colour}-${variant}.svg`;

const PATH = /^\/art\/(products|logos)\/([a-z-]{1,30})-([a-z]+)-(pack)?(1?\d)\.svg$/;

/** The parts of one of the paths above, or null. */
export function readPath(path) {
  const [, folder, subject, colour, packed, variant] = PATH.exec(path) ?? [];
  if (!folder || Number(variant) >= VARIANTS) return null;
  return { folder, subject, colour, packed: Boolean(packed), variant: Number(variant) };
}
