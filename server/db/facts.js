import { randomBytes } from 'node:crypto';
import { StartError } from '../settings.js';
import { newId, upsert } from './rows.js';

const secret = () => randomBytes(32).toString('hex');

export async function readFacts(db) {
  const rows = await db.selectFrom('facts').selectAll().execute();
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

export const saveFacts = (tx, facts) =>
  upsert(
    tx,
    'facts',
    'name',
    Object.entries(facts).map(([name, value]) => ({ name, value })),
  );

/** The shop's `id`, `kind` and secrets. On the first start they are made, and `furnish(tx)` runs. */
export async function establishFacts(store, { demo }, furnish) {
  const kind = demo ? 'sample' : 'real';
  async function establish(tx) {
    const kept = await readFacts(tx.db);
    if (kept.id) return kept;
    const made = { id: newId(), kind, linkSecret: secret(), callbackSecret: secret() };
    await saveFacts(tx, made);
    await furnish(tx);
    return made;
  }
  // A later start writes nothing, so a shop whose disk is full can still open to be read.
  const found = await readFacts(store.db);
  const facts = found.id ? found : await store.write(establish);
  if (facts.kind !== kind) {
    throw new StartError(
      `This database belongs to a ${facts.kind} shop, so a ${kind} shop will not open it. Set another DATA_DIR or DATABASE_URL.`,
    );
  }
  return facts;
}
