import { fillFields } from './controlSteps.js';
import { getButton } from './locators.js';

export async function submitSignIn(page, { email, password }) {
  await fillFields(page, { 'E-mail': email, Password: password });
  await getButton(page, 'Sign in').tap();
}

/** Taps `target`, and returns the page that it opens outside the app. */
export async function openExternalPage(phone, target) {
  const [externalPage] = await Promise.all([phone.context.waitForEvent('page'), target.tap()]);
  return externalPage;
}
