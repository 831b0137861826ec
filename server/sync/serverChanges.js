import { randomUUID } from 'node:crypto';

// A route writes records through the changes that a phone would send, so the same rules apply.

/** Creates or edits a record as `actor`. Without `updatedAt`, the edit beats every earlier one. */
export async function applyServerEdit(transaction, actor, { kind, id, patch, updatedAt }) {
  const record = await transaction.getRecord(kind, id);
  const latestTime = Math.max(transaction.now, record ? Date.parse(record.updatedAt) : 0);
  await transaction.applyChange(actor, {
    id: randomUUID(),
    type: 'edit',
    kind,
    recordId: id,
    updatedAt: updatedAt ?? new Date(latestTime).toISOString(),
    create: !record,
    patch,
  });
}

export async function applyServerCommand(transaction, actor, type, payload) {
  const updatedAt = new Date(transaction.now).toISOString();
  await transaction.applyChange(actor, { id: randomUUID(), type, updatedAt, payload });
}
