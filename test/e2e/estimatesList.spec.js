import { buildCreation, createSyncClient } from '../support/syncClient.js';
import { VIN_PREFIXES, buildVin } from '../support/vins.js';
import { getEstimateRows } from './support/estimateSteps.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getRadio } from './support/locators.js';
import { showBarcode } from './support/routeDaySteps.js';

const VIN = buildVin(VIN_PREFIXES.accord2021);

/** Creates one estimate for each of `patches`, each a second newer than the one before. */
function createEstimates(account, patches) {
  const creations = patches.map((patch, index) => {
    const ageMs = (patches.length - index) * 1000;
    return buildCreation(patch, { updatedAt: new Date(Date.now() - ageMs).toISOString() });
  });
  return createSyncClient(account).sync(creations);
}

test('acceptance check 10: a technician sees only their own estimates', async ({
  openPhone,
  team,
}) => {
  const [technicianA, technicianB] = team.technicians;
  await createEstimates(technicianA, [{ customerName: 'Customer of A' }]);
  await createEstimates(technicianB, [{ customerName: 'Customer of B' }]);

  const { page } = await openPhone(technicianA);

  await expect(getEstimateRows(page)).toHaveText([/Customer of A/]);
  await expect(getRadio(page, 'Team')).toHaveCount(0);
});

test("Team shows the owner everyone's estimates with their authors", async ({
  openPhone,
  team,
}) => {
  const [technician] = team.technicians;
  await createEstimates(technician, [{ customerName: 'Ana Ruiz' }]);
  await createEstimates(team.owner, [{ customerName: 'Ben Okafor' }]);
  const { page } = await openPhone(team.owner);
  await expect(getEstimateRows(page)).toHaveText([/Ben Okafor/]);

  await getRadio(page, 'Team').tap();

  await expect(getEstimateRows(page)).toHaveText([/Ben Okafor/, /Ana Ruiz/]);
  await expect(getEstimateRows(page, 'Ana Ruiz')).toContainText(technician.user.name);
});

test('a filter and a search narrow the list until they are cleared', async ({
  openPhone,
  team,
}) => {
  await createEstimates(team.owner, [
    { customerName: 'Ana Ruiz', workType: 'hail' },
    { customerName: 'Ben Okafor' },
  ]);
  const { page } = await openPhone(team.owner);

  await getButton(page, 'Work type: All').tap();
  await getRadio(page, 'Hail').tap();
  await expect(getEstimateRows(page)).toHaveText([/Ana Ruiz/]);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.getByRole('searchbox').fill('okaf');
  await expect(page.getByText('No matching estimates')).toBeVisible();

  await getButton(page, 'Clear search and filters').tap();
  await expect(getEstimateRows(page)).toHaveCount(2);
});

test('scanning from the search skips other barcodes and finds the VIN', async ({
  openPhone,
  team,
}) => {
  await createEstimates(team.owner, [{ customerName: 'Ana Ruiz', vin: VIN }, {}]);
  const phone = await openPhone(team.owner);

  await getButton(phone.page, 'Scan VIN').tap();
  await showBarcode(phone, 'code128', 'PART-20931');
  await expect(phone.page.getByText('That barcode has no VIN')).toBeVisible();
  await showBarcode(phone, 'code39', `I${VIN}`);

  await expect(getEstimateRows(phone.page)).toHaveText([/Ana Ruiz/]);
});

test('the scanner says how to allow a denied camera', async ({ openPhone, team }) => {
  const { page } = await openPhone(team.owner, { permissions: [] });

  await getButton(page, 'Scan VIN').tap();

  await expect(page.getByText('Allow camera access in Settings to scan a VIN')).toBeVisible();
});

test('scrolling reaches the oldest estimate', async ({ openPhone, team }) => {
  await createEstimates(team.owner, [{ customerName: 'Oldest' }, ...Array(30).fill({})]);
  const { page } = await openPhone(team.owner);

  await expect(async () => {
    await getEstimateRows(page).last().scrollIntoViewIfNeeded();
    expect(await getEstimateRows(page, 'Oldest').count()).toBe(1);
  }).toPass({ intervals: [50] });
});

test('Undo brings back a deleted draft', async ({ openPhone, team }) => {
  await createEstimates(team.owner, [{ customerName: 'Ana Ruiz' }]);
  const phone = await openPhone(team.owner);
  const { page } = phone;
  await phone.hold(getEstimateRows(page));
  await getButton(page, 'Delete draft').tap();
  await expect(page.getByText('No estimates yet')).toBeVisible();

  await getButton(page, 'Undo').tap();

  await expect(getEstimateRows(page)).toHaveText([/Ana Ruiz/]);
});
