import { logIn } from '../support/accountRequests.js';
import { createUniqueEmail, TEST_PASSWORD } from '../support/testAccounts.js';
import { openExternalPage, submitSignIn } from './support/accountSteps.js';
import { fillFields } from './support/controlSteps.js';
import { createEstimate, getEstimateRows } from './support/estimateSteps.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getHeading } from './support/locators.js';
import { pollServer } from './support/pollServer.js';

const INACTIVE_HEADING = "Your team's subscription is inactive";

test('acceptance check 8: a technician is signed out at a lapse, with no billing button', async ({
  openPhone,
  server,
  team,
}) => {
  const phone = await openPhone(team.technicians[0]);
  const { page } = phone;
  await expect(getHeading(page, 'No estimates yet')).toBeVisible();

  await server.setSubscription(team.orgId, 'canceled');
  await phone.foreground();

  await expect(getHeading(page, INACTIVE_HEADING)).toBeVisible();
  await expect(page.getByText('Ask your account owner to renew')).toBeVisible();
  await expect(page.getByRole('button', { name: /billing/i })).toHaveCount(0);
  await phone.restart();
  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('acceptance check 9: a lapsed owner gets Manage billing, which opens the portal', async ({
  openPhone,
  server,
  team,
}) => {
  await server.setSubscription(team.orgId, 'canceled');
  const phone = await openPhone();
  await submitSignIn(phone.page, team.owner);
  await expect(getHeading(phone.page, INACTIVE_HEADING)).toBeVisible();

  const portal = await openExternalPage(phone, getButton(phone.page, 'Manage billing'));
  await expect(getHeading(portal, 'Billing portal')).toBeVisible();
});

test('a newcomer creates an account, subscribes in the portal and reaches the list', async ({
  openPhone,
  server,
}) => {
  const email = createUniqueEmail('newcomer');
  const phone = await openPhone(undefined, { timezoneId: 'America/Denver' });
  const { page } = phone;
  await getButton(page, 'Create account').tap();
  await fillFields(page, {
    'Your name': 'Noor Haddad',
    'E-mail': email,
    Password: TEST_PASSWORD,
    'Business name': 'Front Range Dents',
  });
  await getButton(page, 'Create account').tap();
  await expect(getHeading(page, 'Subscription required')).toBeVisible();

  const portal = await openExternalPage(phone, getButton(page, 'Manage billing'));
  await getButton(portal, 'Subscribe').tap();
  await expect(getHeading(portal, 'Your subscription is active')).toBeVisible();
  await portal.close();
  await phone.foreground();

  await expect(getHeading(page, 'No estimates yet')).toBeVisible();
  const { user } = (await logIn(server, { email })).body;
  const settings = await server.app.records.find(user.orgId, 'settings', 'organization');
  expect(settings).toMatchObject({ businessName: 'Front Range Dents', timeZone: 'America/Denver' });
});

test('work left unsynced at a lapse uploads after renewal', async ({ phone, server, team }) => {
  const { page } = phone;
  const listServerEstimates = async () =>
    (await team.owner.request('GET', '/estimates')).body.items;
  await expect(getHeading(page, 'No estimates yet')).toBeVisible();
  await phone.goOffline();
  await createEstimate(page, { customerName: 'Written offline' });
  await server.setSubscription(team.orgId, 'canceled');
  await phone.goOnline();
  await expect(getHeading(page, INACTIVE_HEADING)).toBeVisible();

  await server.setSubscription(team.orgId, 'active');
  expect(await listServerEstimates()).toEqual([]);
  await getButton(page, "I've renewed").tap();

  await expect(getEstimateRows(page, 'Written offline')).toBeVisible();
  await pollServer(listServerEstimates).toMatchObject([{ customerName: 'Written offline' }]);
});

test('the owner is warned while a payment is past due', async ({ openPhone, server, team }) => {
  await server.setSubscription(team.orgId, 'past_due');
  const { page } = await openPhone(team.owner);
  await expect(page.getByText('Your payment is past due')).toBeVisible();
  await expect(getButton(page, 'Manage billing')).toBeVisible();
});

test('a lapsed owner can download the export', async ({ openPhone, server, team }) => {
  await server.setSubscription(team.orgId, 'canceled');
  const phone = await openPhone();
  await submitSignIn(phone.page, team.owner);

  const [response] = await Promise.all([
    phone.context.waitForEvent(
      'response',
      (candidate) => candidate.headers()['content-type'] === 'application/zip',
    ),
    phone.page.getByRole('button', { name: /^Export all data/ }).tap(),
  ]);
  expect(response.status()).toBe(200);
});
