// Requests made from the OpenAPI document: mostly sensible, so that they get past validation, and
// spoilt in a few places.
import { seededRandom } from '../../sample/random.js';

const nested = (depth) => (depth === 0 ? [] : [nested(depth - 1)]);

const BAD_TEXT = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\r\nset-cookie: a=b',
    '\u202e',
    '😀'.repeat(30),
    'क्षि',
    'İß',
  ],
  ...['x'.repeat(61), 'x'.repeat(3000), '%', '_', '\\', '(', "' or 1=1 --", '<script>', '=1+1'],
  ...['__proto__', 'constructor', 'toString', '../../package.json', 'javascript:alert(1)', 'null'],
  ...[
    '-1',
    '0',
    '1e999',
    '99999999999999999999',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
  ],
];
const ODD_WORDS = ['Text', 'कलम', 'قلم', '笔', '😀', '<b>', '="a",', '\u202e', '(\\', 'a\nb'];
const BAD_NUMBERS = [0, -1, 0.5, 2 ** 31, 1e15, 2 ** 53 - 1, 2 ** 53, -1e308];
const BAD_SHAPES = [null, true, [], {}, [null], { constructor: 1 }, { length: 1e9 }, nested(200)];
const BAD_VALUES = [...BAD_TEXT, ...BAD_NUMBERS, ...BAD_SHAPES, undefined];

const BAD_BODIES = [
  ...[
    '',
    '{',
    'null',
    '[]',
    '"text"',
    '1e999',
    '{"__proto__":{"role":"staff"}}',
    '['.repeat(100_000),
  ],
  ...['a=1&a=2&reference=%00', '%PDF-1.7\n%%EOF', 'PK\x03\x04', 'SKU,Name\n"a,\0'],
].map((text) => Buffer.from(text));
const CONTENT_TYPES = [
  ...['application/json', 'application/json', 'application/x-www-form-urlencoded', 'text/plain'],
  ...['application/pdf', 'multipart/form-data', 'nonsense'],
];

/** Adds each plain value within `data` to `known`, under the name of the field that holds it. */
export function learn(known, data, name) {
  if (Array.isArray(data)) data.forEach((item) => learn(known, item, name));
  else if (data && typeof data === 'object')
    for (const [field, value] of Object.entries(data)) learn(known, value, field);
  else if (data !== null) known.set(name, [...new Set([...(known.get(name) ?? []), data])]);
  return known;
}

/** `known` gives sensible values by field name, and `files` some sensible uploads. */
export function requestGenerator({ seed, known, files }) {
  const { next, between, pick } = seededRandom(seed);
  let spoilage;

  function sensibleObject({ properties = {}, required = [], additionalProperties }, name) {
    if (additionalProperties?.type ?? additionalProperties?.anyOf)
      return { [value({ type: 'string' }, 'productId')]: value(additionalProperties, name) };
    const chosen = Object.keys(properties).filter(
      (field) => required.includes(field) || next() < 0.4,
    );
    return Object.fromEntries(chosen.map((field) => [field, value(properties[field], field)]));
  }

  function sensible(schema, name) {
    if (schema.anyOf) return sensible(pick(schema.anyOf), name);
    if (schema.enum) return pick(schema.enum);
    const type = pick([schema.type].flat());
    if (type === 'null') return null;
    if (type === 'object') return sensibleObject(schema, name);
    if (type === 'array')
      return Array.from({ length: between(0, 3) }, () => value(schema.items, name));
    if (type === 'boolean') return next() < 0.8;
    if (type === 'string' && known.has(name)) return String(pick(known.get(name)));
    if (type === 'string') return `${pick(ODD_WORDS)} ${between(1, 1e6)}`;
    const { minimum = 0, maximum = 100 } = schema;
    if (next() < 0.15) return pick([minimum, maximum]);
    return known.has(name) ? pick(known.get(name)) : between(1, 50);
  }

  function value(schema, name) {
    if (next() >= spoilage) return sensible(schema, name);
    return pick(pick([BAD_VALUES, schema.type === 'string' ? BAD_TEXT : BAD_NUMBERS]));
  }

  const inUrl = (part) => encodeURIComponent(String(part).toWellFormed());

  function address({ path, parameters = [] }, ids) {
    const query = [];
    const headers = {};
    let pathname = path;
    for (const { name, in: place, required, schema } of parameters) {
      if (!required && next() < 0.6) continue;
      const text = inUrl(
        place === 'path' && name === 'id' && next() >= spoilage ? pick(ids) : value(schema, name),
      );
      if (place === 'path') pathname = pathname.replace(`{${name}}`, text || '%20');
      else if (place === 'header') headers[name] = text;
      // A long poll would only wait.
      else if (name !== 'waitSeconds' || !(text > 0)) query.push(`${name}=${text}`);
    }
    if (next() < spoilage) query.push(query[0] ?? '%ff=%');
    return { pathname, query, headers };
  }

  /** `{ pathname, query, headers, body }` for an operation, with one of `ids` for its `{id}`. */
  return function generate(operation, ids) {
    spoilage = pick([0, 0.1, 0.1, 0.4]);
    const request = address(operation, ids);
    if (operation.method === 'GET') return request;
    const schema = operation.requestBody?.content['application/json'].schema;
    if (next() < 0.15) {
      request.headers['content-type'] = pick(CONTENT_TYPES);
      return { ...request, body: pick(BAD_BODIES) };
    }
    if (schema) return { ...request, body: value(schema) };
    if (next() < 0.6) return request;
    request.headers['content-type'] = 'application/octet-stream';
    const body = Buffer.from(pick(files));
    const start = between(0, body.length - 4);
    return { ...request, body: spoilage ? body.fill(between(0, 255), start, start + 4) : body };
  };
}
