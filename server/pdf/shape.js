// Turns words into glyphs with HarfBuzz, the shaper of browsers and Android. The one inside pdfkit
// joins some Bengali and Kannada letters differently.
import * as harfbuzz from 'harfbuzzjs';
import { LRUCache } from 'lru-cache';
import { fontFor, latinFont } from './fonts.js';

const ASCII = /^[ -~]*$/;
const EMOJI = /[\p{Extended_Pictographic}\p{Regional_Indicator}]/u;
const NO_LIGATURES = [harfbuzz.Feature.fromString('-liga')];

const segmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });
const buffer = new harfbuzz.Buffer();
const shapedWords = new LRUCache({ max: 5000 });

export const graphemesOf = (text) => Array.from(segmenter.segment(text), (part) => part.segment);

/** What to draw for a grapheme: itself, its plain form (𝐀 is A), a gap for an emoji, or else �. */
function drawable(grapheme, bold) {
  for (const drawn of [grapheme, grapheme.normalize('NFKC')]) {
    const font = fontFor(drawn, bold);
    if (font) return { font, drawn };
  }
  return { font: latinFont(bold), drawn: EMOJI.test(grapheme) ? ' ' : '\ufffd' };
}

function splitByFont(word, bold) {
  if (ASCII.test(word)) return [{ font: latinFont(bold), text: word, drawn: word }];
  const parts = [];
  for (const text of graphemesOf(word)) {
    const { font, drawn } = drawable(text, bold);
    const last = parts.at(-1);
    if (last?.font === font) {
      last.text += text;
      last.drawn += drawn;
    } else parts.push({ font, text, drawn });
  }
  return parts;
}

/** Glyphs from left to right, grouped by the letters that they draw together. */
function clustersOf({ font, drawn }, rightToLeft) {
  buffer.reset();
  buffer.addText(drawn);
  buffer.guessSegmentProperties();
  buffer.setDirection(rightToLeft ? harfbuzz.Direction.RTL : harfbuzz.Direction.LTR);
  harfbuzz.shape(font.shaper, buffer, font.tall ? undefined : NO_LIGATURES);
  const positions = buffer.getGlyphPositions();
  const clusters = [];
  buffer.getGlyphInfos().forEach(({ codepoint: id, cluster: start }, index) => {
    const { xAdvance, xOffset, yOffset } = positions[index];
    const glyph = { id, xAdvance, xOffset, yOffset };
    if (clusters.at(-1)?.start === start) clusters.at(-1).glyphs.push(glyph);
    else clusters.push({ start, glyphs: [glyph] });
  });
  return clusters.map(({ start, glyphs }, index) => ({
    glyphs,
    text: drawn.slice(start, clusters[index + (rightToLeft ? -1 : 1)]?.start),
  }));
}

/**
 * A word as runs of one font each, in reading order: `{ font, text, drawn, clusters, width, level }`.
 * Widths are thousandths of the type size. An odd bidirectional `level` reads from right to left.
 */
export function shapeWord(word, bold, level = 0) {
  const key = `${bold ? 'b' : 'r'}${level} ${word}`;
  let runs = shapedWords.get(key);
  if (!runs) {
    runs = splitByFont(word, bold).map((part) => {
      const clusters = clustersOf(part, level % 2 === 1);
      let width = 0;
      for (const { glyphs } of clusters) for (const glyph of glyphs) width += glyph.xAdvance;
      return { ...part, clusters, width, level };
    });
    shapedWords.set(key, runs);
  }
  return runs;
}
