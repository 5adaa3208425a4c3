import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { actorsFor } from './support/actors.js';
import { pdfOf } from './support/pdf.js';
import {
  cleanUp,
  eventually,
  launch,
  newStorage,
  startServer,
  STATIONERY,
} from './support/processes.js';
import { auditBooks } from './support/trade.js';

after(cleanUp);

test('a stop finishes the order under way and ends long polls, and the log holds no secret', async () => {
  const env = { ...(await newStorage()), LOG_LEVEL: 'debug' };
  const server = await startServer('demo', env);
  const { addBuyer, addProduct, advance, anyone, staff } = await actorsFor(server.url);
  const [buyer, pen] = [await addBuyer(), await addProduct()];
  const shipped = await advance(await buyer.order([[pen, 20]]), 'shipped');
  const { pdfUrl } = await buyer.get(`/invoices/${shipped.id}`);
  await anyone.get(pdfUrl);
  await staff.post(`/staff/brands/${pen.brandId}/catalogues?title=Pens`, await pdfOf(['A-1']));
  await anyone.send('POST', '/auth/google', { idToken: 'a-google-token' });

  await buyer.post('/push-tokens', { token: 'a-device-token', platform: 'android' });
  const polling = buyer.get('/events?token=a-device-token&waitSeconds=50');
  const cart = await buyer.fill([[pen, 30]]);
  const placing = http.request(`${server.url}/orders`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${buyer.token}`,
      'content-type': 'application/json',
      'idempotency-key': 'under-way',
      expect: '100-continue',
    },
  });
  await once(placing, 'continue');

  // Twice, as under npm.
  server.stop('SIGINT');
  assert.deepEqual(await polling, { events: [] });
  server.stop('SIGINT');
  await eventually(() => anyone.get('/health').then(() => false, Boolean));
  const order = { addressId: buyer.profile.billingAddressId, paymentMethod: 'online' };
  placing.end(JSON.stringify({ ...order, expectedTotalPaise: cart.totalPaise }));
  const [answer] = await once(placing, 'response');
  assert.equal((await json(answer)).status, 'placed');

  const { status, output } = await server.ended;
  assert.equal(status, 0);
  assert.equal((await auditBooks(env, [pen])).length, 2);

  const log = output
    .split('\n')
    .filter((line) => line && !line.startsWith('The sample shop is open'))
    .map((line) => JSON.parse(line));
  assert.equal(log.at(-1).msg, 'stopped');
  const placed = log.findLast(({ path }) => path === '/orders');
  assert.deepEqual([placed.method, placed.status, placed.userId], ['POST', 200, buyer.userId]);
  assert.ok(log.some(({ path }) => path === new URL(pdfUrl).pathname));
  const secrets = [
    ...[buyer.token, staff.token, 'a-google-token', 'a-device-token'],
    new URL(pdfUrl).searchParams.get('signature'),
    ...(env.DATABASE_URL ? [new URL(env.DATABASE_URL).password] : []),
  ];
  assert.deepEqual(
    secrets.filter((secret) => output.includes(secret)),
    [],
  );
});

test('a log on a full disk neither ends the shop nor keeps it from stopping', async (t) => {
  if (!existsSync('/dev/full')) return t.skip('only Linux has /dev/full');
  const env = await newStorage();
  const first = await startServer('demo', env);
  await first.stop();

  const command = ['sh', '-c', 'exec "$@" > /dev/full', 'sh', ...STATIONERY];
  const server = launch(['demo'], { ...env, PORT: new URL(first.url).port }, { command });
  const { addBuyer, addProduct } = await eventually(() => actorsFor(first.url).catch(() => null));
  await (await addBuyer()).order([[await addProduct(), 20]]);
  server.stop();
  await eventually(() => server.child.exitCode === 0, 20);
});
