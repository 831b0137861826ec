import { DAY_MS } from '@dentwright/domain/dates/durations.js';
import { hashText } from '@dentwright/domain/vinDigests/vinDigests.js';
import { selectDuplicateVin } from '../../../src/redux/estimates/estimateSelectors.js';
import { createManualClock } from '../../support/manualClock.js';
import { ESTIMATE_FIELDS } from '../../support/syncClient.js';
import { startOfflineTestPhone } from '../../support/testPhone.js';
import { VIN_PREFIXES, buildVin } from '../../support/vins.js';

const CREATED_AT = '2027-01-04T10:00:00.000Z';
const VIN = buildVin(VIN_PREFIXES.accord2021);

const OWN_ESTIMATE = {
  ...ESTIMATE_FIELDS,
  kind: 'estimate',
  id: 'own',
  number: 'B-1001',
  vin: VIN,
  createdAt: CREATED_AT,
};

const buildDigest = (estimateId) => ({
  kind: 'vinDigest',
  id: 'digest',
  createdAt: CREATED_AT,
  vinHashes: { [hashText(estimateId)]: hashText(VIN) },
});

async function findDuplicate(records, { ageInDays = 1, estimateId } = {}) {
  // A sync purges old digests, so the phone downloads them on the day of their creation.
  const clock = createManualClock(() => Date.parse(CREATED_AT));
  const phone = await startOfflineTestPhone({ records, clock });
  const now = Date.parse(CREATED_AT) + ageInDays * DAY_MS;
  return selectDuplicateVin(phone.getState(), { vin: VIN, estimateId, now });
}

test("gives the number of the user's own estimate for 60 days", async () => {
  expect(await findDuplicate([OWN_ESTIMATE], { ageInDays: 60 })).toEqual({
    createdAt: CREATED_AT,
    number: 'B-1001',
  });
});

test("gives only the time of a colleague's estimate", async () => {
  expect(await findDuplicate([buildDigest('colleague')])).toEqual({ createdAt: CREATED_AT });
});

test('ignores estimates older than 60 days', async () => {
  const records = [OWN_ESTIMATE, buildDigest('colleague')];
  expect(await findDuplicate(records, { ageInDays: 61 })).toBeNull();
});

test('ignores the estimate that is being edited', async () => {
  expect(await findDuplicate([OWN_ESTIMATE, buildDigest('own')], { estimateId: 'own' })).toBeNull();
});

test('ignores a deleted estimate', async () => {
  expect(await findDuplicate([{ ...OWN_ESTIMATE, deletedAt: CREATED_AT }])).toBeNull();
});
