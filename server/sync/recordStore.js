import { canSeeRecord } from '@dentwright/domain/sync/recordKinds.js';
import { Mutex } from 'async-mutex';
import { isConnectionError } from '../database/isConnectionError.js';
import { createDependencyCache } from './dependencyCache.js';
import {
  lockSyncState,
  readRecordRows,
  readRecordRowsOfKind,
  readSnapshot,
} from './recordQueries.js';
import { runRecordTransaction } from './recordTransaction.js';

/** The only way to write records. Sync, REST routes and jobs all go through it. */
export function createRecordStore({ db, config, clock }) {
  const mutexesByOrgId = new Map();
  const services = { appSecret: config.appSecret, clock, dependencyCache: createDependencyCache() };

  /** Writers queue here before they take a connection, so a busy organization holds only one. */
  async function runExclusive(orgId, task) {
    const mutex = mutexesByOrgId.get(orgId) ?? new Mutex();
    mutexesByOrgId.set(orgId, mutex);
    try {
      return await mutex.runExclusive(task);
    } finally {
      if (!mutex.isLocked()) mutexesByOrgId.delete(orgId);
    }
  }

  /** Locks the organization within the caller's Kysely transaction, and runs `operation`. */
  async function transactWithin(trx, orgId, operation) {
    const snapshot = { syncState: await lockSyncState(trx, orgId) };
    return runRecordTransaction({ db: trx, orgId, snapshot, ...services }, operation);
  }

  function transact(orgId, operation) {
    return runExclusive(orgId, () =>
      db.transaction().execute((trx) => transactWithin(trx, orgId, operation)),
    );
  }

  /**
   * Like `transact` in two round trips: `readSnapshot(snapshotQuery)`, and a write that fails if
   * another process has written since. `operation` then runs again under the lock, so it must have no
   * effect but on the transaction's records and outcomes, and must not use `transaction.db`.
   */
  function transactOptimistically(orgId, snapshotQuery, operation) {
    async function runAttempt(executor) {
      const snapshot = await readSnapshot(executor, orgId, snapshotQuery);
      return runRecordTransaction({ db: executor, orgId, snapshot, ...services }, operation);
    }

    return runExclusive(orgId, () =>
      runAttempt(db).catch((error) => {
        // Any other error may come from reads on both sides of another process's write.
        if (isConnectionError(error)) throw error;
        return db.transaction().execute(async (trx) => {
          await lockSyncState(trx, orgId);
          return runAttempt(trx);
        });
      }),
    );
  }

  async function find(orgId, kind, id) {
    const [row] = await readRecordRows(db, orgId, [{ kind, id }]);
    return row?.data;
  }

  async function findVisible(member, kind, id) {
    const record = await find(member.orgId, kind, id);
    return record && canSeeRecord(member, record) ? record : undefined;
  }

  /** Returns the `getRecord` and `listRecords` of a transaction, as plain reads that take no lock. */
  function createReader(orgId) {
    return {
      getRecord: (kind, id) => find(orgId, kind, id),
      listRecords: async (kind) =>
        (await readRecordRowsOfKind(db, orgId, kind)).map(({ data }) => data),
    };
  }

  return { transact, transactWithin, transactOptimistically, find, findVisible, createReader };
}
