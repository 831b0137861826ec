import { expect } from '@playwright/test';
import { buildEdit, createSyncClient } from '../../support/syncClient.js';

export const getGroup = (page, name) => page.getByRole('group', { name, exact: true });

/** A row of the Pay screen, a statement or an invoice's shares, by the start of its text. */
export const getPayRow = (page, title) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) });

/** The amounts are formatted, such as "$120.00". */
export async function expectPayFigures(locator, { earned, collected, outstanding }) {
  await expect(locator).toContainText(
    `Earned${earned}Collected${collected}Outstanding${outstanding}`,
  );
}

export function seedPayPct(team, { userId }, payPct) {
  return createSyncClient(team.owner).sync([buildEdit(userId, { payPct }, { kind: 'payPlan' })]);
}
