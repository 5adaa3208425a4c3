import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { MINUTE } from '#rules/time.js';
import { streamFile } from '../files/files.js';
import { dropAbandonedFiles, saveLargeFile } from '../files/large-files.js';
import { startShop } from './support/shop.js';

const { shop, clock, close } = await startShop();
after(close);
const { store } = shop;

const FILE = randomBytes(3.5 * 2 ** 20);
const giveId = (_tx, fileId) => fileId;
const chunkCount = async () =>
  (await store.db.selectFrom('fileChunks').select('fileId').execute()).length;

/** An upload that stops after some `writes`, as in a process that died or hangs, until `resume()`. */
const stalledUpload = (writes) =>
  new Promise((stalled) => {
    async function write(work) {
      if (writes-- === 0) await new Promise((resume) => stalled({ resume, saving }));
      return store.write(work);
    }
    const saving = saveLargeFile({ write }, FILE, giveId);
  });

async function sweepAfter(minutes) {
  clock.set(Date.now() + minutes * MINUTE);
  await Promise.all([dropAbandonedFiles(shop), dropAbandonedFiles(shop)]);
}

test('what a crashed upload left is removed after an hour, and finished files stay', async () => {
  const finished = await saveLargeFile(store, FILE, giveId);
  const before = await chunkCount();
  await stalledUpload(2);
  await sweepAfter(59);
  assert.equal(await chunkCount(), before + 2);
  await sweepAfter(61);
  assert.equal(await chunkCount(), before);
  assert.ok(FILE.equals(await buffer(streamFile(store.db, finished))));
});

test('an upload that is swept while it hangs is refused, not kept with a part missing', async () => {
  const before = await chunkCount();
  for (const writes of [1, 4]) {
    const { resume, saving } = await stalledUpload(writes);
    await sweepAfter(61);
    resume();
    await assert.rejects(saving, /Send it again/);
    assert.equal(await chunkCount(), before);
  }
});

test('a file stays whole if its last write was kept but the answer was lost', async () => {
  let kept;
  async function write(work) {
    const fileId = await store.write(work);
    if (!fileId) return;
    kept = fileId;
    throw new Error('connection lost');
  }
  await assert.rejects(saveLargeFile({ write }, FILE, giveId), /connection lost/);
  assert.ok(FILE.equals(await buffer(streamFile(store.db, kept))));
});
