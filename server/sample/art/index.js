import { BOOKS } from './books.js';
import { COLOURS, paletteOf } from './colours.js';
import { DESK_THINGS } from './desk.js';
import { logo } from './logos.js';
import { readPath } from './paths.js';
import { PENS } from './pens.js';
import { carton, penSet, pensInCase, pensInTray, penWriting } from './scenes.js';
import { SCHOOL_THINGS } from './school.js';
import { circle, svg } from './shapes.js';
import { SPORTS_THINGS } from './sports.js';

const THINGS = { ...BOOKS, ...SCHOOL_THINGS, ...DESK_THINGS, ...SPORTS_THINGS, 'pen-set': penSet };

function product(kind, packed, palette) {
  if (Object.hasOwn(PENS, kind)) {
    const pen = PENS[kind];
    if (!packed) return penWriting(pen, palette);
    return pen.boxed ? pensInCase([pen.draw], palette) : pensInTray(pen, palette);
  }
  if (!Object.hasOwn(THINGS, kind)) return null;
  const drawing = THINGS[kind](palette);
  return packed ? carton(drawing, palette) : drawing;
}

/** The SVG picture at one of the paths that paths.js makes, or null for any other path. */
export function drawArt(path) {
  const { folder, subject, colour, packed, variant } = readPath(path) ?? {};
  if (!Object.hasOwn(COLOURS, colour)) return null;
  const palette = paletteOf(colour, variant);
  if (folder === 'logos') {
    return /^[a-z]{1,2}$/.test(subject) && !packed
      ? svg(logo(subject.toUpperCase(), palette))
      : null;
  }
  const drawing = product(subject, packed, palette);
  return drawing && svg([circle(0, 0, 92, palette.pale), drawing]);
}
