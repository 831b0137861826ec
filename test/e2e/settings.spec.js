import { logIn } from '../support/accountRequests.js';
import { createTestJpeg } from '../support/photoImages.js';
import { fillFields, openMenuEntry, tapDialogButton } from './support/controlSteps.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getHeading } from './support/locators.js';
import { pollServer } from './support/pollServer.js';

async function openBusinessDetails(page) {
  await openMenuEntry(page, 'Settings');
  await page.getByRole('button', { name: /^Business details/ }).tap();
}

test('acceptance check 11: a deletion request is confirmed and stored as received', async ({
  openPhone,
  team,
}) => {
  const [technician] = team.technicians;
  const { page } = await openPhone(technician);
  await openMenuEntry(page, 'Settings');
  await getButton(page, 'Request data deletion').tap();
  await tapDialogButton(page, 'Request deletion');

  await expect(
    page.getByText('Request received; your data will be removed within 30 days'),
  ).toBeInViewport();
  const { body } = await technician.request('GET', '/deletion-requests');
  expect(body.items).toMatchObject([{ userId: technician.userId, state: 'received' }]);
});

test('business details, with a logo and a tax rate, reach the server', async ({
  phone,
  server,
  team,
}) => {
  const { page } = phone;
  await openBusinessDetails(page);
  const logo = { name: 'logo.jpg', mimeType: 'image/jpeg', buffer: await createTestJpeg() };
  await phone.pickFiles(() => getButton(page, 'Choose logo').tap(), [logo]);
  await expect(getButton(page, 'Change logo')).toBeVisible();
  await fillFields(page, { Address: '12 Main St\nTulsa, OK', 'Sales tax rate': '8,875' });
  await getButton(page, 'Save').tap();

  await expect(getHeading(page, 'Settings')).toBeVisible();
  await pollServer(() =>
    server.app.records.find(team.orgId, 'settings', 'organization'),
  ).toMatchObject({
    address: '12 Main St\nTulsa, OK',
    taxRatePct: 8.875,
    logoDataUri: expect.stringMatching(/^data:image\//),
  });
});

test('leaving a form asks before typed text is discarded', async ({ openPhone }) => {
  const { page } = await openPhone();
  await getButton(page, 'Create account').tap();
  await fillFields(page, { 'Your name': 'Noor Haddad' });
  await getButton(page, 'Back').tap();
  await tapDialogButton(page, 'Discard');
  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('signing out with unsynced work says that it stays on this phone', async ({ phone }) => {
  const { page } = phone;
  await openBusinessDetails(page);
  await fillFields(page, { Phone: '555-0142' });
  await phone.goOffline();
  await getButton(page, 'Save').tap();

  await getButton(page, 'Sign out').tap();
  await expect(page.getByRole('dialog')).toContainText('Unsynced work stays on this phone');
  await tapDialogButton(page, 'Sign out');
  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a changed password works for the next sign-in', async ({ phone: { page }, server, team }) => {
  const { email } = team.owner;
  const password = 'a brand new password';
  await openMenuEntry(page, 'Settings');
  await getButton(page, 'Change password').tap();
  await fillFields(page, { 'Current password': team.owner.password, 'New password': password });
  await getButton(page, 'Change password').tap();

  await expect(getHeading(page, 'Settings')).toBeVisible();
  expect((await logIn(server, { email, password })).status).toBe(200);
});
