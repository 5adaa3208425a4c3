import { COLOURS, darker, DARK_STEEL, GOLD, INK, KRAFT, PAPER, RULE, WHITE } from './colours.js';
import { lettering } from './lettering.js';
import { leaf, motif } from './motifs.js';
import { choose, circle, faint, line, place, rect, shadow, shape, times } from './shapes.js';

const ruled = (x, y, width, count, gap, colour = RULE) =>
  line(times(count, (row) => `M${x} ${y + row * gap} h${width}`).join(' '), colour, 1.6);

const nameLabel = (x, y) => [rect(x - 32, y, 64, 28, WHITE, 4), ruled(x - 24, y + 10, 48, 2, 9)];

/** A book with its page edges showing, leaning on a second one. */
const book = (cover, behind, ...front) => [
  place({ x: -8, turn: -11 }, rect(-54, -72, 108, 144, behind, 6)),
  place(
    { x: 6, turn: 4 },
    rect(-52, -68, 111, 144, RULE, 6),
    rect(-52, -69, 109, 143, PAPER, 6),
    rect(-54, -72, 108, 143, cover, 6),
    front,
  ),
];

const notebook = (palette) =>
  book(
    palette.main,
    palette.accent,
    rect(-54, -72, 11, 143, palette.dark, 3),
    motif(palette, { x: 5, y: -22, scale: 1.15 }),
    nameLabel(5, 28),
  );

const spiralNotebook = (palette) =>
  book(
    palette.main,
    palette.light,
    motif(palette, { x: 5, y: 22 }),
    nameLabel(5, -52),
    times(11, (coil) => [
      circle(-46, coil * 12.5 - 63, 2.6, palette.dark),
      line(`M-46 ${coil * 12.5 - 63} H-60`, '#E5E9F0', 3),
      line(`M-55 ${coil * 12.5 - 63} H-60`, DARK_STEEL, 3),
    ]),
  );

const ecoLeaf = (at) => place(at, leaf('#2F7D46', KRAFT));

const kraftNotebook = ({ main }) =>
  book(
    KRAFT,
    darker(KRAFT, 0.2),
    rect(-54, -72, 12, 143, main, 3),
    ecoLeaf({ x: 6, y: -22 }),
    nameLabel(5, 28),
  );

const register = ({ main, dark, light, variant }) =>
  book(
    main,
    dark,
    faint(
      0.5,
      times(30, (dot) =>
        circle(
          (dot % 5) * 17 - 24,
          Math.floor(dot / 5) * 23 - 58,
          choose(variant, [2, 4, 3]),
          light,
        ),
      ),
    ),
    rect(-54, -72, 20, 143, INK, 3),
    shape('M30 -72 H54 V-48 Z M30 71 H54 V47 Z', INK),
    rect(-24, -38, 68, 44, WHITE, 3),
    lettering('REGISTER', 10, -26, 7, INK),
    ruled(-16, -12, 52, 2, 9),
  );

const diary = ({ main, dark, light, accent, variant }) => [
  shape('M-16 60 V90 L-10 84 L-4 90 V60 Z', accent),
  book(
    main,
    dark,
    line('M-42 -64 H46 V63 H-42 Z', light, 0.8),
    lettering('DIARY', -2, -28, 11, GOLD),
    line('M-20 -12 H16', GOLD, 1.5),
    choose(variant, [
      rect(34, -72, 7, 143, dark),
      [rect(20, 4, 40, 22, dark, 8), circle(32, 15, 5, GOLD)],
    ]),
  ),
];

const drawingBook = (palette) =>
  place(
    { turn: -6 },
    rect(-76, -52, 156, 112, RULE, 5),
    rect(-78, -56, 156, 112, palette.main, 5),
    rect(-66, -38, 132, 82, WHITE, 4),
    circle(38, -16, 12, COLOURS.yellow),
    shape('M-66 44 V26 Q-30 0 4 24 Q36 6 66 22 V44 Z', '#6CC46F'),
    rect(-40, -2, 32, 28, palette.accent),
    shape('M-46 -1 L-24 -24 L-2 -1 Z', COLOURS.red),
    rect(-29, 10, 10, 16, palette.dark),
    times(12, (coil) => line(`M${coil * 12 - 66} -61 v12`, DARK_STEEL, 3)),
  );

const reamOf = (wrapper, band, emblem) => [
  shadow(68, 82),
  [38, 10].map((top) => [
    shape(`M42 ${top} L80 ${top - 72} v26 L42 ${top + 27} Z`, darker(wrapper, 0.3)),
    rect(-82, top, 124, 27, darker(wrapper, 0.12), 2),
    rect(-68, top + 7, 44, 13, WHITE, 2),
    lettering('500', -46, top + 13.5, 7, INK),
  ]),
  shape('M-82 10 L-44 -62 H80 L42 10 Z', wrapper),
  shape('M-72.5 -8 L-53.5 -44 H70.5 L51.5 -8 Z', band),
  emblem,
];

const ream = ({ main, dark }) => reamOf(main, WHITE, lettering('PAPER', 0, -26, 16, dark));

const kraftReam = () =>
  reamOf(KRAFT, PAPER, [
    ecoLeaf({ x: -36, y: -26, scale: 0.52 }),
    lettering('PAPER', 19, -26, 12, '#2F7D46'),
  ]);

const envelope = ({ main, variant }) => [
  place(
    { x: 2, y: -20, turn: 8 },
    rect(-72, -42, 144, 84, darker(main, 0.14), 4),
    rect(44, -34, 20, 22, choose(variant, [COLOURS.red, COLOURS.blue]), 2),
  ),
  place(
    { y: 18, turn: -7 },
    rect(-77, -45, 154, 90, darker(main, 0.22), 5),
    rect(-76, -44, 152, 88, main, 4),
    line('M-73 41 L-16 0 M73 41 L16 0', darker(main, 0.16), 1.5),
    shape('M-75 -43 H75 L0 14 Z', darker(main, 0.1)),
  ),
];

const stickyNotes = ({ main, dark, light }) => [
  place({ x: -8, y: 4, turn: -12 }, rect(-58, -58, 116, 116, light, 3)),
  place(
    { x: 6, turn: 5 },
    rect(-58, -54, 118, 118, dark, 3),
    shape('M-58 -58 H58 V32 L32 58 H-58 Z', main),
    shape('M58 32 L32 58 V32 Z', light),
    line('M-40 -28 l5 5 l9 -11 M-14 -28 H36 M-40 0 l5 5 l9 -11 M-14 0 H26', INK, 3),
  ),
];

const boxFile = ({ main, dark, accent }) => [
  shadow(78, 74),
  shape('M2 -76 L68 -60 V62 L2 76 Z', dark),
  [-66, -20].map((x) => [
    rect(x, -76, 44, 152, main, 4),
    rect(x + 8, -62, 28, 68, WHITE, 3),
    rect(x + 8, -62, 28, 12, accent, 3),
    ruled(x + 13, -38, 18, 4, 10),
    circle(x + 22, 38, 11, RULE),
    circle(x + 22, 38, 7, INK),
    rect(x, 70, 44, 6, DARK_STEEL, 2),
  ]),
];

const flatFile = (cover, ...front) =>
  place(
    { turn: -5 },
    rect(-56, -74, 118, 150, darker(cover, 0.2), 5),
    place({ turn: 3 }, rect(-44, -76, 102, 140, WHITE, 2)),
    shape('M-58 -72 H50 V-20 L42 -12 V76 H-58 Z', cover),
    line('M-46 -70 V74', darker(cover, 0.2), 2),
    rect(-34, -52, 70, 46, WHITE, 3),
    lettering('FILE', 1, -39, 10, INK),
    ruled(-26, -24, 54, 2, 9),
    front,
  );

const buttonFolder = ({ main, dark, light }) =>
  place(
    { turn: -8 },
    rect(-78, -54, 156, 110, light, 7),
    rect(-66, -40, 132, 86, WHITE, 2),
    ruled(-54, 12, 108, 3, 11, DARK_STEEL),
    faint(0.5, rect(-78, -54, 156, 110, main, 7)),
    shape('M-78 -48 Q-78 -54 -72 -54 H72 Q78 -54 78 -48 V-22 L0 6 L-78 -22 Z', main),
    circle(0, -10, 9, dark),
    circle(0, -10, 6, WHITE),
  );

const displayFolder = ({ main, dark, accent }) => [
  [16, 9].map((turn) =>
    place({ x: 10, turn }, rect(-50, -68, 104, 136, RULE, 4), rect(-48, -66, 100, 132, WHITE, 3)),
  ),
  place(
    { x: -8, turn: -4 },
    rect(-56, -72, 110, 146, main, 7),
    rect(-56, -72, 18, 146, dark, 5),
    rect(-52, -48, 10, 64, WHITE, 2),
    shape('M-38 44 Q10 50 54 8 V22 Q10 62 -38 52 Z', accent),
    nameLabel(8, -46),
  ),
];

export const BOOKS = {
  notebook,
  'spiral-notebook': spiralNotebook,
  'kraft-notebook': kraftNotebook,
  'drawing-book': drawingBook,
  register,
  diary,
  ream,
  'kraft-ream': kraftReam,
  envelope,
  'sticky-notes': stickyNotes,
  'box-file': boxFile,
  'flat-file': ({ main, dark }) => flatFile(main, ruled(-30, 24, 58, 3, 13, dark)),
  'kraft-file': () => flatFile(KRAFT, ecoLeaf({ y: 34, scale: 0.8 })),
  'button-folder': buttonFolder,
  'display-folder': displayFolder,
};
