import {
  COLOURS,
  darker,
  DARK_STEEL,
  INK,
  lighter,
  PAPER,
  RAINBOW,
  RULE,
  STEEL,
  WHITE,
  WOOD,
} from './colours.js';
import { motif } from './motifs.js';
import { pencil } from './pens.js';
import { circle, ellipse, line, place, rect, shadow, shape, shine, times } from './shapes.js';

const brush = (at, paint) =>
  place(
    at,
    shape('M-34 -4 L72 -2 V2 L-34 4 Z', COLOURS.maroon),
    rect(-50, -4.5, 18, 9, STEEL, 1),
    shape('M-50 -4.5 Q-64 -9 -76 0 Q-64 9 -50 4.5 Z', paint),
  );

/** An open box from which a row of colours sticks up. `stick` draws one, its tip at the origin. */
const boxOfColours = (stick) => (palette) => [
  shadow(80, 68),
  rect(-62, -22, 124, 40, palette.dark, 3),
  RAINBOW.map((colour, index) =>
    place({ x: index * 14.5 - 51, y: -80 + Math.abs(index - 3.5) * 4 }, stick(colour)),
  ),
  shape('M-62 -14 Q0 22 62 -14 V78 H-62 Z', palette.main),
  rect(-62, 70, 124, 8, palette.accent),
  motif(palette, { y: 37, scale: 0.9 }),
];

const crayon = (colour) => [
  shape('M-2 0 H2 L6 16 H-6 Z', colour),
  rect(-6.5, 16, 13, 80, colour, 1),
  rect(-6.5, 26, 13, 70, lighter(colour, 0.3)),
  rect(-6.5, 31, 13, 3, INK),
];

const colourPencil = (colour) => [
  shape('M0 0 L6.5 24 H-6.5 Z', WOOD),
  shape('M0 0 L2.8 10 H-2.8 Z', colour),
  rect(-6.5, 24, 13, 72, colour),
  rect(2, 24, 4.5, 72, darker(colour, 0.15)),
];

const sketchPen = (colour) => [
  rect(-5.5, 30, 11, 66, colour),
  rect(-6.5, 0, 13, 38, '#DDE3EC', 4),
  rect(-6.5, 0, 13, 12, colour, 4),
  line('M-2 17 V33 M2 17 V33', DARK_STEEL, 1),
];

const waterColours = ({ main, dark, accent }) => [
  place(
    { y: -8, turn: -8 },
    rect(-76, -58, 152, 40, dark, 8),
    line('M-24 -42 H24', accent, 5),
    rect(-80, -28, 160, 82, main, 9),
    rect(-74, -22, 148, 70, PAPER, 6),
    RAINBOW.map((colour, pan) =>
      circle((pan % 4) * 35 - 52.5, Math.floor(pan / 4) * 33 - 3, 14, colour),
    ),
  ),
  brush({ x: 6, y: 64, turn: -8 }, main),
];

const paintingKit = (palette) => [
  place(
    { x: 20, y: -20, turn: 7 },
    rect(-54, -54, 108, 108, palette.main, 7),
    rect(-54, -54, 108, 12, palette.accent, 5),
    motif(palette, { x: 14, y: -10, scale: 0.85 }),
  ),
  shape('M-30 -12 C-96 -6 -96 74 -26 76 C10 76 -6 52 16 50 C52 46 30 -16 -30 -12 Z', WOOD),
  [
    [-2, 14],
    [-28, 6],
    [-53, 16],
    [-60, 42],
    [-38, 60],
  ].map(([x, y], blob) => circle(x, y, 9.5, RAINBOW[[0, 2, 3, 5, 6][blob]])),
  brush({ x: 32, y: 40, turn: -28, scale: 0.8 }, COLOURS.orange),
];

const clay = (palette) => [
  shadow(72, 82),
  [
    [-52, 22],
    [0, 22],
    [52, 22],
    [-26, -28],
    [26, -28],
  ].map(([x, y], tub) => {
    const colour = RAINBOW[(tub * 3 + palette.variant) % RAINBOW.length];
    return place(
      { x, y },
      shape('M-22 8 H22 L18 48 H-18 Z', palette.main),
      rect(-25, -1, 50, 11, colour, 3),
      circle(0, 29, 12, WHITE),
      circle(0, 29, 8, colour),
    );
  }),
  shape('M-44 -29 C-50 -62 -8 -66 -8 -29 Z', COLOURS.yellow),
  shape('M10 -29 C2 -46 20 -46 20 -56 C22 -70 38 -62 36 -50 C48 -46 46 -36 42 -29 Z', COLOURS.pink),
];

const stationeryKit = (palette) =>
  place(
    { turn: -6 },
    rect(-76, -62, 152, 128, palette.main, 9),
    rect(-68, -54, 136, 112, PAPER, 5),
    rect(-60, -46, 64, 96, palette.dark, 4),
    motif(palette, { x: -28, y: 2, scale: 0.85 }),
    [18, 34].map((x) => place({ x, y: 2, turn: 90, scale: 0.54 }, pencil(INK)(palette))),
    rect(46, -44, 16, 38, COLOURS.pink, 3),
    rect(46, 4, 16, 44, COLOURS.yellow, 2),
    shape('M0 -62 C-34 -96 -44 -50 0 -62 C34 -96 44 -50 0 -62 Z', COLOURS.red),
    circle(0, -63, 6, darker(COLOURS.red)),
  );

const geometryBox = (palette) => [
  place(
    { x: -30, y: -10, turn: -8 },
    shape('M-46 0 C-46 -62 46 -62 46 0 Z', '#A8D8F0'),
    shape('M-24 -8 C-22 -36 22 -36 24 -8 Z', palette.pale),
    times(9, (tick) => place({ turn: tick * 18 - 72 }, line('M0 -44 v7', COLOURS.navy, 1.3))),
  ),
  place(
    { x: 44, y: -66, turn: 8 },
    line('M0 0 L-20 66 M0 0 L20 60', DARK_STEEL, 5),
    line('M14 38 L23 70', COLOURS.orange, 7),
    line('M0 0 V-14', INK, 5),
    circle(0, 2, 7, INK),
    circle(0, 2, 3, STEEL),
  ),
  shadow(72, 80),
  rect(-80, 4, 160, 66, DARK_STEEL, 11),
  rect(-82, -4, 164, 66, palette.main, 11),
  shape('M-66 48 V10 L-14 48 Z', palette.accent),
  shape('M-58 42 V27 L-38 42 Z', palette.main),
  motif(palette, { x: 44, y: 29, scale: 0.75 }),
  line('M-26 18 H6 M-10 28 H6', WHITE, 4),
];

const eraser = (palette) => [
  line('M-60 66 q10 -10 18 0 t18 0', DARK_STEEL, 2.5),
  place(
    { turn: -24 },
    rect(-70, -22, 140, 58, RULE, 10),
    rect(-70, -32, 140, 56, WHITE, 10),
    line('M-30 -32 H-60 Q-70 -32 -70 -22 V24', RULE, 1.5),
    rect(-30, -24, 102, 61, palette.dark, 3),
    rect(-30, -33, 102, 57, palette.main, 3),
    rect(-22, -33, 7, 57, palette.accent),
    motif(palette, { x: 28, y: -4, scale: 0.75 }),
  ),
];

const sharpener = ({ main, dark }) => [
  place(
    { x: -4, y: -8, turn: -18 },
    rect(-54, -18, 108, 66, dark, 10),
    rect(-54, -40, 108, 60, main, 10),
    ellipse(0, 33, 15, 11, INK),
    shape('M-42 -24 H42 V0 L36 6 H-42 Z', '#E5E9F0'),
    rect(-42, -26, 84, 5, DARK_STEEL),
    circle(0, -8, 7, DARK_STEEL),
    line('M-4 -8 H4 M0 -12 V-4', INK, 1.5),
    shine(-40, -36, 60, 3),
  ),
  place(
    { x: 46, y: 70, turn: 14 },
    shape('M0 0 L-26 -14 Q0 -44 26 -14 Z', WOOD),
    line('M-26 -14 l5 -9 l7 0 l5 -7 l9 3 l9 -3 l5 7 l7 0 l5 9', COLOURS.red, 3),
  ),
];

export const SCHOOL_THINGS = {
  crayons: boxOfColours(crayon),
  'colour-pencils': boxOfColours(colourPencil),
  'sketch-pens': boxOfColours(sketchPen),
  'water-colours': waterColours,
  'painting-kit': paintingKit,
  clay,
  'stationery-kit': stationeryKit,
  'geometry-box': geometryBox,
  eraser,
  sharpener,
};
