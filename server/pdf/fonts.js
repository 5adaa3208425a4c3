import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import * as harfbuzz from 'harfbuzzjs';
import woff from 'woff2sfnt-sfnt2woff';

const { resolve } = createRequire(import.meta.url);

const scriptFace = (name, script) => ({
  family: `noto-sans-${name}`,
  subset: name,
  letters: new RegExp(`^\\p{Script_Extensions=${script}}`, 'u'),
  tall: true,
});
const plainFace = (subset) => ({ family: 'noto-sans', subset, letters: /^/, tall: false });

// In order of preference. A file is read only when some text needs it.
const FACES = [
  plainFace('latin'),
  scriptFace('devanagari', 'Devanagari'),
  scriptFace('bengali', 'Bengali'),
  scriptFace('gurmukhi', 'Gurmukhi'),
  scriptFace('gujarati', 'Gujarati'),
  scriptFace('oriya', 'Oriya'),
  scriptFace('tamil', 'Tamil'),
  scriptFace('telugu', 'Telugu'),
  scriptFace('kannada', 'Kannada'),
  scriptFace('malayalam', 'Malayalam'),
  scriptFace('arabic', 'Arabic'),
  scriptFace('ol-chiki', 'Ol_Chiki'),
  scriptFace('meetei-mayek', 'Meetei_Mayek'),
  plainFace('latin-ext'),
  plainFace('vietnamese'),
  plainFace('greek'),
  plainFace('cyrillic'),
];

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

const loaded = new Map();

function load({ family, subset, tall }, bold) {
  const name = `${family}-${subset}-${bold ? 700 : 400}`;
  if (!loaded.has(name)) {
    const path = resolve(`@fontsource/${family}/files/${name}-normal.woff`);
    const bytes = woff.toSfnt(readFileSync(path));
    const face = new harfbuzz.Face(new harfbuzz.Blob(bytes));
    const shaper = new harfbuzz.Font(face);
    // A PDF measures glyphs in thousandths of the type size.
    shaper.setScale(1000, 1000);
    loaded.set(name, { name, bytes, shaper, tall, codePoints: new Set(face.collectUnicodes()) });
  }
  return loaded.get(name);
}

export const latinFont = (bold) => load(FACES[0], bold);

/** The font that has all of a letter with its marks, or undefined. */
export function fontFor(grapheme, bold) {
  const needed = [...grapheme.replace(INVISIBLE, '')].map((char) => char.codePointAt(0));
  const face = FACES.find(
    (each) =>
      each.letters.test(grapheme) && needed.every((code) => load(each, bold).codePoints.has(code)),
  );
  return face && load(face, bold);
}
