// Text in any mix of scripts, wrapped to a width. A paragraph is a string or
// `{ text, size, bold, color, align }`; content is one paragraph or a list, whose blanks are skipped.
import createBidi from 'bidi-js';
import { drawRuns } from './glyphs.js';
import { graphemesOf, shapeWord } from './shape.js';
import { COLORS } from './theme.js';

const DEFAULT_SIZE = 9;
const LEADING = 1.32;
const TALL_LEADING = 1.62;
const SLACK = 0.01;
const ALIGNMENT = { left: 0, center: 0.5, right: 1 };
const RIGHT_TO_LEFT = /\p{Script=Arabic}/u;

const bidi = createBidi();

const widthOf = (runs) => runs.reduce((sum, run) => sum + run.width, 0);

/** Shapes a part of the paragraph, cut wherever the reading direction changes. */
function shapeRange({ text, bold, levels }, start, end) {
  if (!levels) return shapeWord(text.slice(start, end), bold);
  let cut = start + 1;
  while (cut < end && levels[cut] === levels[start]) cut++;
  const runs = shapeWord(text.slice(start, cut), bold, levels[start]);
  return cut < end ? [...runs, ...shapeRange({ text, bold, levels }, cut, end)] : runs;
}

/** Rule L2 of the Unicode bidirectional algorithm: reverse each stretch, from the deepest level up. */
function inVisualOrder(runs) {
  const ordered = [...runs];
  for (let level = Math.max(...runs.map((run) => run.level)); level > 0; level--) {
    for (let start = 0; start < ordered.length; start++) {
      let end = start;
      while (ordered[end]?.level >= level) end++;
      ordered.splice(start, end - start, ...ordered.slice(start, end).reverse());
      start = end;
    }
  }
  return ordered;
}

/** Where to cut a word that is wider than a whole line. */
function cutPoint(paragraph, start, end, room) {
  let cut = start;
  for (const grapheme of graphemesOf(paragraph.text.slice(start, end))) {
    const next = cut + grapheme.length;
    if (cut > start && widthOf(shapeRange(paragraph, start, next)) > room) break;
    cut = next;
  }
  return cut;
}

function wrap(text, bold, room) {
  const levels = RIGHT_TO_LEFT.test(text) && bidi.getEmbeddingLevels(text).levels;
  const paragraph = { text, bold, levels };
  const lines = [];
  for (let start = 0; start < text.length;) {
    const space = text.indexOf(' ', start);
    let end = space < 0 ? text.length : space;
    const line = lines.at(-1);
    let word = shapeRange(paragraph, start, end);
    const spaced = text[start - 1] === ' ' && [...shapeRange(paragraph, start - 1, start), ...word];
    if (spaced && line.width + widthOf(spaced) <= room) {
      line.runs.push(...spaced);
      line.width += widthOf(spaced);
    } else {
      if (widthOf(word) > room) {
        end = cutPoint(paragraph, start, end, room);
        word = shapeRange(paragraph, start, end);
      }
      lines.push({ runs: [...word], width: widthOf(word) });
    }
    start = text[end] === ' ' ? end + 1 : end;
  }
  return levels ? lines.map((line) => ({ ...line, runs: inVisualOrder(line.runs) })) : lines;
}

/** Measures content within `width`. The result has its own `width` and `height`, for `drawBlock`. */
export function layOut(content, width = Infinity, style = {}) {
  const block = { lines: [], width: 0, height: 0, boxWidth: width };
  for (const paragraph of Array.isArray(content) ? content : [content]) {
    if (!paragraph) continue;
    const own = typeof paragraph === 'string' ? { text: paragraph } : paragraph;
    const size = (own.size ?? style.size ?? DEFAULT_SIZE) * (style.scale ?? 1);
    const bold = own.bold ?? style.bold ?? false;
    const color = own.color ?? style.color ?? COLORS.text;
    const align = own.align ?? style.align ?? 'left';
    const tidy = own.text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
    for (const line of wrap(tidy, bold, ((width + SLACK) * 1000) / size)) {
      const height = size * (line.runs.some((run) => run.font.tall) ? TALL_LEADING : LEADING);
      const lineWidth = (line.width * size) / 1000;
      const baseline = block.height + height / 2 + size * 0.34;
      block.lines.push({ runs: line.runs, width: lineWidth, baseline, size, color, align });
      block.width = Math.max(block.width, lineWidth);
      block.height += height;
    }
  }
  return block;
}

/** Like `layOut`, in type made as much smaller as it takes to stay within `height`. */
export function layOutWithin(content, width, height, style = {}) {
  for (let scale = style.scale ?? 1; ; scale *= 0.92) {
    const block = layOut(content, width, { ...style, scale });
    if (block.height <= height) return block;
  }
}

/** Draws a block with its top left corner at `x`, `y`, and gives the `y` below it. */
export function drawBlock(doc, block, x, y) {
  for (const { runs, width, baseline, size, color, align } of block.lines) {
    const indent = align === 'left' ? 0 : (block.boxWidth - width) * ALIGNMENT[align];
    doc.fillColor(color);
    drawRuns(doc, runs, x + indent, y + baseline, size);
  }
  return y + block.height;
}

export const drawText = (doc, content, x, y, width, style) =>
  drawBlock(doc, layOut(content, width, style), x, y);
