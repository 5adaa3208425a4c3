import fs from 'node:fs';
import path from 'node:path';
import { iso } from '#rules/time.js';
import { openDatabase, openExistingDatabase } from '../db/connect.js';
import { saveFacts } from '../db/facts.js';
import { schemaVersion } from '../db/migrate.js';
import { StartError } from '../settings.js';
import { copyTables, tablesOf } from './copy-tables.js';

function refuseToOverwrite(file) {
  if (fs.existsSync(file)) throw new StartError(`${file} already exists. Name a new file.`);
}

async function copyInto(file, shop) {
  const backup = await openDatabase({ file, standalone: true }, await schemaVersion(shop));
  try {
    const tables = await tablesOf(backup);
    // One snapshot of every table, which keeps nobody from writing.
    const snapshot = shop
      .transaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only');
    await backup.transaction().execute(async (to) => {
      const backedUpAt = iso(Date.now());
      await snapshot.execute((from) => copyTables(tables, from, to));
      await saveFacts({ db: to }, { backedUpAt });
    });
  } finally {
    await backup.destroy();
  }
}

/** Copies the shop in `storage` to `file`, which appears only once it is whole and on disk. */
export async function takeBackup(storage, file) {
  refuseToOverwrite(file);
  // A missing folder may be a disk that is not mounted, so it is not made.
  const folder = path.dirname(file);
  if (!fs.existsSync(folder)) throw new StartError(`The folder ${folder} does not exist.`);
  const shop = await openExistingDatabase({ ...storage, streaming: true });
  let scratch;
  const tidy = () => scratch && fs.rmSync(scratch, { recursive: true, force: true });
  process.once('exit', tidy);
  try {
    scratch = fs.mkdtempSync(path.join(folder, '.unfinished-backup-'));
    const copy = path.join(scratch, 'shop.sqlite');
    await copyInto(copy, shop);
    refuseToOverwrite(file);
    fs.renameSync(copy, file);
  } finally {
    tidy();
    await shop.destroy();
  }
}
