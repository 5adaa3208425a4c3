import { line, place } from './shapes.js';

const OVAL = 'M5 0 C-1.5 0 -1.5 14 5 14 C11.5 14 11.5 0 5 0 Z';
const BOWL = 'M1 14 V0 H5 C10.5 0 10.5 8 5 8 H1';

// Strokes on a grid 10 wide and 14 high.
const GLYPHS = {
  A: 'M0 14 L5 0 L10 14 M1.8 10 H8.2',
  B: 'M1 6.6 H5 C10 6.6 10 0 5 0 H1 V14 H5.5 C11 14 11 6.6 5 6.6',
  C: 'M9.5 1.5 C5 -2 0 1 0 7 C0 13 5 16 9.5 12.5',
  D: 'M1 0 V14 H3.5 C12 14 12 0 3.5 0 Z',
  E: 'M9 0 H1 V14 H9 M1 7 H7.5',
  F: 'M9 0 H1.5 V14 M1.5 7 H7.5',
  G: 'M9.5 1.5 C5 -2 0 1 0 7 C0 13 5 16 10 12.5 V7.5 H6',
  H: 'M0.5 0 V14 M9.5 0 V14 M0.5 7 H9.5',
  I: 'M5 0 V14 M2 0 H8 M2 14 H8',
  J: 'M4 0 H8.5 V9.5 C8.5 15.5 1 15.5 1 10.5',
  K: 'M1 0 V14 M9 0 L1 8.5 M4 6 L9.5 14',
  L: 'M1.5 0 V14 H9',
  M: 'M-0.5 14 V0 L5 9 L10.5 0 V14',
  N: 'M0.5 14 V0 L9.5 14 V0',
  O: OVAL,
  P: BOWL,
  Q: `${OVAL} M6 10 L10 15`,
  R: `${BOWL} M5 8 L9.5 14`,
  S: 'M9 1.5 C3 -3 -3 4.5 5 7 C13 9.5 7 17 1 12.5',
  T: 'M0 0 H10 M5 0 V14',
  U: 'M0.5 0 V9 C0.5 15.7 9.5 15.7 9.5 9 V0',
  V: 'M0 0 L5 14 L10 0',
  W: 'M-1.5 0 L1.5 14 L5 3 L8.5 14 L11.5 0',
  X: 'M0.5 0 L9.5 14 M9.5 0 L0.5 14',
  Y: 'M0 0 L5 8 L10 0 M5 8 V14',
  Z: 'M0.5 0 H9.5 L0.5 14 H9.5',
  0: OVAL,
  1: 'M3 2.5 L6 0 V14',
  2: 'M1 3 C2 -2 12 -0.5 8 6 L1 14 H9.5',
  4: 'M7.5 14 V0 L0 10 H10',
  5: 'M8.5 0 H2 L1.3 6 C12 2.5 12 17.5 1 13',
};
const ADVANCE = 14.5;

/** Capitals `height` high, centred on (x, y). */
export function lettering(text, x, y, height, colour) {
  const left = -(text.length * ADVANCE - (ADVANCE - 10)) / 2;
  const letters = [...text].map((letter, index) =>
    place({ x: left + index * ADVANCE, y: -7 }, line(GLYPHS[letter], colour, 2.6)),
  );
  return place({ x, y, scale: height / 14 }, letters);
}
