import { COLOURS, DARK_STEEL, INK, KRAFT, RULE, STEEL, WHITE } from './colours.js';
import { lettering } from './lettering.js';
import {
  choose,
  circle,
  ellipse,
  line,
  place,
  rect,
  ring,
  shadow,
  shape,
  shine,
  times,
} from './shapes.js';

const SCREEN = '#CFE0C3';

/** Rows of keys filling `width`, centred, from `top` down. */
function keys({ columns, rows, width, top, height }, colourOf) {
  const across = width / columns;
  return times(columns * rows, (key) => {
    const [column, row] = [key % columns, Math.floor(key / columns)];
    return rect(
      column * across - width / 2 + 2,
      top + row * height,
      across - 4,
      height - 4,
      colourOf(column, row),
      3,
    );
  });
}

const calculator = ({ main, dark, light, variant }) =>
  place(
    { turn: choose(variant, [-7, 6]) },
    rect(-60, -68, 120, 144, dark, 12),
    rect(-60, -74, 120, 144, main, 12),
    rect(14, -67, 34, 8, '#5B3A2E', 2),
    rect(-49, -54, 98, 30, SCREEN, 4),
    lettering('12450', 8, -39, 13, INK),
    keys({ columns: 5, rows: 4, width: 102, top: -14, height: 20 }, (column, row) => {
      if (column === 4 && row % 3 === 0)
        return choose(variant, [COLOURS.orange, COLOURS.sky, COLOURS.lime]);
      return column < 3 ? '#EEF1F5' : light;
    }),
  );

const scientificCalculator = ({ main, dark, light }) =>
  place(
    { turn: 8 },
    rect(-44, -78, 88, 162, dark, 14),
    rect(-44, -82, 88, 162, main, 14),
    rect(-35, -68, 70, 34, SCREEN, 4),
    lettering('45X45', -10, -59, 7, INK),
    lettering('2025', 12, -44, 9, INK),
    keys({ columns: 6, rows: 3, width: 74, top: -20, height: 11 }, () => light),
    ellipse(0, -21, 13, 9, STEEL),
    keys({ columns: 5, rows: 4, width: 74, top: 16, height: 14 }, (column, row) =>
      column > 2 && row === 0 ? COLOURS.orange : '#EEF1F5',
    ),
  );

const glueStick = ({ main, dark, accent }) => [
  shadow(78, 62),
  place(
    { x: -20 },
    rect(-19, -76, 38, 34, RULE, 9),
    rect(-17.5, -74.5, 35, 34, WHITE, 8),
    rect(-22, -52, 44, 14, STEEL, 2),
    rect(-25, -40, 50, 98, main, 3),
    rect(-25, -32, 50, 7, accent),
    place({ y: 16, turn: -90 }, lettering('GLUE', 0, 0, 15, WHITE)),
    rect(-24, 58, 48, 19, dark, 3),
    times(6, (rib) => line(`M${rib * 7 - 17.5} 62 v11`, main, 2)),
  ),
  rect(16, 30, 48, 47, accent, 6),
  shine(22, 36, 5, 34),
];

const glueBottle = ({ main, dark, accent }) => [
  shadow(80, 50),
  shape('M-3 -86 H3 L10 -50 H-10 Z', main),
  rect(-18, -54, 36, 20, dark, 3),
  rect(-42, -36, 84, 116, RULE, 20),
  rect(-40.5, -34.5, 81, 113, WHITE, 19),
  rect(-42, -8, 84, 66, main),
  lettering('GLUE', 0, 9, 14, WHITE),
  shape('M0 23 C16 40 10 51 0 51 C-10 51 -16 40 0 23 Z', accent),
];

/** A roll standing on its edge, `depth` wide, with a length pulled out. */
const roll =
  (depth, core) =>
  ({ main, dark, light, pale, accent }) => [
    shadow(64, 76),
    shape(`M-10 62 H80 l-5 -4 l7 -4 l-5 -4 l7 -4 H-10 Z`, light),
    circle(depth / 2 - 8, 0, 60, dark),
    rect(-depth / 2 - 8, -60, depth, 120, dark),
    place(
      { x: -depth / 2 - 8 },
      circle(0, 0, 60, main),
      ring(0, 0, 51, light, 1.2),
      circle(0, 0, 40, core ?? accent),
      circle(0, 0, 34, pale),
      shape('M0 -34 C-45 -34 -45 34 0 34 C-24 22 -24 -22 0 -34 Z', core ?? STEEL),
    ),
  ];

const stapler = ({ main, dark, variant }) => [
  shadow(54, 82),
  rect(-80, 32, 160, 18, dark, 8),
  rect(-70, 28, 34, 5, STEEL, 2),
  place(
    { x: 62, y: 20, turn: 13 },
    rect(-134, -14, 136, 15, STEEL, 2),
    line('M-124 -5 H-30', DARK_STEEL, 2),
    shape('M-140 -14 Q-144 -42 -116 -42 L-4 -32 Q16 -30 14 -8 Z', main),
    shine(-122, -35, 60, 4),
    variant % 2 && line('M-124 -22 H-84', INK, 5),
  ),
  shape('M40 34 L48 2 H74 L78 34 Z', DARK_STEEL),
  circle(61, 16, 5, STEEL),
];

const punch = ({ main, dark }) => [
  shadow(62, 80),
  rect(-76, 36, 152, 22, dark, 7),
  rect(-70, 30, 140, 8, STEEL, 2),
  [-40, 40].map((x) => [
    rect(x - 16, -10, 32, 42, DARK_STEEL, 4),
    rect(x - 5, -14, 10, 46, '#E5E9F0'),
    line(`M${x - 8} 6 l16 3 m-16 5 l16 3 m-16 5 l16 3`, INK, 1.6),
  ]),
  shape('M-72 4 L-62 -42 Q-60 -52 -48 -52 H48 Q60 -52 62 -42 L72 4 H56 L50 -8 H-50 L-56 4 Z', main),
  shine(-46, -44, 70, 5),
];

export const DESK_THINGS = {
  calculator,
  'scientific-calculator': scientificCalculator,
  'glue-stick': glueStick,
  'glue-bottle': glueBottle,
  tape: roll(14),
  'packing-tape': roll(40, KRAFT),
  stapler,
  punch,
};
