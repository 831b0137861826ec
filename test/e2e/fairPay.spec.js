import { chooseOption, submitDialog } from './support/controlSteps.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getRadio, getRow } from './support/locators.js';
import { openSeededSummary } from './support/priceSteps.js';
import { seedEstimate } from './support/seedEstimate.js';
import { expectSummaryTotal } from './support/summarySteps.js';

/** A technician, offline, reviews an SUV whose roof is 450.00 on the hail matrix. */
async function openRoofSummary(openPhone, team) {
  const [author] = team.technicians;
  await seedEstimate(team, {
    author,
    workType: 'hail',
    bodyStyle: 'suv',
    panels: { roof: { hailCount: 40 } },
  });
  const phone = await openPhone(author);
  await openSeededSummary(phone.page);
  await phone.goOffline();
  return phone.page;
}

test('a missed charge changes the total only when it is added', async ({ openPhone, team }) => {
  const page = await openRoofSummary(openPhone, team);
  await expectSummaryTotal(page, '$450.00');

  await getButton(page, 'Add $180.00: Headliner R&I').tap();

  await expectSummaryTotal(page, '$630.00');
});

test('the same damage is priced under another list, panel by panel', async ({
  openPhone,
  team,
}) => {
  const page = await openRoofSummary(openPhone, team);
  await getRow(page, 'Compare with another list').tap();
  await getRadio(page, 'Quarter').tap();

  await expect(page.getByText('Standard hail pays $175.00 more')).toBeVisible();
  await expect(
    page.getByRole('group', { name: 'Roof: $450.00 on this estimate, $615.00' }),
  ).toBeVisible();
});

test('hail counted without a size is priced on a by-size list in one more touch', async ({
  openPhone,
  team,
}) => {
  const page = await openRoofSummary(openPhone, team);
  await getButton(page, 'More actions').tap();
  await getRow(page, 'Price list').tap();
  await chooseOption(page, 'Standard hail');
  await expect(page.getByText('Roof is not priced')).toHaveCount(0);

  await getButton(page, 'Quarter').tap();

  await expectSummaryTotal(page, '$625.00');
});

test('a price set on an unpriced panel can be undone', async ({ openPhone, team }) => {
  await seedEstimate(team, { dents: { long: { panelKey: 'hood', lengthInches: 30 } } });
  const { page } = await openPhone(team.owner);
  await openSeededSummary(page);

  await getButton(page, 'Set a price: Hood is not priced').tap();
  await submitDialog(page, { 'Panel price': '900', Reason: 'Long dent' }, 'Save price');
  await expectSummaryTotal(page, '$900.00');
  await getButton(page, 'Undo').tap();

  await expect(page.getByText('The total is incomplete')).toBeVisible();
});
