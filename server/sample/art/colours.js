export const COLOURS = {
  black: '#2B303B',
  blue: '#2563EB',
  brown: '#B07A45',
  clear: '#A9CBD8',
  green: '#16A34A',
  grey: '#7B8494',
  lime: '#A3DC28',
  maroon: '#8C1D35',
  navy: '#1E3A78',
  orange: '#F97316',
  pink: '#F0559C',
  red: '#DC2626',
  silver: '#B4BCC8',
  sky: '#38B6F0',
  teal: '#0E9C94',
  violet: '#8250DF',
  white: '#F4F2EC',
  yellow: '#FACC15',
};

export const BRIGHT_COLOURS = ['blue', 'red', 'green', 'orange', 'teal', 'pink', 'sky', 'navy'];
export const LOGO_COLOURS = [
  'blue',
  'red',
  'green',
  'orange',
  'teal',
  'pink',
  'navy',
  'maroon',
  'black',
  'brown',
];

export const WHITE = '#FFFFFF';
export const INK = '#1F2430';
export const PAPER = '#FBFAF6';
export const RULE = '#CBD2DC';
export const STEEL = '#C3CAD5';
export const DARK_STEEL = '#8993A3';
export const GOLD = '#E2B34A';
export const WOOD = '#F1CF9F';
export const KRAFT = '#CFA672';
export const RAINBOW = ['red', 'orange', 'yellow', 'green', 'sky', 'blue', 'violet', 'pink'].map(
  (name) => COLOURS[name],
);

const ACCENTS = ['#FACC15', '#FDBA74', '#7DD3FC', '#FDE68A', '#A7F3D0'];

/** `amount` of the way from one colour to another. */
function mix(from, to, amount) {
  const channel = (colour, at) => parseInt(colour.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map((at) =>
    Math.round(channel(from, at) * (1 - amount) + channel(to, at) * amount),
  );
  return `#${Buffer.from(mixed).toString('hex')}`;
}

export const darker = (colour, amount = 0.25) => mix(colour, '#0B1020', amount);
export const lighter = (colour, amount = 0.4) => mix(colour, WHITE, amount);

/** What a drawing is given: its colour in four tones, a second colour, and its design's number. */
export function paletteOf(name, variant) {
  const main = COLOURS[name];
  return {
    main,
    dark: darker(main),
    light: lighter(main),
    pale: ['white', 'clear', 'silver'].includes(name) ? '#E4EAF2' : lighter(main, 0.88),
    accent: ACCENTS[variant % ACCENTS.length],
    variant,
  };
}
