import { CLAIM_DETAILS } from '../support/claimFixtures.js';
import { HAIL_CLAIM_DAMAGE, HAIL_CLAIM_PRICES } from '../support/priceFixtures.js';
import {
  fillFields,
  openMenuEntry,
  selectMenuAction,
  waitForModalsToClose,
} from './support/controlSteps.js';
import { expect, test } from './support/fixtures.js';
import { expectBalanceDue, recordPayment } from './support/invoiceSteps.js';
import { getButton, getGroup } from './support/locators.js';
import { expectPayFigures, seedPayPct } from './support/paySteps.js';
import { pollServer } from './support/pollServer.js';
import { seedEstimate } from './support/seedEstimate.js';
import {
  approveOnLinkPage,
  expectSummaryTotal,
  markInvoiced,
  openDraftSummary,
  sendApprovalLink,
  signEstimate,
} from './support/summarySteps.js';

const buildSettledFigures = (amount) => ({
  earned: amount,
  collected: amount,
  outstanding: '$0.00',
});

test('claim to paid', async ({ server, team, openPhone, page: adjusterPage }) => {
  const [tess, theo] = team.technicians;
  await seedPayPct(team, tess, 60);
  await seedPayPct(team, theo, 55);
  const estimateId = await seedEstimate(team, {
    author: tess,
    workType: 'hail',
    prices: HAIL_CLAIM_PRICES,
    customerName: 'Dana Whitfield',
    ...HAIL_CLAIM_DAMAGE,
    ...CLAIM_DETAILS,
  });
  const phone = await openPhone(team.owner);
  const { page } = phone;

  await test.step('the customer signs', async () => {
    await page.getByRole('radio', { name: 'Team' }).tap();
    await openDraftSummary(page);
    await expectSummaryTotal(page, '$4,458.50');
    await signEstimate(phone);
  });

  await test.step('the adjuster approves a supplement by link', async () => {
    await selectMenuAction(page, 'Add a line');
    await fillFields(page, { Description: 'Sunroof R&I', Amount: '187.53' });
    await getButton(page, 'Save').tap();
    await adjusterPage.goto(await sendApprovalLink(phone, 'Insurer'));
    await approveOnLinkPage(adjusterPage, 'Morgan Ellis');
    await expect(adjusterPage.getByRole('status')).toContainText('Approved');
    await getButton(page, 'Back').tap();
    await phone.foreground();
    await expect(page.getByText('Supplement 1 approved by Morgan Ellis (insurer)')).toBeVisible();
  });

  await test.step('the owner splits the job', async () => {
    await selectMenuAction(page, 'Pay split');
    await getButton(page, 'Add a technician').tap();
    await page.getByRole('radio', { name: 'Theo Lindqvist' }).tap();
    await waitForModalsToClose(page);
    await fillFields(page, {
      "Tess Okafor's part": '70',
      "Theo Lindqvist's part": '30',
      "Host shop's cut": '20',
    });
    await expect(getGroup(page, 'Shares')).toContainText(
      /\$929\.21.*\$1,561\.06.*\$613\.28.*\$1,542\.48/,
    );
    await getButton(page, 'Save split').tap();
  });

  await test.step('the insurer and the customer pay the invoice', async () => {
    await markInvoiced(page);
    await getButton(page, 'Open invoice').tap();
    await expectBalanceDue(page, '$4,646.03');
    await recordPayment(page, { share: 'Insurer' });
    await expectBalanceDue(page, '$500.00');
    await recordPayment(page, { share: 'Customer', method: 'Card' });
    await expectBalanceDue(page, '$0.00');

    const fetchEventTypes = async () => {
      const { history } = await server.app.records.find(team.orgId, 'estimate', estimateId);
      return Object.values(history).map(({ type }) => type);
    };
    await pollServer(fetchEventTypes).toContain('paid');
  });

  // 1,561.06 + 613.28 + 929.21 for the host shop + 1,542.48 for the business = 4,646.03.
  for (const [technician, share] of [
    [tess, '$1,561.06'],
    [theo, '$613.28'],
  ]) {
    await test.step(`${technician.user.name} gets a statement of ${share}`, async () => {
      const technicianPhone = await openPhone(technician);
      await openMenuEntry(technicianPhone.page, 'Pay');
      await expectPayFigures(getGroup(technicianPhone.page, 'Totals'), buildSettledFigures(share));
      const { text } = await technicianPhone.capturePdf(() =>
        getButton(technicianPhone.page, 'Share statement').tap(),
      );
      expect(text).toContain('2021 Honda Accord');
      expect(new Set(text.match(/\$[\d,.]+/g))).toEqual(new Set([share, '$0.00']));
    });
  }

  await test.step('the owner sees that the shares add up', async () => {
    await phone.restart();
    await openMenuEntry(page, 'Pay');
    await expectPayFigures(
      page.getByRole('button', { name: /^Host shop/ }),
      buildSettledFigures('$929.21'),
    );
    await expect(getGroup(page, 'Totals')).toContainText(
      /All jobsEarned\$4,646\.03.*The business keepsEarned\$1,542\.48/,
    );
  });
});
