import { openExistingDatabase } from '../db/connect.js';
import { readFacts } from '../db/facts.js';
import { readDataSettings } from '../settings.js';

export async function printCallbackSecret() {
  const { storage, callbackSecret } = readDataSettings(process.env, { demo: false });
  if (callbackSecret) return console.log(callbackSecret);
  const db = await openExistingDatabase(storage);
  console.log((await readFacts(db).finally(() => db.destroy())).callbackSecret);
}
