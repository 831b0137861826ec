import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { buildHailSheetRows } from '@dentwright/domain/priceLists/sheets/hailTables.js';
import {
  HAIL_CLAIM_DAMAGE,
  HAIL_CLAIM_PRICES,
  RETAIL_DOOR_DAMAGE,
} from '../support/priceFixtures.js';
import { chooseOption, openMenuEntry } from './support/controlSteps.js';
import { openEstimate } from './support/estimateSteps.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getRadio, getRow, getTextbox, getVisibleText } from './support/locators.js';
import { pollServer } from './support/pollServer.js';
import {
  chooseCsvFile,
  openPriceList,
  openSeededSummary,
  savePrices,
} from './support/priceSteps.js';
import { seedEstimate } from './support/seedEstimate.js';

const STACKING_CASES = [
  { stacking: 'Highest only', cap: '', totalCents: 50000, line: 'Body line (highest markup only)' },
  { stacking: 'Added', cap: '', totalCents: 70000, line: 'Body line 25% $100.00' },
  {
    stacking: 'Added',
    cap: '35',
    totalCents: 54000,
    line: 'Glue pull 25% (markups capped at 35%) $40.00',
  },
  { stacking: 'Compounded', cap: '', totalCents: 78125, line: 'Body line 25% $156.25' },
];

async function goBackTwice(page) {
  await getButton(page, 'Back').tap();
  await getButton(page, 'Back').tap();
}

/** Checks the total on the open summary, in its PDF and on the server, and the PDF's `lines`. */
async function expectPricedEverywhere({ phone, team, estimateId }, totalCents, lines) {
  const total = formatCents(totalCents);
  await expect(getVisibleText(phone.page, total)).toBeVisible();

  const pdf = await phone.capturePdf(() => getButton(phone.page, 'Share PDF').tap());
  for (const line of [`Total ${total}`, ...lines]) expect(pdf.text).toContain(line);

  const fetchTotal = async () =>
    (await team.owner.request('GET', `/estimates/${estimateId}`)).body.total;
  await pollServer(fetchTotal).toBe(totalCents);
}

test('the hail claim is 4,458.50 on an imported matrix', async ({ openPhone, team }) => {
  const estimateId = await seedEstimate(team, { workType: 'hail', ...HAIL_CLAIM_DAMAGE });
  const phone = await openPhone(team.owner);
  const { page } = phone;
  const rows = [...buildHailSheetRows(HAIL_CLAIM_PRICES.hailTables), 'Tonneau,1,5,1,2,3,4'];

  await openMenuEntry(page, 'Price lists');
  await getButton(page, 'Import a hail matrix').tap();
  await chooseCsvFile(phone, 'storm_rates.csv', rows.join('\n'));
  await expect(page.getByText(`Row ${rows.length}, column A: “Tonneau”`)).toBeVisible();
  await getButton(page, 'Save price list').tap();
  await expect(page.getByRole('heading', { name: 'Storm rates' })).toBeVisible();
  await goBackTwice(page);

  await openSeededSummary(page);
  await getButton(page, 'More actions').tap();
  await getRow(page, 'Price list').tap();
  await chooseOption(page, 'Storm rates');
  await expectPricedEverywhere({ phone, team, estimateId }, 445850, [
    'Aluminum 25% $162.50',
    'Double metal or limited access 25% $62.50',
    'R&I Headliner, 3 h at $60.00 $180.00',
    'Corrosion protection, 9 panels (vehicle maximum) $30.00',
  ]);
});

test('the retail door is 675.00 on the default matrix', async ({ openPhone, team }) => {
  const estimateId = await seedEstimate(team, RETAIL_DOOR_DAMAGE);
  const phone = await openPhone(team.owner);
  await openSeededSummary(phone.page);
  await expectPricedEverywhere({ phone, team, estimateId }, 67500, [
    '4-inch crease $400.00',
    '1-inch dent (additional) $50.00',
    'Aluminum 25% $125.00',
    'R&I $50.00',
  ]);
});

test('each way of stacking reaches a draft through Update to current prices', async ({
  openPhone,
  team,
}) => {
  const estimateId = await seedEstimate(team, {
    panels: { hood: { aluminum: true } },
    dents: { crease: { panelKey: 'hood', lengthInches: 4, crease: true } },
    markups: {
      'hood:glue_pull': { panelKey: 'hood', markupKey: 'glue_pull' },
      'hood:body_line': { panelKey: 'hood', markupKey: 'body_line' },
    },
  });
  const phone = await openPhone(team.owner);
  const { page } = phone;
  await openSeededSummary(page);

  for (const { stacking, cap, totalCents, line } of STACKING_CASES) {
    await goBackTwice(page);
    await openPriceList(page, 'Retail matrix');
    await getRadio(page, 'Markups').tap();
    await getRow(page, 'Several markups').tap();
    await chooseOption(page, stacking);
    await getTextbox(page, 'Cap').fill(cap);
    await savePrices(page);
    await goBackTwice(page);

    await openEstimate(page, 'Retail customer');
    await getButton(page, 'Review').tap();
    await getButton(page, 'Update to current prices').tap();
    await expectPricedEverywhere({ phone, team, estimateId }, totalCents, [line]);
  }
});
