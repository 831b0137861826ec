import { expect } from '@playwright/test';
import { buildEdit, createSyncClient } from '../../support/syncClient.js';

/** The amounts are formatted, such as "$120.00". */
export async function expectPayFigures(locator, { earned, collected, outstanding }) {
  await expect(locator).toContainText(
    `Earned${earned}Collected${collected}Outstanding${outstanding}`,
  );
}

export function seedPayPct(team, { userId }, payPct) {
  return createSyncClient(team.owner).applyChanges([
    buildEdit(userId, { payPct }, { kind: 'payPlan' }),
  ]);
}
