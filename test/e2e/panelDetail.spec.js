import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import { HAIL_CLAIM_DAMAGE, HAIL_CLAIM_PRICES } from '../support/priceFixtures.js';
import { countTouches } from './support/controlSteps.js';
import { expect, test } from './support/diagramFixtures.js';
import {
  closePanelDetail,
  enterHailCount,
  expectTotal,
  getPanel,
  getPanelCircle,
  holdPanel,
  tapPanel,
} from './support/diagramSteps.js';
import { getButton, getTextbox } from './support/locators.js';
import { pollServer } from './support/pollServer.js';

function indexHailEntries(entries) {
  return Object.fromEntries(
    entries.map(([panelKey, { hailCount, hailSize }]) => [panelKey, { hailCount, hailSize }]),
  );
}

test('the counts and sizes of the hail claim take 32 touches', async ({ openDiagram, team }) => {
  const { page, estimateId } = await openDiagram({ workType: 'hail', prices: HAIL_CLAIM_PRICES });

  const touchCount = await countTouches(page, async () => {
    await enterHailCount(page, 'Hood', 85, 'Quarter');
    await enterHailCount(page, 'Roof', 160);
    await enterHailCount(page, 'Deck lid', 55, 'Nickel');
    await enterHailCount(page, 'Left rail', 22);
    await enterHailCount(page, 'Right rail', 18);
    await enterHailCount(page, 'Left fender', 12);
    await enterHailCount(page, 'Right fender', 8, 'Dime');
    await enterHailCount(page, 'Left front door', 17, 'Quarter');
    await enterHailCount(page, 'Left quarter', 14, 'Nickel');
  });

  expect(touchCount).toBe(32);
  async function getServerEntries() {
    const { body } = await team.owner.request('GET', `/estimates/${estimateId}`);
    return indexHailEntries(body.panels.map((panel) => [panel.panelKey, panel]));
  }
  await pollServer(getServerEntries).toEqual(
    indexHailEntries(Object.entries(HAIL_CLAIM_DAMAGE.panels)),
  );
});

test('the retail door reaches 675.00 in 14 touches', async ({ openDiagram }) => {
  const phone = await openDiagram();
  const { page } = phone;
  const getDentRow = (ordinal) => page.getByRole('group', { name: `Measured dent ${ordinal}` });
  const riKeystrokes = '50';

  const touchCount = await countTouches(page, async () => {
    await holdPanel(phone, 'Left front door');
    await getButton(page, 'Crease or larger dent').tap();
    await getButton(getDentRow(1), 'Longer').tap();
    await getButton(getDentRow(1), 'Longer').tap();
    await getDentRow(1).getByRole('checkbox', { name: 'Crease' }).tap();
    for (const ordinal of [2, 3]) {
      await getButton(page, 'Crease or larger dent').tap();
      await getButton(getDentRow(ordinal), 'Shorter').tap();
    }
    await page.getByRole('switch', { name: 'Aluminum' }).tap();
    await getTextbox(page, 'R&I charge').tap();
    // react-native-web selects a focused field's text on a timer, which can fire between two keys.
    await getTextbox(page, 'R&I charge').fill(riKeystrokes);
    await getButton(page, 'Done').tap();
  });

  await expectTotal(page, '$675.00');
  expect(touchCount + riKeystrokes.length).toBe(14);
});

test('on a per-car list a panel reads Included and its extras add on top', async ({
  openDiagram,
}) => {
  const phone = await openDiagram({ workType: 'route', prices: STARTER_PRICES.flat });
  const { page } = phone;
  await tapPanel(page, 'Hood');
  await expect(getPanelCircle(page, 'Hood')).toContainText('Included');

  await holdPanel(phone, 'Hood');
  await getButton(page, 'Markups, R&I items and more').tap();
  for (const name of ['Deep dent', 'Hood insulator', 'Corrosion protection']) {
    await page.getByRole('checkbox', { name }).tap();
  }
  await closePanelDetail(page);

  // 80.00 a car + 30% + 0.3 hours at 60.00 + 10.00
  await expectTotal(page, '$132.00');
});

test('unpriced damage can be left out, and then priced with a reason', async ({ openDiagram }) => {
  const phone = await openDiagram({
    workType: 'hail',
    prices: { ...STARTER_PRICES.hailByPanel, charges: [] },
    panels: { hood: { hailCount: 400, hailSize: 'half' } },
  });
  const { page } = phone;
  await expect(getPanelCircle(page, 'Hood')).toContainText('Needs a price');

  await holdPanel(phone, 'Hood');
  await getButton(page, 'Leave it out').tap();
  await expect(page.getByText('Left out of the total')).toBeVisible();
  await getButton(page, 'Price it').tap();
  await getTextbox(page, 'Panel price').fill('$1,200.5');
  await getButton(page, 'Save price').tap();
  await expect(page.getByText('Enter a reason for this price')).toBeVisible();
  await getTextbox(page, 'Reason').fill('Agreed with the adjuster');
  await getButton(page, 'Save price').tap();
  await closePanelDetail(page);

  await expectTotal(page, '$1,200.50');
});

test('a not-repairable panel keeps its charge until that is switched off', async ({
  openDiagram,
}) => {
  const phone = await openDiagram({ panels: { hood: { quarter: 3 } } });
  const { page } = phone;
  await holdPanel(phone, 'Hood');

  await page.getByRole('switch', { name: 'Not PDR-repairable' }).tap();
  await expectTotal(page, '$120.00');
  await page.getByRole('switch', { name: 'Remove the charge' }).tap();

  await expect(getPanel(page, 'Hood')).toHaveAccessibleName(
    'Hood, 3 dents, severe damage, $0.00, not PDR-repairable',
  );
});

test('Clear panel can be undone from its message', async ({ openDiagram }) => {
  const phone = await openDiagram({ panels: { hood: { quarter: 3, riCents: 5000 } } });
  const { page } = phone;
  await holdPanel(phone, 'Hood');
  await getButton(page, 'Clear panel').tap();
  await expectTotal(page, '$0.00');

  await getButton(page, 'Undo').tap();

  await expectTotal(page, '$170.00');
});
