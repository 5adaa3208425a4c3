import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OverLimit, runInWorker, runWithinLimits } from '../workers.js';

const job = (source) => `data:text/javascript,${encodeURIComponent(`export default ${source}`)}`;
const DOUBLE = job('(number) => 2 * number');

test('a job that fails takes none of the waiting jobs with it', async () => {
  const failing = job('() => { throw new Error("broken") }');
  const [first, failed, last] = await Promise.allSettled([
    runInWorker(DOUBLE, 1),
    runInWorker(failing),
    runInWorker(DOUBLE, 2),
  ]);
  assert.deepEqual([first.value, failed.reason.message, last.value], [2, 'broken', 4]);
});

test('a job that never ends is ended', async () => {
  const endless = runWithinLimits(job('() => { for (;;); }'), null, { seconds: 1, megabytes: 400 });
  await Promise.all([
    assert.rejects(endless, OverLimit),
    runInWorker(DOUBLE, 3).then((result) => assert.equal(result, 6)),
  ]);
});
