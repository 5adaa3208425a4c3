// Pens and pencils. Each lies along the x axis from its point at -90 to its end at 90.
import {
  darker,
  DARK_STEEL,
  COLOURS,
  GOLD,
  INK,
  KRAFT,
  PAPER,
  STEEL,
  WHITE,
  WOOD,
} from './colours.js';
import { choose, circle, line, rect, shape, shine, times } from './shapes.js';

/** A length of barrel, centred on the axis. */
const tube = (from, to, width, fill, radius = 2) =>
  rect(from, -width / 2, to - from, width, fill, radius);

const taper = (from, fromWidth, to, toWidth, fill) =>
  shape(
    `M${from} ${-fromWidth / 2} L${to} ${-toWidth / 2} V${toWidth / 2} L${from} ${fromWidth / 2} Z`,
    fill,
  );

const bands = (from, count, gap, width, fill) =>
  times(count, (band) => tube(from + band * gap, from + band * gap + 2, width, fill, 0));

const point = (fill) => [taper(-90, 1.5, -82, 5, DARK_STEEL), taper(-83, 5, -68, 14, fill)];

const clip = (from, to, y, fill) => [
  rect(from, y - 5, to - from, 3.5, fill, 1.7),
  rect(to - 7, y - 4, 7, 6, fill, 1),
];

const ballPen = ({ main, dark, accent, variant }) => [
  point(main),
  tube(-69, 60, 14, choose(variant, ['#D5DEEA', accent, main, '#B9C3D1'])),
  variant % 4 === 0 && tube(-66, 50, 4, main),
  bands(-62, 3 + (variant % 3) * 2, 5, 14, dark),
  tube(38, 90, 17, main, 6),
  clip(30, 80, -8, dark),
  shine(-26, -5, 108, 2.5),
];

const clickPen = ({ main, dark, accent, variant }) => [
  tube(74, 90, 8, dark, 3),
  point(STEEL),
  tube(-69, 78, 16, choose(variant, [main, main, STEEL]), 5),
  tube(-69, -24, 18, choose(variant, [dark, INK, main]), 6),
  times(4, (dot) => circle(-60 + dot * 9, 0, 2, accent)),
  tube(-24, -19, 17, accent, 0),
  clip(24, 72, -8, choose(variant, [DARK_STEEL, dark])),
  shine(-14, -5, 84, 3),
];

const gelPen = ({ main, dark, light, accent, variant }) => [
  tube(-92, -78, 2, DARK_STEEL, 1),
  taper(-82, 4, -68, 14, STEEL),
  tube(-69, 56, 15, choose(variant, ['#CFDAE8', light, INK])),
  tube(-30, 26, 6, main),
  tube(26, 36, 6, accent, 0),
  tube(-69, -30, 18, main, 5),
  variant % 2 ? bands(-62, 5, 6, 18, dark) : line('M-62 0 q4 -8 8 0 t8 0 t8 0', light, 2.5),
  tube(42, 90, 18, main, 4),
  tube(42, 47, 19, dark, 1),
  clip(38, 84, -9, choose(variant, [DARK_STEEL, dark, dark, accent])),
  shine(-24, -6, 108, 2),
];

const paperPen = ({ main, dark }) => [
  point(main),
  tube(-69, 84, 15, KRAFT),
  times(5, (turn) => line(`M${turn * 18 - 58} 6.5 l10 -13`, darker(KRAFT, 0.15), 1.2)),
  tube(40, 90, 18, darker(KRAFT, 0.12)),
  tube(82, 90, 18, main),
  shape('M50 4 q2 -11 20 -9 q-4 13 -20 9 Z', COLOURS.green),
  tube(40, 43, 18, dark, 0),
];

function metalBody({ main, dark, variant }) {
  const trim = choose(variant, [GOLD, STEEL, GOLD]);
  return [
    tube(-36, 90, 21, main, 9),
    tube(22, 88, 22, choose(variant, [main, dark]), 8),
    bands(30, (variant % 4) * 2, 5, 22, dark),
    tube(18, 25, 23, trim, 1),
    tube(-38, -33, 20, trim, 1),
    tube(84, 91, 16, trim, 3),
    clip(36, 82, -11, trim),
    shine(-28, -7, 106, 3),
  ];
}

export const giftPen = (palette) => [
  point(STEEL),
  taper(-69, 14, -34, 18, INK),
  metalBody(palette),
];

const fountainPen = (palette) => [
  shape('M-94 0 L-72 -9 L-62 -6 V6 L-72 9 Z', GOLD),
  line('M-92 0 H-74', INK, 1),
  circle(-73, 0, 1.8, INK),
  taper(-63, 15, -34, 18, INK),
  metalBody(palette),
];

const marker = (barrel, label) => (palette) => [
  shape('M-86 2 L-80 -4 H-70 V4 H-86 Z', palette.main),
  taper(-72, 12, -52, 20, STEEL),
  tube(-54, 56, 26, barrel ?? palette.main, 4),
  tube(-36, 26, 26, label ?? palette.main, 0),
  choose(palette.variant, [
    line('M-26 -3 H14 M-26 4 H0', barrel ?? palette.main, 3.5),
    times(3, (dot) => circle(dot * 17 - 22, 0, 5, barrel ?? palette.main)),
  ]),
  tube(26, 31, 26, palette.accent, 0),
  tube(42, 86, 29, palette.main, 5),
  bands(62, 4, 5, 29, palette.dark),
  shine(-48, -10, 100, 3),
];

const highlighter = ({ main, dark, variant }) => [
  shape('M-80 6 L-70 -6 H-60 V6 Z', main),
  taper(-62, 15, -42, 30, INK),
  tube(-44, 66, 36, main, choose(variant, [6, 12])),
  tube(-24, 30, 18, WHITE, 9),
  line('M-14 0 H20', dark, 4),
  tube(46, 78, 38, choose(variant, [INK, dark, INK]), 6),
  shine(-36, -15, 74, 3),
];

export const pencil =
  (lead) =>
  ({ main, dark, light, accent, variant }) => [
    taper(-90, 0.5, -64, 14, WOOD),
    taper(-90, 0.5, -81, 5.2, lead),
    tube(-64, 82, 14, main, 0),
    tube(-64, 82, 4.5, choose(variant, [accent, INK, light, dark]), 0),
    variant % 3
      ? [
          tube(78, 91, 14, '#F7A1B5', 4),
          tube(70, 82, 15, STEEL, 1),
          bands(73, 2, 4, 15, DARK_STEEL),
        ]
      : [tube(72, 90, 14, INK, 4), tube(70, 75, 14, WHITE, 0)],
  ];

const paperPencil = ({ main }) => [
  taper(-90, 0.5, -64, 14, '#D8D4C8'),
  taper(-90, 0.5, -81, 5.2, INK),
  tube(-64, 80, 14, KRAFT, 0),
  tube(-50, 44, 11, PAPER, 0),
  times(5, (column) => line(`M${column * 18 - 46} -2.5 h13 m-13 5 h10`, DARK_STEEL, 1.5)),
  tube(52, 58, 14, main, 0),
  tube(72, 91, 15, COLOURS.green, 7),
];

const mechanicalPencil = ({ main, dark, accent, variant }) => [
  tube(-93, -80, 1.5, INK, 0),
  taper(-86, 2.5, -66, 13, STEEL),
  tube(74, 90, 10, '#F7A1B5', 3),
  tube(-67, 72, 14, main),
  tube(-67, -32, 15, choose(variant, [STEEL, accent])),
  bands(-62, 6, 5, 15, dark),
  tube(68, 81, 13, STEEL, 1),
  clip(24, 66, -7, DARK_STEEL),
  shine(-26, -4, 88, 2.5),
];

/** Each pen's drawing, the width of the line it writes, and its lead if it has no ink. */
export const PENS = {
  'ball-pen': { draw: ballPen, stroke: 2 },
  'click-pen': { draw: clickPen, stroke: 2 },
  'gel-pen': { draw: gelPen, stroke: 2.5 },
  'paper-pen': { draw: paperPen, stroke: 2 },
  'gift-pen': { draw: giftPen, stroke: 2, boxed: true },
  'fountain-pen': { draw: fountainPen, stroke: 2.5, boxed: true },
  marker: { draw: marker(null, WHITE), stroke: 5 },
  'board-marker': { draw: marker('#DDE3EC', null), stroke: 5 },
  highlighter: { draw: highlighter, stroke: 10 },
  pencil: { draw: pencil(INK), stroke: 2, lead: DARK_STEEL },
  'paper-pencil': { draw: paperPencil, stroke: 2, lead: DARK_STEEL },
  'mechanical-pencil': { draw: mechanicalPencil, stroke: 1.5, lead: DARK_STEEL },
};
