import assert from 'node:assert/strict';
import { test } from 'node:test';
import { layOut, layOutWithin } from '../pdf/text.js';

const runsOf = (text, style) => layOut(text, Infinity, style).lines[0].runs;
const glyphsOf = (runs) => runs.flatMap((run) => run.clusters.flatMap((one) => one.glyphs));

const NAMES = {
  latin: 'Café Łódź Nguyễn ₹',
  devanagari: 'श्री लक्ष्मी स्टेशनर्स',
  bengali: 'শ্রীকৃষ্ণ স্টেশনারি',
  gurmukhi: 'ਸ੍ਰੀ ਗੁਰੂ ਪੁਸਤਕ ਭੰਡਾਰ',
  gujarati: 'શ્રી કૃષ્ણ સ્ટેશનરી',
  oriya: 'ଶ୍ରୀ ଜଗନ୍ନାଥ ଷ୍ଟୋର',
  tamil: 'ஸ்ரீ முருகன் ஸ்டோர்ஸ்',
  telugu: 'శ్రీ లక్ష్మి స్టోర్స్',
  kannada: 'ಶ್ರೀ ಲಕ್ಷ್ಮೀ ಸ್ಟೋರ್ಸ್',
  malayalam: 'ശ്രീ കൃഷ്ണ സ്റ്റോഴ്‌സ്',
  arabic: 'کتاب گھر نئی دہلی',
  'ol-chiki': 'ᱥᱟᱱᱛᱟᱲᱤ',
  'meetei-mayek': 'ꯃꯤꯇꯩ',
};

for (const [script, name] of Object.entries(NAMES)) {
  test(`${script} has a glyph for every letter, plain and bold`, () => {
    for (const bold of [false, true]) {
      const runs = runsOf(name, { bold });
      assert.ok(runs[0].font.name.includes(script));
      assert.ok(runs.every((run) => run.drawn === run.text));
      assert.ok(glyphsOf(runs).every((glyph) => glyph.id !== 0));
    }
  });
}

test('consonants join, and a short i goes before its consonant', () => {
  assert.equal(glyphsOf(runsOf('क्ष')).length, 1);
  assert.equal(glyphsOf(runsOf('कि'))[1].id, glyphsOf(runsOf('क'))[0].id);
});

test('Urdu reads from the right inside a line that reads from the left', () => {
  const words = runsOf('Pen کتاب گھر 12 عدد blue').map((run) => run.text.trim());
  assert.deepEqual(words.filter(Boolean), ['Pen', 'عدد', '12', 'گھر', 'کتاب', 'blue']);
});

test('styled letters are drawn plain, an emoji as a gap and an unknown script as a mark', () => {
  const drawn = runsOf('𝐒𝐡𝐨𝐩👨‍👩‍👧文').map((run) => run.drawn);
  assert.equal(drawn.join(''), 'Shop \ufffd');
});

test('wrapping loses nothing and passes no edge, even without spaces', () => {
  const text = `${Object.values(NAMES).slice(0, 10).join(' ')} ${'W'.repeat(90)} ${'लक्ष्मी'.repeat(30)}`;
  const { lines, width } = layOut(text, 100);
  assert.ok(width <= 100.01);
  const kept = lines.flatMap((line) => line.runs.map((run) => run.text)).join('');
  assert.equal(kept.replaceAll(' ', ''), text.replaceAll(' ', ''));
});

test('text shrinks to stay within a box', () => {
  const block = layOutWithin('Gel pen '.repeat(50), 100, 40);
  assert.ok(block.height <= 40 && block.lines[0].size < 9);
});
