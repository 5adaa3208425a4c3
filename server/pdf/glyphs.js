// Writes shaped runs as PDF text operators. pdfkit has no public way to take glyphs that are shaped
// already, so this file, and no other, reaches into its embedded fonts.
const documents = new WeakMap();

const hex = (code) => code.toString(16).padStart(4, '0');
const round = (number) => Math.round(number * 100) / 100;
const codePointsOf = (text) => Array.from(text, (char) => char.codePointAt(0));

/** Tells a reader what the glyphs spell, where their order or number is not that of the letters. */
const spelled = (text, operators) =>
  `/Span <</ActualText <feff${Buffer.from(text, 'utf16le').swap16().toString('hex')}>>> BDC ${operators} EMC`;

function showGlyphs(embedded, font, clusters) {
  let shown = '[';
  for (const { glyphs, text } of clusters) {
    // Readers that ignore ActualText map glyph by glyph: a letter's own glyph stands for it, and
    // a conjunct for whatever letters remain.
    const letters = codePointsOf(text);
    const ownGlyphs = letters.map((code) => font.shaper.nominalGlyph(code));
    const joined = letters.filter((_, at) => !glyphs.some(({ id }) => id === ownGlyphs[at]));
    for (const { id, xAdvance, xOffset, yOffset } of glyphs) {
      const code = embedded.subset.includeGlyph(id);
      const own = ownGlyphs.indexOf(id);
      const stands = own >= 0 ? [letters[own]] : joined.splice(0);
      embedded.unicode[code] ??= stands.length > 0 ? stands : [0x200b];
      embedded.widths[code] ??= font.shaper.glyphHAdvance(id);
      const after = embedded.widths[code] - xAdvance + xOffset;
      const glyph = `${xOffset ? -xOffset : ''}<${hex(code)}>${after ? `${after} ` : ''}`;
      shown += yOffset ? `]TJ ${yOffset / 1000} Ts [${glyph}]TJ 0 Ts [` : glyph;
    }
  }
  return `${shown}]TJ`;
}

function showRun(embedded, { font, text, drawn, clusters, level }) {
  const show = (some) => showGlyphs(embedded, font, some);
  if (level % 2 === 1) return clusters.map((one) => spelled(one.text, show([one]))).join(' ');
  return font.tall || drawn !== text ? spelled(text, show(clusters)) : show(clusters);
}

/** Draws runs from left to right on one baseline, in the document's fill colour. */
export function drawRuns(doc, runs, x, baseline, size) {
  if (!documents.has(doc)) documents.set(doc, { fonts: new Map(), shown: new Map() });
  const { fonts, shown } = documents.get(doc);
  let operators = `BT ${round(size)} 0 0 ${round(-size)} ${round(x)} ${round(baseline)} Tm`;
  let current;
  for (const run of runs) {
    if (!fonts.has(run.font)) fonts.set(run.font, doc.font(run.font.bytes)._font);
    const embedded = fonts.get(run.font);
    if (embedded !== current) {
      doc.page.fonts[embedded.id] ??= embedded.ref();
      operators += ` /${embedded.id} 1 Tf`;
      current = embedded;
    }
    if (!shown.has(run)) shown.set(run, showRun(embedded, run));
    operators += ` ${shown.get(run)}`;
  }
  doc.addContent(`${operators} ET`);
}
