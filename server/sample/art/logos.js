import { WHITE } from './colours.js';
import { lettering } from './lettering.js';
import { circle, line, place, polygon, rect, ring, shape } from './shapes.js';

// One for each design: a badge, on which the initials are drawn in white.
const BADGES = [
  ({ main, accent }) => [circle(0, 0, 88, main), ring(0, 0, 75, accent, 4)],
  ({ main, accent }) => [rect(-82, -82, 164, 164, main, 38), circle(54, -54, 12, accent)],
  ({ main, dark }) => [polygon(6, 96, dark), polygon(6, 82, main)],
  ({ main, accent }) => [
    shape('M0 -90 L76 -68 V10 Q76 66 0 94 Q-76 66 -76 10 V-68 Z', main),
    line('M-22 56 L0 68 L22 56', accent, 7),
  ],
  ({ main, dark }) => [
    shape('M-82 82 V0 Q-82 -82 0 -82 H82 V0 Q82 82 0 82 Z', main),
    shape('M-82 82 V44 L-44 82 Z', dark),
  ],
  ({ main, light }) => [polygon(32, 94, main, 82), ring(0, 0, 70, light, 3)],
  ({ main, accent }) => [
    place({ turn: 45 }, rect(-72, -72, 144, 144, accent, 24)),
    rect(-68, -68, 136, 136, main, 24),
  ],
  ({ main, accent }) => [
    shape('M-70 -84 H70 V90 L0 62 L-70 90 Z', main),
    rect(-70, -84, 140, 16, accent),
  ],
  ({ main, accent }) => [
    shape('M-60 -72 H94 L60 72 H-94 Z', main),
    shape('M-90 55 H64 L60 72 H-94 Z', accent),
  ],
  ({ main, light }) => [circle(12, 10, 80, light), circle(-4, -4, 80, main)],
  ({ main, accent }) => [
    shape('M-78 80 V-8 C-78 -112 78 -112 78 -8 V80 Z', main),
    line('M-40 60 H40', accent, 8),
  ],
  ({ main, accent }) => [
    shape('M-76 -84 H36 L76 -44 V84 H-76 Z', main),
    shape('M36 -84 L76 -44 H36 Z', accent),
  ],
];

export const logo = (initials, palette) => [
  BADGES[palette.variant](palette),
  lettering(initials, 0, 0, initials.length === 1 ? 66 : 46, WHITE),
];
