import assert from 'node:assert/strict';
import { listPatchPaths } from '@dentwright/domain/sync/patch.js';

/** The longest timeout of a sync request, by which a reply's `serverTime` can be stale. */
const MAX_CLOCK_ERROR_MS = 130_000;

const getPathValue = (record, path) => path.split('/').reduce((value, key) => value?.[key], record);

const setsPath = (change, id, path) =>
  change.type === 'edit' && change.id === id && listPatchPaths(change.patch).includes(path);

/** For each type of change, whether `record` proves that the change took effect. */
const EVIDENCE_TESTS = {
  create: (record, { id }) => record.id === id,
  photo: (record, { id, result: photoId }) => record.id === id && record.photos?.[photoId],
  approveEstimate: (record, { changeId }) => record.approvals?.[changeId],
  // Null means that an invoice issued across a restore has put the approval back in force.
  reopenEstimate: (record, { payload }) =>
    record.approvals?.[payload.approvalId]?.withdrawnAt !== undefined,
  reassignEstimate: (record, { payload }) =>
    record.id === payload.estimateId &&
    (record.authorId === payload.authorId ||
      Object.values(record.history).some(({ assigneeId }) => assigneeId === payload.authorId)),
  issueInvoice: (record, { payload }) => record.id === payload.invoiceId,
  voidInvoice: (record, { payload }) => record.id === payload.invoiceId && record.status === 'void',
  recordPayment: (record, { changeId }) => record.ledger?.[changeId],
};

/** A restore loses what was applied after the backup if no phone held a copy of it. */
function isLostWithBackup(simulation, delivery, isEvidence) {
  const isLost =
    delivery?.epoch < simulation.wireLog.epoch &&
    !simulation.survivingCopies.some(
      ({ record, isAvailable }) => isAvailable() && isEvidence(record),
    );
  if (isLost) simulation.countEvent('outcome: held by no phone at the restore');
  return isLost;
}

function checkRefusalIsVisible(simulation, { changeId, type, kind }) {
  const refusal = [...simulation.finalRefusals, ...simulation.handledRefusals].find(({ changes }) =>
    changes.some(({ id }) => id === changeId),
  );
  assert(refusal?.message, `${changeId} was refused, but its phone does not show that`);
  if (type === 'edit' && kind === 'estimate') {
    assert.equal(refusal.estimates.length, 1, `${changeId} cannot be saved as a new draft`);
  }
  simulation.countEvent('outcome: visible as refused');
}

/** Follows the phone's dropping of superseded edits to the one that carried the field. */
function findSentEdit({ changes, wireLog }, edit, path) {
  return changes
    .slice(changes.indexOf(edit))
    .filter((other) => other.storeId === edit.storeId && setsPath(other, edit.id, path))
    .find(({ changeId }) => wireLog.findLastDelivery(changeId));
}

/** Checks that the edit that set the field's final value was entitled to beat `edit`. */
function checkWinnerIsLater(simulation, edit, path, record) {
  const { changes, wireLog } = simulation;
  const finalValue = getPathValue(record, path) ?? null;
  const delivery = wireLog.findLastDelivery(edit.changeId);
  const winnerDeliveries = changes
    .filter((other) => setsPath(other, edit.id, path))
    .filter(({ patch }) => getPathValue(patch, path) === finalValue)
    .map(({ changeId }) => wireLog.findLastAppliedDelivery(changeId))
    .filter(Boolean);
  const wasSeen = finalValue !== null && getPathValue(edit.seenRecord, path) === finalValue;
  const isLater = winnerDeliveries.some(
    ({ effectiveTimeMs }) => !wasSeen && effectiveTimeMs >= delivery.effectiveTimeMs,
  );
  const hasNewOrActiveApproval = Object.keys(record.approvals ?? {}).some(
    (id) => !edit.seenRecord.approvals?.[id] || !record.approvals[id].withdrawnAt,
  );
  const isBroughtBackByApproval =
    path === 'deletedAt' && finalValue === null && hasNewOrActiveApproval;
  if (isLater || isBroughtBackByApproval) {
    simulation.countEvent('outcome: lost to a later edit');
    return;
  }

  const isEvidence = (copy) =>
    copy.id === edit.id && (getPathValue(copy, path) ?? null) === getPathValue(edit.patch, path);
  assert(
    isLostWithBackup(simulation, delivery, isEvidence),
    `${edit.changeId} is lost: ${path} of ${edit.id} is ${finalValue}, which no later edit set`,
  );
}

function checkSavedField(simulation, savedEdit, path, records) {
  const edit = findSentEdit(simulation, savedEdit, path);
  assert(edit, `${savedEdit.changeId} was saved, but ${path} never reached the server`);
  const delivery = simulation.wireLog.findLastDelivery(edit.changeId);
  const record = records.find(({ id }) => id === edit.id) ?? {};
  const clockErrorMs = Math.abs(Date.parse(delivery.change.updatedAt) - edit.timeMs);
  assert(
    !edit.isClockCorrected || clockErrorMs <= MAX_CLOCK_ERROR_MS,
    `${edit.changeId} was stamped ${delivery.change.updatedAt} although its phone knew the time`,
  );

  if (delivery.status === 'refused') {
    checkRefusalIsVisible(simulation, edit);
  } else if ((getPathValue(record, path) ?? null) !== getPathValue(edit.patch, path)) {
    checkWinnerIsLater(simulation, edit, path, record);
  } else {
    simulation.countEvent(
      edit === savedEdit ? 'outcome: on the server' : 'outcome: lost to a later edit',
    );
  }
}

/** The id of a photo's edit is made inside the photo queue, so it is looked up on the wire. */
function findPhotoChangeId({ wireLog }, { id, result: photoId }) {
  return wireLog.deliveries.find(
    ({ change }) => change.recordId === id && change.patch.photos?.[photoId],
  )?.change.id;
}

function checkSavedEffect(simulation, change, records) {
  const isEvidence = (record) => EVIDENCE_TESTS[change.type](record, change);
  const delivery = simulation.wireLog.findLastDelivery(change.changeId);
  if (delivery?.status === 'refused') {
    checkRefusalIsVisible(simulation, change);
  } else if (records.some(isEvidence)) {
    simulation.countEvent('outcome: on the server');
  } else {
    assert(
      isLostWithBackup(simulation, delivery, isEvidence),
      `${change.type} ${change.changeId} is lost`,
    );
  }
}

/** Every saved change is on the server, or lost to a later edit of its field, or visible as refused. */
export function checkSavedChanges(simulation, records) {
  for (const change of simulation.changes.filter(({ isSaved }) => isSaved)) {
    simulation.countEvent(`saved: ${change.type}`);
    if (change.type === 'edit') {
      listPatchPaths(change.patch).forEach((path) =>
        checkSavedField(simulation, change, path, records),
      );
    } else if (change.type === 'photo') {
      checkSavedEffect(
        simulation,
        { ...change, changeId: findPhotoChangeId(simulation, change) },
        records,
      );
    } else {
      checkSavedEffect(simulation, change, records);
    }
  }
}
