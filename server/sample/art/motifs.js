import { WHITE } from './colours.js';
import { choose, circle, line, place, polygon, rect, ring, shape, times } from './shapes.js';

export const leaf = (colour, vein) => [
  shape('M-20 20 C-26 -10 -2 -24 24 -24 C24 4 10 26 -20 20 Z', colour),
  line('M-25 25 L10 -10 M-8 8 V-6 M-8 8 H6', vein, 2.5),
];

const MOTIFS = [
  ({ accent, dark }) => [
    circle(13, -13, 10, accent),
    shape('M-30 24 L-10 -12 L10 24 Z', WHITE),
    shape('M-4 24 L13 2 L30 24 Z', dark),
  ],
  ({ accent }) => [
    polygon(10, 28, accent, 13),
    circle(-24, -20, 3, WHITE),
    circle(25, 18, 3, WHITE),
  ],
  ({ accent, light }) => [
    shape('M-28 0 L28 -22 L10 24 Z', WHITE),
    shape('M-8 8 L28 -22 L-6 22 Z', light),
    circle(-20, -18, 5, accent),
  ],
  ({ accent }) => [
    times(6, (petal) => place({ turn: petal * 60 }, circle(0, -17, 9, WHITE))),
    circle(0, 0, 10, accent),
  ],
  ({ accent, light }) =>
    [WHITE, accent, light].map((colour, row) =>
      line(`M-27 ${row * 15 - 15} q9 -11 18 0 t18 0 t18 0`, colour, 6),
    ),
  ({ accent, light }) => [
    ring(0, 0, 24, WHITE, 5),
    ring(0, 0, 14, light, 5),
    circle(0, 0, 6, accent),
  ],
  ({ accent, dark }) => [
    shape('M-24 14 H24 L15 25 H-15 Z', dark),
    shape('M2 10 V-27 L24 10 Z', WHITE),
    shape('M-3 10 V-16 L-21 10 Z', accent),
  ],
  ({ accent, light }) =>
    times(9, (cell) =>
      rect(
        (cell % 3) * 18 - 25,
        Math.floor(cell / 3) * 18 - 25,
        14,
        14,
        [WHITE, accent, light, WHITE][cell % 4],
        cell % 2 ? 7 : 2,
      ),
    ),
];

/** The picture on a cover or wrapper, about 56 across at scale 1. */
export const motif = (palette, at) => place(at, choose(palette.variant, MOTIFS)(palette));
