// Every write goes through here. Writes run one after another, across all processes, because each
// transaction first raises the `revision` counter and so holds its row. Writes that are waiting
// share a transaction, each inside its own savepoint, so that one sync to disk serves them all.
import { CompiledQuery } from 'kysely';
import { inPipeline } from './pipeline.js';
import { prepared } from './prepared.js';
import { count, readCounter } from './rows.js';

const WRITES_PER_COMMIT = 32;
const SAVEPOINT = CompiledQuery.raw('savepoint work');
const UNDO = CompiledQuery.raw('rollback to savepoint work');

/** Gives a function of `(db, revision)` that reads the rows of `table` changed after that revision. */
export const changedRows = (table, columns) =>
  prepared((db, revision) => {
    const changed = db.selectFrom(table).where('revision', '>', revision);
    return columns ? changed.select(columns) : changed.selectAll();
  });

const isRejected = ({ status }) => status === 'rejected';

/** Runs `jobs` side by side in a savepoint, or one by one if any fails. Gives a way to answer each. */
async function attempt(tx, jobs) {
  const [marked, ...outcomes] = await Promise.allSettled([
    tx.db.executeQuery(SAVEPOINT),
    ...jobs.map(async ({ work }) => work(tx)),
  ]);
  if (isRejected(marked)) throw marked.reason;
  const failed = outcomes.find(isRejected);
  if (!failed) return jobs.map((job, at) => () => job.resolve(outcomes[at].value));
  await tx.db.executeQuery(UNDO).catch(() => Promise.reject(failed.reason));
  if (jobs.length === 1) return [() => jobs[0].reject(failed.reason)];
  return attemptInTurn(
    tx,
    jobs.map((job) => [job]),
  );
}

async function attemptInTurn(tx, groups) {
  const answers = [];
  for (const jobs of groups) answers.push(...(await attempt(tx, jobs)));
  return answers;
}

/** Each owner's first job in one group, then every other job by itself. */
function grouped(jobs) {
  const byOwner = new Map();
  const alone = [];
  for (const job of jobs) {
    if (job.owner && !byOwner.has(job.owner)) byOwner.set(job.owner, job);
    else alone.push([job]);
  }
  return byOwner.size > 0 ? [[...byOwner.values()], ...alone] : alone;
}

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
    return { revision, answers: await attemptInTurn({ db: trx, stamp }, grouped(jobs)) };
  }

  async function commitWaiting() {
    await new Promise(setImmediate);
    const jobs = waiting.splice(0, WRITES_PER_COMMIT);
    if (waiting.length > 0) inTurn(commitWaiting);
    const stamped = new Set();
    try {
      const { revision, answers } = await inPipeline(db, (trx) => runAll(trx, jobs, stamped));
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
     *
     * Work that has an `owner` runs beside that of other owners, so it must change nothing that they
     * read. It may be undone and run again.
     */
    write: (work, { owner } = {}) =>
      new Promise((resolve, reject) => {
        if (waiting.push({ work, owner, resolve, reject }) === 1) inTurn(commitWaiting);
      }),

    /**
     * Calls `apply(rows)` with the rows of `table` that any process changes, at least once each.
     * `changedAfter(db, revision)` reads them.
     */
    watch(table, apply, changedAfter = changedRows(table)) {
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
