import { canSeeRecord } from '@dentwright/domain/sync/recordKinds.js';
import { Mutex } from 'async-mutex';
import { readRecordRows } from './recordQueries.js';
import { runRecordTransaction } from './recordTransaction.js';

/** The only way to write records. Sync, REST routes and jobs all go through it. */
export function createRecordStore({ db, config, clock }) {
  const mutexesByOrgId = new Map();

  /** Joins the caller's Kysely transaction. */
  function transactWithin(trx, orgId, operation) {
    return runRecordTransaction({ trx, orgId, appSecret: config.appSecret, clock }, operation);
  }

  /** Writers queue here before they take a connection, so a busy organization holds only one. */
  async function transact(orgId, operation) {
    const mutex = mutexesByOrgId.get(orgId) ?? new Mutex();
    mutexesByOrgId.set(orgId, mutex);
    try {
      return await mutex.runExclusive(() =>
        db.transaction().execute((trx) => transactWithin(trx, orgId, operation)),
      );
    } finally {
      if (!mutex.isLocked()) mutexesByOrgId.delete(orgId);
    }
  }

  async function find(orgId, kind, id) {
    const [row] = await readRecordRows(db, orgId, [{ kind, id }]);
    return row?.data;
  }

  async function findVisible(member, kind, id) {
    const record = await find(member.orgId, kind, id);
    return record && canSeeRecord(member, record) ? record : undefined;
  }

  return { transact, transactWithin, find, findVisible };
}
