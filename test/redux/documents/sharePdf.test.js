import { SETTINGS_ID } from '@dentwright/domain/settings/settingsKind.js';
import { shareReceiptPdf } from '../../../src/redux/documents/shareBillingPdfs.js';
import { shareEstimatePdf } from '../../../src/redux/documents/shareEstimatePdf.js';
import { sharePdf } from '../../../src/redux/documents/sharePdf.js';
import { createEstimateFixture } from '../../support/estimateFixture.js';
import { startOfflineTestPhone } from '../../support/testPhone.js';

let phone;
let sharedFiles;

beforeEach(async () => {
  sharedFiles = [];
  phone = await startOfflineTestPhone({
    records: [{ kind: 'settings', id: SETTINGS_ID, businessName: 'Summit Dent Repair' }],
    pdf: { createFile: async (file) => file },
    share: { shareFile: async (file) => sharedFiles.push(file) },
  });
});

afterEach(() => phone.close());

test('turns a name into a file name with no path characters', async () => {
  await phone.dispatch(sharePdf({ html: '', name: '../Statement: A/B Motors, Inc.' }));

  expect(sharedFiles).toMatchObject([{ fileName: 'Statement-A-B-Motors-Inc.pdf' }]);
});

test("shares offline without another phone's photo, and reports it", async () => {
  const fixture = createEstimateFixture({
    photos: { remote: { panelKey: 'hood', takenAt: '2027-01-08T15:00:00.000Z' } },
  });

  const result = await phone.dispatch(
    shareEstimatePdf({
      estimate: fixture.getEstimate(),
      version: fixture.getVersion(),
      includesPhotos: true,
    }),
  );

  expect(result).toEqual({ missingPhotoCount: 1 });
  expect(sharedFiles).toHaveLength(1);
});

test('the receipt of a payment that is not on this phone is refused with a reason', async () => {
  await expect(phone.dispatch(shareReceiptPdf('refused-payment'))).rejects.toMatchObject({
    code: 'not_found',
  });
});
