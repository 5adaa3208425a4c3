export const COLORS = {
  text: '#1C1C1E',
  muted: '#4B5563',
  blue: '#1D4ED8',
  tint: '#EFF6FF',
  panel: '#F3F4F6',
  rule: '#C4C9D1',
  white: '#FFFFFF',
};

// A4, in points. Content ends at `bottom`, and the page number goes below it.
const WIDTH = 595.28;
const HEIGHT = 841.89;
const MARGIN = 32;

export const PAGE = {
  width: WIDTH,
  height: HEIGHT,
  left: MARGIN,
  right: WIDTH - MARGIN,
  top: MARGIN,
  bottom: HEIGHT - 52,
  contentWidth: WIDTH - 2 * MARGIN,
};
