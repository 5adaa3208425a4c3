// Plain shapes with flat fills and no text, which phones' SVG decoders and PDFs all draw alike.
// A drawing is one of these strings or a nested list of them; false is skipped.
const tidy = (number) => Math.round(number * 100) / 100;

const flatten = (drawing) => [drawing].flat(Infinity).filter(Boolean).join('');

export const rect = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${tidy(x)}" y="${tidy(y)}" width="${tidy(width)}" height="${tidy(height)}" rx="${radius}" fill="${fill}"/>`;

export const ellipse = (x, y, across, down, fill) =>
  `<ellipse cx="${tidy(x)}" cy="${tidy(y)}" rx="${across}" ry="${down}" fill="${fill}"/>`;

export const circle = (x, y, radius, fill) => ellipse(x, y, radius, radius, fill);

export const ring = (x, y, radius, colour, width) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;

export const shape = (path, fill) => `<path d="${path}" fill="${fill}"/>`;

export const line = (path, colour, width = 2) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const faint = (opacity, ...drawing) => `<g opacity="${opacity}">${flatten(drawing)}</g>`;

/** Puts a drawing's origin at (x, y), turned by degrees and scaled about that point. */
export const place = ({ x = 0, y = 0, turn = 0, scale = 1 }, ...drawing) =>
  `<g transform="translate(${tidy(x)} ${tidy(y)}) rotate(${tidy(turn)}) scale(${tidy(scale)})">${flatten(drawing)}</g>`;

export const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index));

/** A regular polygon with a corner at the top. `inner` dents every other corner, making a star. */
export function polygon(corners, radius, fill, inner = radius) {
  const points = times(corners, (index) => {
    const angle = (2 * Math.PI * index) / corners;
    const reach = index % 2 ? inner : radius;
    return `${tidy(reach * Math.sin(angle))} ${tidy(-reach * Math.cos(angle))}`;
  });
  return shape(`M${points.join(' L')} Z`, fill);
}

export const shine = (x, y, width, height) =>
  faint(0.35, rect(x, y, width, height, '#FFFFFF', Math.min(width, height) / 2));

export const shadow = (y, across) => faint(0.1, ellipse(0, y, across, 6, '#0B1020'));

/** The choice among `options` for a design's number. */
export const choose = (variant, options) => options[variant % options.length];

/** A picture of a drawing made around the origin, which reaches 100 each way. */
export const svg = (drawing) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 200 200">${place({ x: 100, y: 100 }, drawing)}</svg>`;
