import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { readSettings } from '../settings.js';
import { apiClient, assertRefused } from './support/client.js';
import {
  cleanUp,
  inDatabase,
  newStorage,
  REAL_SHOP,
  run,
  scratchFolder,
  startServer,
} from './support/processes.js';

after(cleanUp);

function assertFailsPlainly({ status, output }, message) {
  assert.match(output, message);
  assert.doesNotMatch(output, /^\s+at /m);
  assert.equal(status, 1);
}

test('a wrong command prints the usage', async () => {
  for (const args of [[], ['backup'], ['serve', '--port=1'], ['constructor']])
    assertFailsPlainly(await run(args), /^Usage:/);
  assert.equal((await run(['--help'])).status, 0);
});

test('a real shop names every missing setting, and makes no data', async () => {
  const cwd = scratchFolder();
  const result = await run(['serve'], { SELLER_NAME: ' ' }, { cwd });
  for (const name of Object.keys(REAL_SHOP))
    assertFailsPlainly(result, new RegExp(`${name} is not set`));
  assert.deepEqual(fs.readdirSync(cwd), []);
});

test('a wrong setting is named, without its value', () => {
  for (const [name, value] of [
    ['PORT', 'eighty'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '0.0.0.0/0'],
    ['PUBLIC_URL', 'shop.example.com'],
    ['PUBLIC_URL', 'https://example.com/wholesale'],
    ['DATABASE_URL', 'postgres://shop:pass/word@127.0.0.1/shop'],
    ['PAYMENT_CALLBACK_SECRET', 'hunter2'],
    ['SELLER_GSTIN', '29AAAAA'],
    ['STAFF_EMAILS', 'owner@example.com, nobody'],
  ]) {
    assert.throws(
      () => readSettings({ ...REAL_SHOP, [name]: value }, { demo: false }),
      ({ message }) =>
        message.includes(`  ${name}: `) &&
        !message.includes(`${value}\n`) &&
        !message.includes('pass/word'),
      `${name}=${value}`,
    );
  }
});

test('a database that cannot be opened is named, without its password', async () => {
  const socketFolder = encodeURIComponent(scratchFolder());
  const DATABASE_URL = `postgres://shop:hunter2@${socketFolder}/shop`;
  const unreachable = await run(['serve'], { ...REAL_SHOP, DATABASE_URL });
  assertFailsPlainly(unreachable, /^Cannot open the database at postgres:.*ENOENT/);
  assert.doesNotMatch(unreachable.output, /hunter2/);

  const DATA_DIR = scratchFolder();
  fs.writeFileSync(path.join(DATA_DIR, 'shop.sqlite'), 'Some other file. '.repeat(20));
  assertFailsPlainly(await run(['demo'], { DATA_DIR }), /shop\.sqlite: file is not a database/);
});

describe('a real shop', () => {
  let env, server, anyone;
  before(async () => {
    env = { ...REAL_SHOP, ...(await newStorage()) };
    server = await startServer('serve', env);
    anyone = apiClient(server.url);
  });

  test('starts with categories and pincodes, and nothing else', () =>
    inDatabase(env, async (db) => {
      const rowsIn = async (table) => (await db.selectFrom(table).selectAll().execute()).length;
      assert.ok((await rowsIn('categories')) > 20);
      assert.ok((await rowsIn('pincodes')) > 19_000);
      for (const table of ['users', 'brands', 'products', 'sections', 'orders'])
        assert.equal(await rowsIn(table), 0, table);
    }));

  test('has no demo route', async () => {
    const { demo, demoAccounts, name } = await anyone.get('/shop');
    assert.deepEqual([demo, demoAccounts, name], [false, [], 'Test Traders']);
    const signIn = await anyone.send('POST', '/auth/demo', { email: 'a@example.com' });
    assertRefused(signIn, 404, 'not_found');
    assertRefused(await anyone.send('GET', '/art/logo.svg'), 404, 'not_found');
    const { paths } = await anyone.get('/openapi.json');
    assert.deepEqual(
      Object.keys(paths).filter((route) => /demo|^\/art|sample/.test(route)),
      [],
    );
  });

  test('keeps its files from other users', { skip: !!process.env.TEST_POSTGRES_URL }, () => {
    const names = ['.', ...fs.readdirSync(env.DATA_DIR)];
    assert.ok(names.includes('shop.sqlite-wal'));
    for (const name of names)
      assert.equal(fs.statSync(path.join(env.DATA_DIR, name)).mode & 0o077, 0, name);
  });

  test('says so when its port is taken', async () => {
    const { port } = new URL(server.url);
    const second = await run(['serve'], { ...env, PORT: port });
    assertFailsPlainly(second, new RegExp(`Port ${port} is in use`));
  });

  test('is not opened as the sample shop', async () => {
    assertFailsPlainly(await run(['demo'], env), /belongs to a real shop/);
  });

  test('prints the callback secret that it made, and keeps it across a restart', async () => {
    const secret = (await run(['callback-secret'], env)).output.trim();
    assert.match(secret, /^[0-9a-f]{64}$/);
    assert.ok(!(await server.stop()).output.includes(secret));

    const gateway = apiClient((await startServer('serve', env)).url);
    const result = { orderId: 'none', status: 'paid', amountPaise: 100, reference: 'R1' };
    const signedWith = (key) =>
      gateway.send('POST', '/payments/callback', result, {
        'x-signature': createHmac('sha256', key).update(JSON.stringify(result)).digest('hex'),
      });
    assertRefused(await signedWith(secret), 404, 'not_found');
    assertRefused(await signedWith('another'), 401, 'unauthenticated');
  });
});

test('the sample shop prints its loopback address, and is not opened as a real shop', async () => {
  const env = await newStorage();
  const server = await startServer('demo', env);
  await apiClient(server.url).get('/health');
  const { status, output } = await server.stop('SIGINT');
  assert.match(output, /The sample shop is open at http:\/\/127\.0\.0\.1:\d+\/app\//);
  assert.equal(status, 0);
  assertFailsPlainly(await run(['serve'], { ...env, ...REAL_SHOP }), /belongs to a sample shop/);
});
