import { SETTINGS_ID } from '@dentwright/domain/settings/settingsKind.js';
import { shareEstimatePdf } from '../../../src/redux/documents/shareEstimatePdf.js';
import { sharePdf } from '../../../src/redux/documents/sharePdf.js';
import { createEstimateFixture } from '../../support/estimateFixture.js';
import { startOfflineTestPhone } from '../../support/testPhone.js';

/** Like the Android converter, it rejects a conversion while another is running. */
function createExclusivePdfService() {
  let isConverting = false;
  return {
    async createFile(file) {
      if (isConverting) throw new Error('Another PDF conversion is currently in progress');
      isConverting = true;
      await new Promise(setImmediate);
      isConverting = false;
      return file;
    },
  };
}

let phone;
let sharedFiles;

beforeEach(async () => {
  sharedFiles = [];
  phone = await startOfflineTestPhone({
    records: [{ kind: 'settings', id: SETTINGS_ID, businessName: 'Summit Dent Repair' }],
    pdf: createExclusivePdfService(),
    share: { shareFile: async (file) => sharedFiles.push(file) },
  });
});

afterEach(() => phone.close());

test('turns a name into a file name with no path characters', async () => {
  await phone.dispatch(sharePdf({ html: '', name: '../Statement: A/B Motors, Inc.' }));

  expect(sharedFiles).toMatchObject([{ fileName: 'Statement-A-B-Motors-Inc.pdf' }]);
});

test('converts two documents one after the other', async () => {
  await Promise.all(['One', 'Two'].map((name) => phone.dispatch(sharePdf({ html: '', name }))));

  expect(sharedFiles).toMatchObject([{ fileName: 'One.pdf' }, { fileName: 'Two.pdf' }]);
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
