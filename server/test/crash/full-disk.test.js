import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { actorsFor } from '../support/actors.js';
import { apiClient, assertRefused } from '../support/client.js';
import { cleanUp, scratchFolder, startServer } from '../support/processes.js';
import { assertNothingLost, openTrade } from '../support/trade.js';

after(cleanUp);

test('on a disk that fills up, writes are refused clearly until there is room', async (t) => {
  if (process.env.TEST_POSTGRES_URL) return t.skip('the disk is that of SQLite');
  const disk = scratchFolder();
  if (spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=64m', 'tmpfs', disk]).status !== 0)
    return t.skip('only root on Linux can mount a small disk');
  t.after(() => spawnSync('umount', ['--lazy', disk]));

  const env = { DATA_DIR: disk };
  let server = await startServer('demo', env);
  const books = await openTrade(await actorsFor(server.url), 4);
  const call = (client, ...request) => apiClient(server.url, client.token).send(...request);

  const ballast = path.join(disk, 'ballast');
  assert.throws(() => fs.writeFileSync(ballast, Buffer.alloc(64 * 1024 ** 2)), { code: 'ENOSPC' });

  let recovered;
  async function recover() {
    const [buyer] = books.buyers;
    assert.equal((await call(buyer, 'GET', '/orders')).status, 200);
    await server.stop('SIGKILL');
    server = await startServer('demo', env);
    assert.equal((await call(buyer, 'GET', '/products?q=pen')).status, 200);
    fs.rmSync(ballast);
  }

  // Calls take turns, so that none is under way while the server restarts on the full disk.
  let turn = Promise.resolve();
  const send = (...request) =>
    (turn = turn.then(async () => {
      const answer = await call(...request);
      if (answer.status < 500) return answer;
      assert.match(assertRefused(answer, 503, 'unavailable').message, /disk is full/);
      await recover();
      recovered = books.acknowledged.size;
      return call(...request);
    }));

  await books.trade(send, (round) => round < 5000 && !(books.acknowledged.size > recovered + 10));
  assert.ok(recovered >= 0, 'the disk must have filled');
  await assertNothingLost(env, books);
});
