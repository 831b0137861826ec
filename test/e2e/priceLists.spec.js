import { fetchPriceList } from '../support/priceRequests.js';
import { chooseOption, openMenuEntry, submitDialog } from './support/controlSteps.js';
import {
  closePanelDetail,
  expectTotal,
  holdPanel,
  skipGuide,
  tapPanel,
} from './support/diagramSteps.js';
import { createEstimate } from './support/estimateSteps.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getRadio, getRow, getTextbox } from './support/locators.js';
import { chooseListAction, openPriceList, savePrices } from './support/priceSteps.js';

test('a duplicated and raised list prices new work once it is the default', async ({
  phone: { page },
}) => {
  await openPriceList(page, 'Dealer per car');
  await chooseListAction(page, 'Duplicate');
  await submitDialog(page, { Name: 'Auction' }, 'Duplicate');
  await chooseListAction(page, 'Raise all prices');
  await submitDialog(page, { 'Raise by': '10' }, 'Raise prices');
  await savePrices(page);
  await getButton(page, 'Back').tap();
  await getRow(page, 'Default for route').tap();
  await chooseOption(page, 'Auction');
  await getButton(page, 'Back').tap();

  await createEstimate(page, { workType: 'Route' });
  await skipGuide(page);
  await tapPanel(page, 'Hood');
  await expectTotal(page, '$88.00');
});

test('hail brackets can be removed, widened and added without moving prices', async ({
  phone: { page },
  team,
}) => {
  await openPriceList(page, 'Standard hail');
  await getRow(page, 'Panel').tap();
  await chooseOption(page, 'Roof rail');
  await getTextbox(page, 'Dime, 16–30 dents').fill('240');
  await getButton(page, 'Edit 6–15 dents').tap();
  await submitDialog(page, {}, 'Remove');
  await getButton(page, 'Edit 16–30 dents').tap();
  await submitDialog(page, { From: '6' });
  await getButton(page, 'Add bracket').tap();
  await submitDialog(page, {});
  await getTextbox(page, 'Dime, 51+ dents').fill('500');
  await savePrices(page);

  const { prices } = await fetchPriceList(team.owner, 'Standard hail');
  expect(prices.hailTables.roof_rail).toMatchObject([
    { min: 1, max: 5, dime: 10500 },
    { min: 6, max: 30, dime: 24000 },
    { min: 31, max: 50, dime: 34000, half: null },
    { min: 51, max: null, dime: 50000, nickel: null },
  ]);
});

test('an owner’s own markup, charge and additional dent rate are saved', async ({
  phone: { page },
  team,
}) => {
  await openMenuEntry(page, 'Price lists');
  await getButton(page, 'New price list').tap();
  await getRadio(page, 'By the inch').tap();
  await submitDialog(page, { Name: 'Exotics' }, 'Create list');
  await getRadio(page, 'A percent').tap();
  await getTextbox(page, 'Percent of its own price').fill('40');
  await getRadio(page, 'Markups').tap();
  await getButton(page, 'Add markup').tap();
  await submitDialog(page, { Name: 'Vinyl wrap', Percent: '12.5' });
  await getRadio(page, 'Charges').tap();
  await getButton(page, 'Add charge').tap();
  await submitDialog(page, { Name: 'Polish', 'Per panel': '15' });
  await savePrices(page);

  const { prices } = await fetchPriceList(team.owner, 'Exotics');
  expect(prices.inchRates.additionalDent).toEqual({ mode: 'percent', pct: 40 });
  expect(prices.markups.at(-1)).toEqual({ key: 'vinyl_wrap', name: 'Vinyl wrap', pct: 12.5 });
  expect(prices.charges.at(-1)).toMatchObject({
    name: 'Polish',
    cents: 1500,
    vehicleCapCents: null,
  });
});

test('a new R&I item is offered on its panel, at the labor rate', async ({ phone }) => {
  const { page } = phone;
  await openMenuEntry(page, 'Price lists');
  await getButton(page, 'R&I catalog').tap();
  await getTextbox(page, 'Labor rate').fill('75');
  await getButton(page, 'New R&I item').tap();
  await page.getByRole('checkbox', { name: 'Hood' }).tap();
  await submitDialog(page, { Part: 'Scoop', Hours: '0.5' }, 'Save');
  await getButton(page, 'Back').tap();
  await getButton(page, 'Back').tap();

  await createEstimate(page);
  await skipGuide(page);
  await holdPanel(phone, 'Hood');
  await getButton(page, 'Markups, R&I items and more').tap();
  await page.getByRole('checkbox', { name: 'Scoop' }).tap();
  await closePanelDetail(page);
  await expectTotal(page, '$37.50');
});

test('a hail list is exported as a CSV file', async ({ phone }) => {
  await openPriceList(phone.page, 'Standard hail');
  const file = await phone.captureShare(() => chooseListAction(phone.page, 'Export as CSV'));
  expect(file.fileName).toBe('standard-hail.csv');
  expect(file.text).toContain('Hood,1,5,105,130,155,190');
});
