// Every write goes through here. Writes run one after another, across all processes, because each
// transaction first raises the `revision` counter and so holds its row. Writes that are waiting
// share a transaction, each inside its own savepoint, so that one sync to disk serves them all.
import { CompiledQuery } from 'kysely';
import { prepared } from './prepared.js';
import { count, readCounter } from './rows.js';

const WRITES_PER_COMMIT = 32;
const SAVEPOINT = CompiledQuery.raw('savepoint work');
const UNDO = CompiledQuery.raw('rollback to savepoint work');

export async function createStore(db) {
  const watchers = new Map();
  const waiting = [];
  let seen = await readCounter(db, 'revision');
  let turn = Promise.resolve();

  function inTurn(task) {
    const result = turn.then(task);
    turn = result.catch(() => {});
    return result;
  }

  // Later tables refer to earlier ones, so they are read first and applied last.
  async function follow(reader, revision, tables = watchers) {
    if (revision <= seen) return;
    const changes = [];
    for (const [table, { changedAfter, apply }] of [...watchers].reverse()) {
      if (!tables.has(table)) continue;
      const rows = await changedAfter(reader, seen);
      if (rows.length > 0) changes.unshift(() => apply(rows));
    }
    for (const applyChange of changes) applyChange();
    seen = revision;
  }

  async function runAll(trx, jobs, stamped) {
    const { revision } = await count({ db: trx }, { revision: 1 });
    await follow(trx, revision - 1);
    const stamp = (table) => {
      stamped.add(table);
      return revision;
    };
    const answers = [];
    for (const { work, resolve, reject } of jobs) {
      await trx.executeQuery(SAVEPOINT);
      try {
        const result = await work({ db: trx, stamp });
        answers.push(() => resolve(result));
      } catch (error) {
        await trx.executeQuery(UNDO).catch(() => Promise.reject(error));
        answers.push(() => reject(error));
      }
    }
    return { revision, answers };
  }

  async function commitWaiting() {
    await new Promise(setImmediate);
    const jobs = waiting.splice(0, WRITES_PER_COMMIT);
    if (waiting.length > 0) inTurn(commitWaiting);
    const stamped = new Set();
    try {
      const { revision, answers } = await db
        .transaction()
        .execute((trx) => runAll(trx, jobs, stamped));
      // The work is committed whatever happens now, and the next write or check reads what is missed.
      await follow(db, revision, stamped).catch(() => {});
      for (const answer of answers) answer();
    } catch (error) {
      for (const { reject } of jobs) reject(error);
    }
  }

  return {
    /** For reading outside a write. Inside one use `tx.db`: SQLite has a single connection. */
    db,

    /** Watchers have been given every change up to this one. */
    get revision() {
      return seen;
    },

    /**
     * Runs `work(tx)` all or nothing, and resolves once it is on disk and watchers have seen it.
     * `tx.stamp(table)` gives the value for the `revision` column of a watched table's changed rows.
     * The work must wait for nothing but its own queries.
     */
    write: (work) =>
      new Promise((resolve, reject) => {
        if (waiting.push({ work, resolve, reject }) === 1) inTurn(commitWaiting);
      }),

    /** Calls `apply(rows)` with the rows of `table` that any process changes, at least once each. */
    watch(table, apply) {
      const changedAfter = prepared((reader, revision) =>
        reader.selectFrom(table).selectAll().where('revision', '>', revision),
      );
      watchers.set(table, { changedAfter, apply });
    },

    /** Brings watchers up to date with other processes. */
    async catchUp() {
      const revision = await readCounter(db, 'revision');
      if (revision > seen) await inTurn(() => follow(db, revision));
    },

    close: () => inTurn(() => db.destroy()),
  };
}
