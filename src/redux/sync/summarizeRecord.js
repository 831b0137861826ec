import { pickFields } from '@dentwright/domain/sync/pickFields.js';
import { RECORD_KINDS } from '@dentwright/domain/sync/recordKinds.js';

/** Returns what names a record in a list: its index row, or the name of a resident record. */
export function summarizeRecord(record) {
  if (!record) return {};
  return RECORD_KINDS[record.kind].toIndexRow?.(record) ?? pickFields(record, ['name']);
}
