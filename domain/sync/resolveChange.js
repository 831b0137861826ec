import { ChangeRefusedError } from './ChangeRefusedError.js';
import { createCommandContext } from './commandContext.js';
import { COMMANDS } from './commands.js';
import { parseInput } from './parseInput.js';
import { canSeeRecord, createNotFoundError, RECORD_KINDS } from './recordKinds.js';

/**
 * Turns an edit into its effects, `[{kind, id, patch}]`, or throws ChangeRefusedError. The phone
 * calls this for its optimistic view and the server calls it as the authority.
 *
 * @param {object} [parameters.record] The edited record, if it exists.
 * @param {number} [parameters.now] Epoch milliseconds, for limits that depend on the date.
 */
export function resolveEdit({ actor, change, record, now = Date.parse(change.updatedAt) }) {
  const { label, editSchema, createSchema, resolvePatch } = RECORD_KINDS[change.kind];
  if (record && !canSeeRecord(actor, record)) throw createNotFoundError(change.kind);
  if (!editSchema) throw new ChangeRefusedError('forbidden', `This ${label} cannot be edited`);
  if (createSchema && !record && !change.create) throw createNotFoundError(change.kind);
  // After a server restore, a creation can arrive behind a newer copy of the same record.
  if (createSchema && record && change.create) return [];

  const schema = record ? editSchema : (createSchema ?? editSchema);
  const patch = resolvePatch({
    actor,
    record,
    patch: parseInput(schema, change.patch),
    change,
    now,
  });
  return [
    {
      kind: change.kind,
      id: change.recordId,
      patch: record ? patch : { ...patch, authorId: actor.userId },
    },
  ];
}

/**
 * Turns a command into its effects, at most one for each record, or throws ChangeRefusedError.
 *
 * @param {(kind: string, ids: string[]) => Promise<object[]>} parameters.getRecords Gives the
 *   current state of those records that exist, in any order.
 */
export async function resolveCommand({ actor, change, getRecords }) {
  const { payloadSchema, execute } = COMMANDS[change.type];
  const context = createCommandContext({ actor, change, getRecords });
  await execute(context, parseInput(payloadSchema, change.payload));
  return context.listEffects();
}
