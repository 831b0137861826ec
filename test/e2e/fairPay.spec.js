import { getButton, getRadio } from './support/estimateSteps.js';
import { expect, test } from './support/fixtures.js';
import { getRow, getVisibleText, openSeededSummary } from './support/priceSteps.js';
import { seedEstimate } from './support/seedEstimate.js';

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
  await getButton(page, 'Dismiss: Corrosion protection').tap();
  await getButton(page, 'Add $180.00: Headliner R&I').tap();
  await getButton(page, 'Add $112.50: Large roof markup').tap();

  await expect(page.getByText('No missed charges to suggest')).toBeVisible();
  await expect(getVisibleText(page, '$742.50')).toBeVisible();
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
