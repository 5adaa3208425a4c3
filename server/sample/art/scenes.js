// How pens are shown, and the packs that all goods come in.
import { darker, GOLD, INK, KRAFT, lighter, WHITE } from './colours.js';
import { giftPen } from './pens.js';
import { choose, circle, line, place, rect, shadow, shape, times } from './shapes.js';

const SCRIBBLES = [
  'M-58 68 C-40 82 -26 56 -18 66 S-6 80 8 68 S30 76 48 68',
  'M-58 68 C-30 84 0 54 -14 58 C-28 66 6 84 22 62 C16 78 36 76 50 66',
  'M-58 68 Q-10 82 48 66',
];

export const penWriting = ({ draw, stroke, lead }, palette) => [
  line(choose(palette.variant, SCRIBBLES), lead ?? palette.main, stroke),
  place({ x: 9, y: -2, turn: -46, scale: 1.08 }, draw(palette)),
];

export const pensInTray = ({ draw }, palette) => [
  shadow(82, 72),
  rect(-64, -20, 128, 46, lighter(palette.main, 0.65), 3),
  times(5, (pen) =>
    place(
      { x: pen * 23 - 46, y: -14 + (pen % 2) * 5, turn: 90 + (pen - 2) * 3, scale: 0.74 },
      draw(palette),
    ),
  ),
  shape('M-66 8 L-46 24 H46 L66 8 V80 H-66 Z', palette.main),
  rect(-66, 70, 132, 10, palette.accent),
  rect(-40, 35, 80, 25, WHITE, 5),
  line('M-29 44 H29 M-29 52 H6', palette.dark, 3),
];

/** Pens lying in an open presentation case. */
export const pensInCase = (draws, palette) =>
  place(
    { turn: -14 },
    rect(-82, -58, 164, 54, darker(palette.main, 0.45), 8),
    line('M-22 -36 H22', GOLD, 3),
    rect(-86, -18, 172, 72, INK, 8),
    rect(-80, -12, 160, 60, '#F3E9D7', 5),
    draws.map((draw, row) =>
      place({ y: 19 + (row - (draws.length - 1) / 2) * 27, scale: 0.8 }, draw(palette)),
    ),
  );

export const penSet = (palette) => pensInCase([giftPen, giftPen], palette);

/** A trade carton with the goods pictured on its label. */
export const carton = (drawing, { main, pale }) => [
  shadow(76, 82),
  shape('M-74 -42 L-46 -68 H78 L50 -42 Z', lighter(KRAFT, 0.3)),
  shape('M50 -42 L78 -68 V48 L50 74 Z', darker(KRAFT, 0.18)),
  rect(-74, -42, 124, 116, KRAFT),
  shape('M-21 -42 L7 -68 H25 L-3 -42 V-32 H-21 Z', main),
  rect(-64, -26, 104, 90, WHITE, 6),
  circle(-12, 19, 39, pale),
  place({ x: -12, y: 19, scale: 0.47 }, drawing),
  line('M59 36 V16 m-3 7 l3 -7 l3 2 M69 27 V7 m-3 7 l3 -7 l3 2', darker(KRAFT, 0.5), 2),
];
