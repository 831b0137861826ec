import { createUniqueEmail, TEST_PASSWORD } from '../support/testAccounts.js';
import { fillFields, openMenuEntry, tapDialogButton } from './support/controlSteps.js';
import { createEstimate } from './support/estimateSteps.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getRow } from './support/locators.js';
import { pollServer } from './support/pollServer.js';
import { openSeededSummary } from './support/priceSteps.js';
import { seedEstimate } from './support/seedEstimate.js';

const getMemberRow = (page, email) => page.getByRole('button', { name: email });

async function sendInvitation(page, email) {
  await openMenuEntry(page, 'Team');
  await getButton(page, 'Invite a technician').tap();
  await fillFields(page, { 'E-mail': email });
  await tapDialogButton(page, 'Send invitation');
}

test('an invited technician joins with the mailed code and writes a first estimate', async ({
  openPhone,
  phone,
  server,
  team,
}) => {
  const email = createUniqueEmail('invited');
  await sendInvitation(phone.page, email);
  await expect(getMemberRow(phone.page, email)).toContainText('Code valid until');

  const { page } = await openPhone();
  await getButton(page, 'Join a team').tap();
  await fillFields(page, {
    Code: server.mailbox.readCode(email),
    'E-mail': email,
    'Your name': 'Noor Haddad',
    'Choose a password': TEST_PASSWORD,
  });
  await getButton(page, 'Join team').tap();
  await createEstimate(page, { customerName: 'First customer' });

  await pollServer(
    async () => (await team.owner.request('GET', '/estimates')).body.items,
  ).toMatchObject([{ customerName: 'First customer' }]);
});

test("inviting another team's member says so", async ({ phone, server }) => {
  const otherTeam = await server.createTeam();
  await sendInvitation(phone.page, otherTeam.owner.email);
  await expect(phone.page.getByRole('alert')).toContainText('another team');
});

test('a resent invitation can then be revoked', async ({ phone: { page }, server, team }) => {
  const email = createUniqueEmail('invited');
  await team.owner.request('POST', '/members', { email });
  await openMenuEntry(page, 'Team');
  await getMemberRow(page, email).tap();
  await tapDialogButton(page, 'Resend invitation');
  await expect(page.getByText(`New code sent to ${email}`)).toBeVisible();
  expect(server.mailbox.listMails(email)).toHaveLength(2);

  await getMemberRow(page, email).tap();
  await tapDialogButton(page, 'Revoke invitation');
  await expect(page.getByText('Invitation revoked')).toBeVisible();
  await expect(getMemberRow(page, email)).toHaveCount(0);
});

test('a removed member is signed out at the next check and told why', async ({
  openPhone,
  phone: { page },
  team,
}) => {
  const [technician] = team.technicians;
  const technicianPhone = await openPhone(technician);
  await openMenuEntry(page, 'Team');
  await getMemberRow(page, technician.email).tap();
  await tapDialogButton(page, 'Remove from team');
  await tapDialogButton(page, 'Remove');
  await expect(page.getByText(`${technician.name} was removed`)).toBeVisible();

  await technicianPhone.foreground();
  await expect(
    technicianPhone.page.getByText('You were removed from Summit Dent Repair'),
  ).toBeVisible();
  await expect(getButton(technicianPhone.page, 'Sign in')).toBeVisible();
});

test('the owner hands an estimate over to a technician', async ({ openPhone, team }) => {
  const [technician] = team.technicians;
  const path = `/estimates/${await seedEstimate(team)}`;
  const { page } = await openPhone(team.owner);
  await openSeededSummary(page);

  await getButton(page, 'More actions').tap();
  await getRow(page, 'Hand').tap();
  await page.getByRole('radio', { name: technician.name }).tap();

  const fetchAuthorId = async () => (await team.owner.request('GET', path)).body.authorId;
  await pollServer(fetchAuthorId).toBe(technician.userId);
});
