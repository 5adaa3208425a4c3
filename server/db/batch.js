// Runs the writes that share a transaction, each all or nothing. A job is `{ work, owner, resolve, reject }`.
import { CompiledQuery } from 'kysely';

const SAVEPOINT = CompiledQuery.raw('savepoint work');
const UNDO = CompiledQuery.raw('rollback to savepoint work');

const isRejected = ({ status }) => status === 'rejected';

function createReservations() {
  const reserved = new Map();
  return (name, amount, available) => {
    const total = (reserved.get(name) ?? 0) + amount;
    if (total > available) throw new Error(`Writes side by side want too much of ${name}.`);
    reserved.set(name, total);
  };
}

/** Runs `jobs` side by side in a savepoint, or one by one if any fails. */
async function attempt(tx, jobs) {
  const reserve = jobs.length > 1 ? createReservations() : () => {};
  const [marked, ...outcomes] = await Promise.allSettled([
    tx.db.executeQuery(SAVEPOINT),
    ...jobs.map(async ({ work }) => work({ ...tx, reserve })),
  ]);
  if (isRejected(marked)) throw marked.reason;
  const reasons = outcomes.filter(isRejected).map(({ reason }) => reason);
  if (reasons.length === 0) return jobs.map((job, at) => () => job.resolve(outcomes[at].value));
  // If the transaction is lost, everyone hears the database's reason, never one job's refusal.
  await tx.db
    .executeQuery(UNDO)
    .catch((error) => Promise.reject(reasons.find(({ code }) => code) ?? error));
  return jobs.length > 1 ? oneByOne(tx, jobs) : [() => jobs[0].reject(reasons[0])];
}

async function oneByOne(tx, jobs) {
  const answers = [];
  for (const job of jobs) answers.push(...(await attempt(tx, [job])));
  return answers;
}

/** Runs each owner's first job, then the rest. Gives a function for each job that answers it. */
export async function runBatch(tx, jobs) {
  const firsts = new Map();
  const rest = [];
  for (const job of jobs) {
    if (job.owner && !firsts.has(job.owner)) firsts.set(job.owner, job);
    else rest.push(job);
  }
  const answers = firsts.size > 0 ? await attempt(tx, [...firsts.values()]) : [];
  return [...answers, ...(await oneByOne(tx, rest))];
}
