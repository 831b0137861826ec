import { selectMenuAction, submitDialog } from './support/controlSteps.js';
import { expect, test as baseTest } from './support/fixtures.js';
import { getButton, getDialog, getRadio, getRow, getTextbox } from './support/locators.js';
import { openSeededSummary } from './support/priceSteps.js';
import { seedEstimate } from './support/seedEstimate.js';
import { expectSummaryTotal } from './support/summarySteps.js';

const test = baseTest.extend({
  /** `openSummary(fields)` seeds a draft whose hood is 120.00, and returns the page of its summary. */
  openSummary: ({ team, openPhone }, use) =>
    use(async (fields) => {
      await seedEstimate(team, { panels: { hood: { quarter: 3 } }, ...fields });
      const { page } = await openPhone(team.owner);
      await openSeededSummary(page);
      return page;
    }),
});

test('a free line counts toward the total until it is removed', async ({ openSummary }) => {
  const page = await openSummary();

  await selectMenuAction(page, 'Add a line');
  await submitDialog(page, { Description: 'Touch-up paint', Amount: '80' }, 'Save');
  await expectSummaryTotal(page, '$200.00');

  await getRow(page, 'Touch-up paint').tap();
  await getButton(page, 'Remove line').tap();
  await expectSummaryTotal(page, '$120.00');
});

test('a discount is saved only with a percent up to 100', async ({ openSummary }) => {
  const page = await openSummary();
  await getRow(page, 'Discount or add-on').tap();

  await getTextbox(page, 'Percent').fill('101');
  await getButton(page, 'Save').tap();
  await expect(getDialog(page)).toContainText('Enter a number from 0 to 100');

  await submitDialog(page, { Percent: '12.5' }, 'Save');
  await expectSummaryTotal(page, '$105.00');
});

test('a flat add-on replaces a discount', async ({ openSummary }) => {
  const page = await openSummary({ adjustmentPct: -12.5 });

  await getRow(page, 'Discount 12.5%').tap();
  await getRadio(page, 'Add-on').tap();
  await getRadio(page, 'Amount').tap();
  await submitDialog(page, { Amount: '40' }, 'Save');

  await expectSummaryTotal(page, '$160.00');
});

test('sales tax is added to the total', async ({ openSummary }) => {
  const page = await openSummary();

  await selectMenuAction(page, 'Sales tax');
  await submitDialog(page, { 'Tax rate': '8.875' }, 'Save');

  await expectSummaryTotal(page, '$130.65');
});
