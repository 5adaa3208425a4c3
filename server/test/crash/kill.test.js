import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { actorsFor } from '../support/actors.js';
import { apiClient } from '../support/client.js';
import { cleanUp, eventually, newStorage, startServer } from '../support/processes.js';
import { assertNothingLost, openTrade } from '../support/trade.js';

const KILLS = process.env.TEST_POSTGRES_URL ? 12 : 50;

after(cleanUp);

test(`killed ${KILLS} times while ordering and shipping, the shop loses nothing`, async (t) => {
  const env = await newStorage();
  let server = await startServer('demo', env);
  let ready = Promise.resolve(server);
  const books = await openTrade(await actorsFor(server.url), 8);
  let [kills, cutShort] = [0, 0];

  /** Repeats a call that got no answer, as the app does. */
  async function send(client, ...request) {
    for (;;) {
      const called = await ready;
      try {
        return await apiClient(called.url, client.token).send(...request);
      } catch (error) {
        if (!called.child.killed) throw error;
        cutShort++;
      }
    }
  }

  async function killRepeatedly() {
    for (; kills < KILLS; kills++) {
      const before = books.acknowledged.size;
      await eventually(() => books.acknowledged.size > before);
      await sleep((kills * 37) % 400);
      ready = server.stop('SIGKILL').then(() => startServer('demo', env));
      server = await ready;
    }
  }

  await Promise.all([killRepeatedly(), books.trade(send, () => kills < KILLS)]);
  await assertNothingLost(env, books);
  assert.ok(cutShort >= KILLS, 'the kills must fall on calls under way');
  t.diagnostic(`${books.acknowledged.size} orders, ${cutShort} calls cut short`);
});
