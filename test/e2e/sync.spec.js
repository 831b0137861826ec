import { getPanel, skipGuide, tapPanel } from './support/diagramSteps.js';
import { createEstimate, getEstimateRows, openEstimate } from './support/estimateSteps.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getRadio, getSyncStatusLine } from './support/locators.js';
import { seedEstimate } from './support/seedEstimate.js';

async function syncNow(page) {
  await getSyncStatusLine(page).tap();
  await Promise.all([page.waitForResponse('**/sync'), getButton(page, 'Sync now').tap()]);
  await getButton(page, 'Back').tap();
}

/** Makes every IndexedDB write fail, as a full disk does, until the returned function is called. */
async function fillStorage(page) {
  const originalPut = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
    return put;
  });
  return () =>
    originalPut.evaluate((put) => {
      IDBObjectStore.prototype.put = put;
    });
}

test("two phones edit one estimate offline, and both end with both people's work", async ({
  openPhone,
  team,
}) => {
  await seedEstimate(team, { author: team.technicians[0], customerName: 'Dana Whitfield' });
  const phones = await Promise.all([openPhone(team.technicians[0]), openPhone(team.owner)]);
  await getRadio(phones[1].page, 'Team').tap();
  const taps = [
    { panelLabel: 'Roof', size: 'Quarter', count: 3 },
    { panelLabel: 'Left fender', size: 'Dime', count: 2 },
  ];

  await Promise.all(
    phones.map(async (phone, index) => {
      const { page } = phone;
      await expect(getEstimateRows(page)).toHaveCount(1);
      await phone.goOffline();
      await openEstimate(page);
      await skipGuide(page);
      await tapPanel(page, taps[index].panelLabel, taps[index]);
      await tapPanel(page, 'Hood');
      await getButton(page, 'Back').tap();
      await expect(getSyncStatusLine(page)).toHaveText('Offline · 1 saved on this phone');
    }),
  );
  for (const phone of phones) {
    await phone.goOnline();
    await expect(getSyncStatusLine(phone.page)).toHaveText('Up to date');
  }
  await syncNow(phones[0].page);

  const totals = [];
  for (const { page } of phones) {
    await openEstimate(page);
    await expect(getPanel(page, 'Roof')).toHaveAccessibleName(/3 dents/);
    await expect(getPanel(page, 'Left fender')).toHaveAccessibleName(/2 dents/);
    await expect(getPanel(page, 'Hood')).toHaveAccessibleName(/2 dents/);
    totals.push(await page.getByRole('status', { name: /^Total/ }).textContent());
  }
  expect(totals[0]).toBe(totals[1]);
});

test('a refused edit shows its reason and becomes a new draft', async ({ openPhone, team }) => {
  const estimateId = await seedEstimate(team, {
    author: team.technicians[0],
    customerName: 'Dana Whitfield',
    panels: { roof: { riCents: 5_000 } },
  });
  const phone = await openPhone(team.technicians[0]);
  const { page } = phone;
  await openEstimate(page);
  await skipGuide(page);
  await phone.goOffline();
  await tapPanel(page, 'Hood', { size: 'Quarter', count: 3 });
  await getButton(page, 'Back').tap();
  for (const status of ['approved', 'invoiced']) {
    await team.owner.request('PATCH', `/estimates/${estimateId}`, { status });
  }

  await phone.goOnline();
  await expect(getSyncStatusLine(page)).toHaveText('1 change refused');
  await getSyncStatusLine(page).tap();
  await expect(
    page.getByText('This estimate is invoiced, so only the account owner'),
  ).toBeVisible();
  await getButton(page, 'Save as new draft').tap();
  await getButton(page, 'Back').tap();

  await expect(getSyncStatusLine(page)).toHaveText('Up to date');
  await expect(getEstimateRows(page, 'Draft')).toContainText('$170.00');
  await expect(getEstimateRows(page, 'Invoiced')).toContainText('$50.00');
});

test('a failed local write shows on the diagram until it is saved', async ({ phone }) => {
  const { page } = phone;
  await createEstimate(page);
  await skipGuide(page);
  await phone.goOffline();
  const freeStorage = await fillStorage(page);
  await tapPanel(page, 'Hood', { count: 2 });
  const notice = page.getByRole('alert').filter({ hasText: 'Not saved' });
  await getButton(notice, 'Retry').tap();
  await expect(notice).toBeVisible();

  await freeStorage();
  await phone.foreground();
  await expect(notice).toBeHidden();
  await phone.restart();
  await openEstimate(page);
  await expect(getPanel(page, 'Hood')).toHaveAccessibleName(/2 dents/);
});
