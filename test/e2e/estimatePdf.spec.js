import { CLAIM_DETAILS } from '../support/claimFixtures.js';
import { postTestPhoto } from '../support/photoRequests.js';
import { HAIL_CLAIM_DAMAGE, HAIL_CLAIM_PRICES } from '../support/priceFixtures.js';
import { openEstimate } from './support/estimateSteps.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getTextbox } from './support/locators.js';
import { seedApprovedEstimate, seedEstimate } from './support/seedEstimate.js';
import { openDraftSummary } from './support/summarySteps.js';

test('a hail claim prints as real text on one page, followed by its photos', async ({
  team,
  openPhone,
}) => {
  const estimateId = await seedEstimate(team, {
    customerName: 'Dana <b>Whitfield</b>',
    workType: 'hail',
    prices: HAIL_CLAIM_PRICES,
    ...HAIL_CLAIM_DAMAGE,
    ...CLAIM_DETAILS,
    deductibleCents: null,
  });
  await postTestPhoto(team.owner, { estimateId, panelKey: 'roof' });
  const phone = await openPhone(team.owner);
  const { page } = phone;
  await openDraftSummary(page, 'Dana');
  await page.getByRole('button', { name: /^Claim details/ }).tap();
  await getTextbox(page, 'Deductible').fill('500');
  await getButton(page, 'Save').tap();

  await getButton(page, 'Share PDF').tap();
  const pdf = await phone.capturePdf(() => getButton(page, 'Estimate with 1 photo').tap());

  expect(pdf.fileName).toMatch(/^Estimate-T-\d+\.pdf$/);
  expect(pdf.pages).toEqual([expect.any(String), expect.stringMatching(/Photos.*\sRoof/)]);
  for (const expectedText of [
    'Summit Dent Repair',
    'Dana <b>Whitfield</b>',
    '2021 Honda Accord',
    'Claim 07-4471-K22',
    'Aluminum 25% $162.50',
    'Difference requested $1,358.50',
    'Insurer $3,958.50',
    'Customer (deductible) $500.00',
    'Total $4,458.50',
    'Signature',
  ]) {
    expect(pdf.pages[0]).toContain(expectedText);
  }
});

test('a long estimate repeats its header on each page and splits no row', async ({
  team,
  openPhone,
}) => {
  const indexes = Array.from({ length: 70 }, (_, index) => index);
  const lines = indexes.map((index) => [
    `line${index}`,
    {
      description: `Start${index}x ${'Door edge repair '.repeat(index % 10)}End${index}x`,
      cents: 100,
    },
  ]);
  await seedApprovedEstimate(team, { lines: Object.fromEntries(lines) });
  const phone = await openPhone(team.owner);
  await openEstimate(phone.page, 'Retail customer');

  const { pages } = await phone.capturePdf(() => getButton(phone.page, 'Share PDF').tap());

  expect(pages.length).toBeGreaterThan(2);
  // Only a predicted page break has the caption, so this also shows that no page overflowed.
  for (const text of pages.slice(1)) expect(text).toMatch(/continued\sPanel Repair Amount/);
  for (const index of indexes) {
    expect(pages.find((text) => text.includes(`Start${index}x`))).toContain(`End${index}x`);
  }
});
