import { fetchCellCents, putCellCents } from '../support/priceRequests.js';
import { openMenuEntry } from './support/controlSteps.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getRadio, getTextbox } from './support/locators.js';
import { pollServer } from './support/pollServer.js';
import { savePrices } from './support/priceSteps.js';

const QUARTER_CELL = { workType: 'retail', size: 'quarter', bracket: '2-5' };
const DIME_CELL = { workType: 'retail', size: 'dime', bracket: '1' };
const HAIL_CELL = { workType: 'hail', size: 'hail', bracket: '36-50' };

const getQuarterCell = (page) => getTextbox(page, 'Quarter, 2–5 dents');

test.beforeEach(({ phone }) => openMenuEntry(phone.page, 'Price matrix'));

test('one save keeps edits to several work types and to the shared settings', async ({
  phone: { page },
  team: { owner },
}) => {
  await getQuarterCell(page).fill('132,50');
  await getRadio(page, 'Hail').tap();
  await getTextbox(page, 'Hail, 36–50 dents').fill('$500');
  await getTextbox(page, 'Aluminum markup').fill('30');
  await savePrices(page);

  expect(await fetchCellCents(owner, QUARTER_CELL)).toBe(13250);
  expect(await fetchCellCents(owner, HAIL_CELL)).toBe(50000);
  expect((await owner.request('GET', '/org-settings')).body.aluminumPct).toBe(30);
});

test('an ambiguous price is pointed out under its row', async ({ phone: { page } }) => {
  await getQuarterCell(page).fill('1.200');
  await getButton(page, 'Save prices').tap();

  await expect(page.getByText('Quarter: Is that 1200 or 1.20?')).toBeVisible();
  await expect(getQuarterCell(page)).toHaveValue('1.200');
});

test('a save with no connection keeps the input and can be retried', async ({ phone, team }) => {
  const { page } = phone;
  await getQuarterCell(page).fill('140');
  await phone.goOffline();
  await getButton(page, 'Save prices').tap();
  await expect(page.getByText('No connection')).toBeVisible();

  await phone.goOnline();
  await getButton(page, 'Retry').tap();
  await pollServer(() => fetchCellCents(team.owner, QUARTER_CELL)).toBe(14000);
});

test('a save does not overwrite what another device saved meanwhile', async ({
  phone: { page },
  team: { owner },
}) => {
  await getQuarterCell(page).fill('140');
  await putCellCents(owner, DIME_CELL, 7000);
  await getButton(page, 'Save prices').tap();
  await expect(page.getByText('Prices changed on another device')).toBeVisible();
  await expect(getTextbox(page, 'Dime, 1 dent')).toHaveValue('70');

  await savePrices(page);
  expect(await fetchCellCents(owner, DIME_CELL)).toBe(7000);
  expect(await fetchCellCents(owner, QUARTER_CELL)).toBe(14000);
});
