import { createSyncClient } from '../support/syncClient.js';
import { countTouches } from './support/controlSteps.js';
import { expectTotal, tapPanel } from './support/diagramSteps.js';
import { continueToDiagram, fillEstimateForm, getEstimateRows } from './support/estimateSteps.js';
import { expect, test } from './support/fixtures.js';
import { expectBalanceDue, issueSelectedVehicles, shareInvoice } from './support/invoiceSteps.js';
import { getButton, getTextbox } from './support/locators.js';
import {
  DEALER_NAME,
  ROUTE_DAY_CARS,
  createDealer,
  showBarcode,
  writeFirstCar,
  writeRouteDay,
} from './support/routeDaySteps.js';

const [FIRST_CAR, SECOND_CAR] = ROUTE_DAY_CARS;
const ROUTE_DAY_VINS = ROUTE_DAY_CARS.map(({ vin }) => vin);

test.beforeEach(({ team }) => createDealer(team.owner));

test('route day', async ({ openPhone, team }) => {
  const [technician] = team.technicians;
  const phone = await openPhone(technician);
  await expect(phone.page.getByText('No estimates yet')).toBeVisible();
  await phone.goOffline();

  const plainCarTouchCount = await writeRouteDay(phone);
  let pdf;
  const invoiceTouchCount = await countTouches(phone.page, async () => {
    await getButton(phone.page, 'Done').tap();
    await issueSelectedVehicles(phone.page);
    pdf = await shareInvoice(phone);
  });

  expect(plainCarTouchCount).toBe(3);
  expect(invoiceTouchCount).toBe(4);
  await expectBalanceDue(phone.page, '$1,264.00');
  expect(pdf.text).toMatch(/Balance due\s+\$1,264\.00/);
  expect(pdf.text.match(/\b[A-Z\d]{17}\b/g)).toEqual(ROUTE_DAY_VINS);

  await phone.goOnline();
  const ownerClient = createSyncClient(team.owner);
  await expect(async () => {
    await ownerClient.sync();
    expect(ownerClient.listRecords('invoice')).toMatchObject([
      {
        status: 'issued',
        termsDays: 30,
        totalCents: 126_400,
        vehicles: ROUTE_DAY_VINS.map((vin) => ({ vin })),
      },
    ]);
    expect(ownerClient.listRecords('estimate')).toMatchObject(
      ROUTE_DAY_VINS.map(() => ({ status: 'invoiced' })),
    );
  }).toPass();
});

test('Next car asks only for what the VIN does not give', async ({ phone }) => {
  const { page } = phone;
  await writeFirstCar(phone, FIRST_CAR);

  await getButton(page, 'Next car').tap();
  await showBarcode(phone, 'code128', 'WVWZZZAUZJW000001');

  await expect(page.getByText('Check this VIN against the car')).toBeVisible();
  await expect(getTextbox(page, 'Make')).toHaveCount(0);
  await fillEstimateForm(page, { year: 2018, model: 'Golf', bodyStyle: 'Sedan' });
  await continueToDiagram(page);
  await tapPanel(page, 'Hood');
  await expect(page.getByText('2018 Volkswagen Golf')).toBeVisible();
  await expectTotal(page, '$80.00');
});

test('Done on a car with no damage leaves no empty estimate', async ({ phone }) => {
  const { page } = phone;
  await writeFirstCar(phone, FIRST_CAR);
  await getButton(page, 'Next car').tap();
  await showBarcode(phone, 'code128', SECOND_CAR.vin);
  await continueToDiagram(page);

  await getButton(page, 'Done').tap();

  await expect(page.getByText('Car with no damage removed').last()).toBeVisible();
  await phone.restart();
  await expect(getEstimateRows(page, DEALER_NAME)).toHaveText([/\$80\.00/]);
});
