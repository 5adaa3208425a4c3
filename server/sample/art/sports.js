import { COLOURS, darker, DARK_STEEL, GOLD, INK, RULE, WHITE } from './colours.js';
import {
  choose,
  circle,
  ellipse,
  faint,
  line,
  place,
  polygon,
  rect,
  ring,
  shadow,
  shape,
  times,
} from './shapes.js';

/** A ball of radius 66, shaded from the upper left, with its markings turned by the design. */
const ball = (colour, { variant }, ...markings) => [
  shadow(72, 52),
  circle(0, 0, 66, colour),
  place({ turn: variant * 17 - 30 }, markings),
  faint(0.13, shape('M46.7 -46.7 A66 66 0 0 1 -46.7 46.7 A84 84 0 0 0 46.7 -46.7 Z', INK)),
  ring(0, 0, 66, darker(colour, 0.2), 1.5),
];

const cricketBall = (palette) => {
  const thread = palette.main === COLOURS.white ? COLOURS.green : '#FFF4DC';
  const stitches = (x) => times(14, (stitch) => line(`M${x} ${stitch * 9 - 61} v4.5`, thread, 2));
  return ball(
    palette.main,
    { variant: palette.variant % 5 },
    line('M0 -65 V65', palette.dark, 2.5),
    [-12, -6, 6, 12].map(stitches),
    place({ x: 38 }, polygon(10, 12, GOLD, 5.5)),
    faint(0.35, ellipse(-38, -16, 7, 15, WHITE)),
  );
};

const tennisBall = (palette) =>
  ball(
    palette.main,
    palette,
    line('M-44 -46 C-8 -22 -8 22 -44 46 M44 -46 C8 -22 8 22 44 46', WHITE, 5),
  );

const football = (palette) =>
  ball(
    WHITE,
    palette,
    polygon(5, 22, palette.main),
    times(5, (panel) =>
      place(
        { turn: panel * 72 },
        line('M0 -22 V-42 M19 -53 L44.5 -34.5', DARK_STEEL, 1.6),
        shape('M0 -41 L19 -53 L16 -64 Q0 -68 -16 -64 L-19 -53 Z', palette.main),
      ),
    ),
  );

const volleyball = (palette) =>
  ball(
    WHITE,
    palette,
    times(3, (side) =>
      place(
        { turn: side * 120 },
        shape('M0 0 Q-16 -34 0 -66 A66 66 0 0 1 33 -57.2 Q10 -26 20 2 Z', palette.main),
        shape('M20 2 Q10 -26 33 -57.2 A66 66 0 0 1 55 -36.5 Q36 -18 40 12 Z', COLOURS.yellow),
      ),
    ),
    times(3, (side) =>
      place(
        { turn: side * 120 },
        line('M0 0 Q-16 -34 0 -66 M20 2 Q10 -26 33 -57.2 M40 12 Q36 -18 55 -36.5', RULE, 1.5),
      ),
    ),
  );

const yogaMat = ({ main, dark, light, accent, variant }) => [
  shape('M-52 4 H68 L88 62 H-72 Z', main),
  shape('M-72 62 H88 V67 H-72 Z', dark),
  choose(variant, [
    line('M-52 52 H70 M-48 42 H66', light, 2.5),
    place(
      { x: 8, y: 56 },
      [-60, -30, 0, 30, 60].map((turn) =>
        place({ turn }, shape('M0 0 Q-9 -14 0 -28 Q9 -14 0 0 Z', accent)),
      ),
    ),
  ]),
  ellipse(62, -14, 20, 32, dark),
  rect(-56, -46, 118, 64, dark),
  rect(-56, -46, 124, 12, main, 6),
  rect(26, -47, 9, 66, INK, 2),
  ellipse(-56, -14, 24, 32, light),
  line(
    'M-56 -14 c5 0 5 -9 0 -9 c-11 0 -11 20 0 20 c17 0 17 -31 0 -31 c-23 0 -23 44 0 44',
    dark,
    2.5,
  ),
];

export const SPORTS_THINGS = {
  'cricket-ball': cricketBall,
  'tennis-ball': tennisBall,
  football,
  volleyball,
  'yoga-mat': yogaMat,
};
