import axe from 'axe-core';
import { expect, test } from './support/fixtures.js';

async function listAccessibilityViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations.map(({ id }) => id);
}

test('a technician requests deletion on the public page', async ({ page, server, team }) => {
  const [technician] = team.technicians;
  await page.goto(`${server.config.publicUrl}/delete-account`);

  await page.getByLabel('E-mail').fill(technician.email);
  await page.getByRole('button', { name: 'Send code' }).tap();
  await expect(page.getByRole('heading', { name: 'Confirm with your code' })).toBeVisible();
  await page.getByLabel('Code').fill(server.mailbox.readCode(technician.email));
  await page.getByRole('button', { name: 'Delete my data' }).tap();

  await expect(page.getByRole('heading')).toHaveText(
    'Request received; your data will be removed within 30 days',
  );
  expect((await technician.request('GET', '/me')).body.deletionRequest.state).toBe('received');
});

for (const colorScheme of ['light', 'dark']) {
  test(`the public pages pass axe in ${colorScheme} mode`, async ({ page, server }) => {
    await page.emulateMedia({ colorScheme });

    for (const path of ['privacy', 'delete-account', 'open/join?email=a@shop.test&code=12345678']) {
      await page.goto(`${server.config.publicUrl}/${path}`);
      expect(await listAccessibilityViolations(page), path).toEqual([]);
    }
  });
}
