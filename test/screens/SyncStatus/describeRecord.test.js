import { describeRecord } from '../../../src/screens/SyncStatus/describeRecord.js';

test('a deleted estimate that waits to sync is marked as deleted', () => {
  const summary = { number: 'B-1001', deletedAt: '2027-01-08T09:30:00.000Z' };

  expect(describeRecord({ kind: 'estimate', summary }).title).toBe('Estimate B-1001 (deleted)');
});
