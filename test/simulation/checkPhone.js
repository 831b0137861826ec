import assert from 'node:assert/strict';
import { canSeeRecord, RECORD_KINDS } from '@dentwright/domain/sync/recordKinds.js';
import { selectIndexRows, selectResidentRecords } from '../../src/redux/records/recordSelectors.js';
import { publishIndexRows } from '../../src/redux/records/recordThunks.js';

const indexByKey = (items) =>
  Object.fromEntries(items.map((item) => [`${item.kind}/${item.id}`, item]));

/** Holds after every step: the list shows nobody else's work, and all of the user's unsent work. */
export function checkRunningPhone({ changes, wireLog, backend }, phone) {
  const user = phone.getUser();
  if (!user) return;
  const state = phone.getState();
  assert.equal(state.records.actor?.userId, user.id, `${phone.name} shows another user's store`);
  assert.notEqual(state.sync.errorKind, 'internal', `Sync threw on the ${phone.name} phone`);

  const rows = selectIndexRows(state, 'estimate');
  for (const { id, authorId } of rows) {
    const { orgId } = backend.accounts.find(({ userId }) => userId === authorId);
    const isVisible = user.role === 'owner' ? orgId === user.orgId : authorId === user.id;
    assert(isVisible, `The ${phone.name} phone shows ${id} to ${user.email}`);
  }
  const unsentCreations = changes.filter(
    ({ type, kind, isSaved, storeId, changeId }) =>
      type === 'create' &&
      kind === 'estimate' &&
      isSaved &&
      storeId === `${phone.name}/${user.id}` &&
      !wireLog.findLastDelivery(changeId),
  );
  for (const { id } of unsentCreations) {
    assert(
      rows.some((row) => row.id === id),
      `The saved estimate ${id} is not in the list`,
    );
  }
}

/** Compares storage, list rows and records in Redux with what the server lets `account` see. */
export function checkPhoneEqualsServer(phone, account, recordRows) {
  // As on navigating back to the list.
  phone.store.dispatch(publishIndexRows());
  const state = phone.getState();
  const expectedRecords = recordRows
    .filter(({ orgId, record }) => orgId === account.orgId && canSeeRecord(account, record))
    .map(({ record }) => record);
  const expectedByKey = indexByKey(expectedRecords);

  const storedCopies = phone.listStoredEntries(account.user).map(({ serverCopy }) => serverCopy);
  assert.deepEqual(indexByKey(storedCopies), expectedByKey);

  for (const [kind, { toIndexRow }] of Object.entries(RECORD_KINDS)) {
    const records = expectedRecords.filter((record) => record.kind === kind);
    const [actual, expected] = toIndexRow
      ? [selectIndexRows(state, kind), records.map(toIndexRow)]
      : [selectResidentRecords(state, kind), records];
    assert.equal(
      actual.length,
      expected.length,
      `${phone.name} lists a wrong number of ${kind} rows`,
    );
    assert.deepEqual(indexByKey(actual), indexByKey(expected));
  }
  for (const openEstimate of Object.values(state.records.byKind.estimate ?? {})) {
    assert.deepEqual(openEstimate, expectedByKey[`estimate/${openEstimate.id}`]);
  }
}
