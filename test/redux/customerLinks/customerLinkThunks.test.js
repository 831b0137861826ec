import { createCustomerLink } from '../../../src/redux/customerLinks/customerLinkThunks.js';
import { editRecord } from '../../../src/redux/records/recordThunks.js';
import { ESTIMATE_FIELDS } from '../../support/syncClient.js';
import { startOfflineTestPhone } from '../../support/testPhone.js';

test('creates no link while the phone holds changes that the link would not show', async () => {
  const estimate = { ...ESTIMATE_FIELDS, kind: 'estimate', id: 'estimate-1', status: 'draft' };
  const phone = await startOfflineTestPhone({ records: [estimate] });
  await phone.dispatch(
    editRecord({ kind: 'estimate', id: estimate.id, patch: { model: 'Civic' } }),
  );

  await expect(
    phone.dispatch(createCustomerLink({ estimateId: estimate.id, party: 'customer' })),
  ).rejects.toMatchObject({ code: 'not_synced' });
});
