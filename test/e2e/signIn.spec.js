import { logIn } from '../support/accountRequests.js';
import { submitSignIn } from './support/accountSteps.js';
import { fillFields } from './support/controlSteps.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getHeading, getTextbox } from './support/locators.js';

test('acceptance check 1: a wrong password is named and both fields keep their text', async ({
  openPhone,
  team,
}) => {
  const { page } = await openPhone();
  await submitSignIn(page, { email: team.owner.email, password: 'not the password' });

  await expect(page.getByRole('alert')).toHaveText('Incorrect password');
  await expect(getTextbox(page, 'E-mail')).toHaveValue(team.owner.email);
  await expect(getTextbox(page, 'Password')).toHaveValue('not the password');
});

test('an unknown e-mail is reported at its field', async ({ openPhone }) => {
  const { page } = await openPhone();
  await submitSignIn(page, { email: 'nobody@shop.test', password: 'any password' });

  await expect(page.getByRole('alert')).toHaveText('No account for this e-mail');
  await expect(getTextbox(page, 'E-mail')).toBeFocused();
});

test('signing in offline says No connection, and Retry signs in', async ({ openPhone, team }) => {
  const phone = await openPhone();
  await phone.goOffline();
  await submitSignIn(phone.page, team.owner);
  await expect(phone.page.getByRole('alert')).toContainText('No connection');

  await phone.goOnline();
  await getButton(phone.page, 'Retry').tap();
  await expect(getHeading(phone.page, 'Estimates')).toBeVisible();
});

test('a password is reset with the code from the e-mail', async ({ openPhone, server, team }) => {
  const { email } = team.owner;
  const password = 'a brand new password';
  const { page } = await openPhone();
  await getButton(page, 'Reset password').tap();
  await expect(getHeading(page, 'Reset password')).toBeVisible();
  await fillFields(page, { 'E-mail': email });
  await getButton(page, 'Send code').tap();
  await expect(page.getByText('Check your e-mail')).toBeVisible();

  await fillFields(page, { Code: server.mailbox.readCode(email), 'New password': password });
  await getButton(page, 'Save and sign in').tap();

  await expect(getHeading(page, 'Estimates')).toBeVisible();
  expect((await logIn(server, { email, password })).status).toBe(200);
});
