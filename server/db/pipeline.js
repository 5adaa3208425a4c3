import { Kysely } from 'kysely';

const nothing = async () => {};

/** A Kysely instance that hands each statement to `connection` at once. */
function over(connection, executor) {
  const driver = {
    init: nothing,
    acquireConnection: async () => connection,
    releaseConnection: nothing,
    destroy: nothing,
  };
  return new Kysely({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => executor.adapter,
      createQueryCompiler: () => executor,
    },
  });
}

/**
 * Runs `work(db)` in a transaction whose statements do not wait for the answers to earlier ones, as
 * they would in Kysely's own. Those started together run in that order and share one round trip.
 */
export const inPipeline = (db, work) =>
  db.transaction().execute((trx) => {
    const executor = trx.getExecutor();
    return executor.provideConnection((connection) => {
      const direct = over(connection, executor);
      // Once it is destroyed, no straggler can reach the connection outside the transaction.
      return work(direct).finally(() => direct.destroy());
    });
  });
