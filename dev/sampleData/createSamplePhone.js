import { randomUUID } from 'node:crypto';
import { formatDocumentNumber } from '@dentwright/domain/sync/documentNumbers.js';
import { savePhoto } from '../../server/photos/photos.js';
import { issueNumberSeries } from '../../server/sync/numberSeries.js';

/** Applies the changes that `member`'s phone would send, stamped with the time `timeMs`. */
export async function createSamplePhone(app, member) {
  const { orgId, userId } = member;
  const series = await issueNumberSeries(app, orgId);
  const issuedCounts = { estimate: 0, invoice: 0 };

  function applyChange(change, timeMs = app.clock.now()) {
    const stampedChange = {
      ...change,
      id: randomUUID(),
      updatedAt: new Date(timeMs).toISOString(),
    };
    return app.records.transact(orgId, (transaction) =>
      transaction.applyChange(member, stampedChange),
    );
  }

  return {
    userId,
    issueNumber: (kind) =>
      formatDocumentNumber({ kind, series, issuedCount: issuedCounts[kind]++ }),
    getRecord: (kind, id) => app.records.find(orgId, kind, id),
    editRecord: (kind, recordId, patch, timeMs) =>
      applyChange({ type: 'edit', kind, recordId, patch }, timeMs),
    runCommand: (type, payload, timeMs) => applyChange({ type, payload }, timeMs),
    uploadPhoto: (upload) => savePhoto(app, member, upload),

    async createRecord(kind, patch, timeMs) {
      const recordId = randomUUID();
      await applyChange({ type: 'edit', kind, recordId, patch, create: true }, timeMs);
      return recordId;
    },

    async findRecordByField(kind, fieldName, value) {
      const records = await app.records.createReader(orgId).listRecords(kind);
      return records.find((record) => record[fieldName] === value);
    },
  };
}
