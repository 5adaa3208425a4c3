import assert from 'node:assert/strict';
import { test } from 'node:test';
import PDFDocument from 'pdfkit';
import drawSvg from 'svg-to-pdfkit';
import { drawArt } from '../sample/art/index.js';
import { generateCatalogue } from '../sample/catalogue.js';

const { brands, products } = generateCatalogue();
const paths = new Set([
  ...brands.map(({ logoUrl }) => logoUrl),
  ...products.flatMap(({ images }) => images),
]);

test('every picture and logo is drawn, in plain shapes alone', () => {
  const elements = new Set();
  for (const path of paths) {
    const picture = drawArt(path);
    assert.ok(picture, path);
    assert.doesNotMatch(picture, /undefined|NaN|null|false|>[^<]/, path);
    for (const [, name] of picture.matchAll(/<(\w+)/g)) elements.add(name);
  }
  assert.deepEqual([...elements].sort(), ['circle', 'ellipse', 'g', 'path', 'rect', 'svg']);
});

test('a PDF takes each kind of picture without a warning', () => {
  const byKind = new Map([...paths].map((path) => [path.replace(/-\w+-(pack)?\d+/, '$1'), path]));
  const document = new PDFDocument();
  const warnings = [];
  for (const path of byKind.values()) {
    drawSvg(document, drawArt(path), 0, 0, { warningCallback: (text) => warnings.push(text) });
  }
  assert.ok(byKind.size > 100);
  assert.deepEqual(warnings, []);
});

test('kind, colour, design and pack each change the picture', () => {
  const names = [
    'gel-pen-blue-1',
    'ball-pen-blue-1',
    'gel-pen-red-1',
    'gel-pen-blue-2',
    'gel-pen-blue-pack1',
  ];
  const pictures = names.map((name) => drawArt(`/art/products/${name}.svg`));
  assert.equal(new Set(pictures.filter(Boolean)).size, names.length);
});

test('any other path has no picture', () => {
  for (const path of [
    '/art/products/teapot-blue-1.svg',
    '/art/products/constructor-blue-1.svg',
    '/art/products/gel-pen-constructor-1.svg',
    '/art/products/gel-pen-blue-12.svg',
    '/art/logos/abc-blue-1.svg',
    '/art/logos/a-blue-pack1.svg',
    '/art/../package.json',
  ]) {
    assert.equal(drawArt(path), null, path);
  }
});
