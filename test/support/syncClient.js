import { randomUUID } from 'node:crypto';
import { getRecordKey } from '@dentwright/domain/sync/recordKinds.js';

let issuedNumberCount = 0;

export function issueTestNumber() {
  issuedNumberCount += 1;
  return `T-${1000 + issuedNumberCount}`;
}

export const ESTIMATE_FIELDS = {
  workType: 'retail',
  customerName: 'Retail customer',
  year: 2021,
  make: 'Honda',
  model: 'Accord',
  bodyStyle: 'sedan',
};

export function buildEdit(recordId, patch, overrides) {
  const updatedAt = new Date().toISOString();
  return {
    id: randomUUID(),
    type: 'edit',
    kind: 'estimate',
    recordId,
    updatedAt,
    patch,
    ...overrides,
  };
}

export function buildCreation(patch, overrides) {
  const fields = { ...ESTIMATE_FIELDS, number: issueTestNumber(), ...patch };
  return buildEdit(randomUUID(), fields, { create: true, ...overrides });
}

export function buildCommand(type, payload, overrides) {
  return { id: randomUUID(), type, updatedAt: new Date().toISOString(), payload, ...overrides };
}

/** The least client of POST /sync: it keeps its position and the records that it has received. */
export function createSyncClient(account) {
  const records = new Map();
  let position = null;

  async function syncOnce(changes = []) {
    const { status, body } = await account.request('POST', '/sync', { position, changes });
    if (status !== 200) throw new Error(`POST /sync answered ${status}: ${body.message}`);
    position = body.position;
    for (const record of body.records) records.set(getRecordKey(record.kind, record.id), record);
    for (const { kind, id } of body.removed) records.delete(getRecordKey(kind, id));
    return body;
  }

  /** Sends `changes`, pulls every page, and returns the first response. */
  async function sync(changes) {
    const firstResponse = await syncOnce(changes);
    let response = firstResponse;
    while (response.hasMore) response = await syncOnce();
    return firstResponse;
  }

  /** Like `sync`, for set-up: it throws unless every change is applied. */
  async function applyChanges(changes) {
    const { results } = await sync(changes);
    const refusal = results.find(({ status }) => status !== 'applied');
    if (refusal)
      throw new Error(`POST /sync refused a change with ${refusal.code}: ${refusal.message}`);
  }

  async function createEstimate(patch, overrides) {
    const creation = buildCreation(patch, overrides);
    await applyChanges([creation]);
    return creation.recordId;
  }

  return {
    syncOnce,
    sync,
    applyChanges,
    createEstimate,
    getRecord: (kind, id) => records.get(getRecordKey(kind, id)),
    listRecords: (kind) => [...records.values()].filter((record) => !kind || record.kind === kind),
  };
}
