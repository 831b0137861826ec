import { lightColors } from '../../src/components/theme/colors.js';
import {
  closePanelDetail,
  enterHailCount,
  expectTotal,
  getPanel,
  getPanelCircle,
  holdPanel,
  tapPanel,
} from './support/diagramSteps.js';
import { createEstimate, openEstimate } from './support/estimateSteps.js';
import { expect, test } from './support/diagramFixtures.js';
import { getButton, getRadio, getTextbox } from './support/locators.js';
import { pollServer } from './support/pollServer.js';

function formatRgb(hexColor) {
  return `rgb(${hexColor
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(', ')})`;
}

async function expectCircle(page, panelLabel, { count, tag, severity }) {
  const panel = getPanelCircle(page, panelLabel);
  const circle = panel.getByText(String(count), { exact: true }).locator('..');
  await expect(circle).toHaveCSS(
    'background-color',
    formatRgb(lightColors.severity[severity].fill),
  );
  await expect(panel.getByText(tag, { exact: true })).toBeVisible();
}

test('acceptance check 2: the three-step guide shows on the first diagram only', async ({
  phone,
}) => {
  const { page } = phone;
  await createEstimate(page);

  for (const [title, buttonName] of [
    ['Each circle is a panel', 'Next'],
    ['Tap to add a dent', 'Next'],
    ['Press and hold for details', 'Got it'],
  ]) {
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await getButton(page, buttonName).tap();
  }
  await getButton(page, 'Back').tap();
  await phone.restart();
  await openEstimate(page);
  await tapPanel(page, 'Hood');

  await expect(getPanel(page, 'Hood')).toHaveAccessibleName(/1 dent/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('acceptance check 3: the help sheet lists the four colors and both gestures', async ({
  openDiagram,
}) => {
  const { page } = await openDiagram();

  await getButton(page, 'Help').tap();

  for (const text of [
    'Grey: no damage',
    'Green: light damage',
    'Yellow: moderate damage',
    'Red: severe damage',
    'Tap to add a dent',
    'Press and hold for details',
  ]) {
    await expect(page.getByRole('dialog').getByText(text)).toBeVisible();
  }
});

test('acceptance check 4: three quarter taps make the hood green at 120.00', async ({
  openDiagram,
}) => {
  const { page } = await openDiagram();
  await expect(getPanel(page, 'Hood')).toHaveAccessibleName('Hood, no damage');

  await tapPanel(page, 'Hood', { size: 'Quarter', count: 3 });

  await expect(getPanel(page, 'Hood')).toHaveAccessibleName('Hood, 3 dents, light damage, $120.00');
  await expectCircle(page, 'Hood', { count: 3, tag: '$120', severity: 'light' });
  await expectTotal(page, '$120.00');
});

test('acceptance check 5: aluminum and R&I make the hood yellow at 200.00', async ({
  openDiagram,
}) => {
  const phone = await openDiagram({ panels: { hood: { quarter: 3 } } });
  const { page } = phone;

  await holdPanel(phone, 'Hood');
  await page.getByRole('switch', { name: 'Aluminum' }).tap();
  await getTextbox(page, 'R&I charge').fill('50.00');

  await expect(page.getByRole('dialog').getByText('$200.00')).toBeVisible();
  await closePanelDetail(page);
  await expectCircle(page, 'Hood', { count: 3, tag: '$200', severity: 'moderate' });
});

test('acceptance check 6: forty hail dents make the roof red at 450.00', async ({
  openDiagram,
}) => {
  const { page } = await openDiagram({ workType: 'hail' });

  await enterHailCount(page, 'Roof', 40);

  await expect(getPanel(page, 'Roof')).toHaveAccessibleName(
    'Roof, 40 dents, severe damage, $450.00',
  );
  await expectCircle(page, 'Roof', { count: 40, tag: '$450', severity: 'severe' });
});

test('twenty fast taps count twenty', async ({ openDiagram }) => {
  const { page, context } = await openDiagram();
  const { x, y, width, height } = await getPanel(page, 'Roof').boundingBox();
  const session = await context.newCDPSession(page);
  const tapEvents = [
    { type: 'touchStart', touchPoints: [{ x: x + width / 2, y: y + height / 2 }] },
    { type: 'touchEnd', touchPoints: [] },
  ];

  // No event waits for the previous one to be handled.
  await Promise.all(
    Array(20)
      .fill(tapEvents)
      .flat()
      .map((event) => session.send('Input.dispatchTouchEvent', event)),
  );

  await expect(getPanel(page, 'Roof')).toHaveAccessibleName(/^Roof, 20 dents/);
});

test('a hold adds no dent while the sheet slides in', async ({ openDiagram }) => {
  const phone = await openDiagram({}, { reducedMotion: 'no-preference' });

  await holdPanel(phone, 'Roof');
  await closePanelDetail(phone.page);

  await expect(getPanel(phone.page, 'Roof')).toHaveAccessibleName('Roof, no damage');
});

test('an estimate can be written by labels alone, through the panel list', async ({
  phone,
  team,
}) => {
  const { page } = phone;
  await createEstimate(page);
  await getButton(page, 'Skip').press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await getButton(page, 'Show panel list').press('Enter');
  await getRadio(page, 'Quarter').press('Enter');
  await getButton(page, 'Add dent to Hood').press('Enter');
  await getButton(page, 'Add dent to Hood').press('Enter');
  await getButton(page, 'Add dent to Roof').press('Enter');
  await getButton(page, 'Undo last change').press('Enter');
  await getPanel(page, 'Hood').press('Enter');
  await page.getByRole('switch', { name: 'Aluminum' }).press('Space');
  await getTextbox(page, 'R&I charge').fill('50');
  await getButton(page, 'Done').press('Enter');

  await expectTotal(page, '$200.00');
  const getServerTotal = async () =>
    (await team.owner.request('GET', '/estimates')).body.items[0]?.total;
  await pollServer(getServerTotal).toBe(20000);
});

test('at 360×640 the keypad keeps the selected circle in view at full size', async ({
  openDiagram,
}) => {
  const { page } = await openDiagram(
    { workType: 'hail', bodyStyle: 'pickup' },
    { viewport: { width: 360, height: 640 } },
  );

  await enterHailCount(page, 'Rear bumper', 3);

  await expect(getPanel(page, 'Rear bumper')).toBeInViewport({ ratio: 1 });
  const { width, height } = await getPanel(page, 'Rear bumper').boundingBox();
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
});

test('route work shows the whole vehicle on a small phone', async ({ openDiagram }) => {
  const { page } = await openDiagram(
    { workType: 'route' },
    { viewport: { width: 360, height: 640 } },
  );

  await expect(getPanel(page, 'Rear bumper')).toBeInViewport({ ratio: 1 });
});
