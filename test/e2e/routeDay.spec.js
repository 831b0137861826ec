import { expectTotal, tapPanel } from './support/diagramSteps.js';
import {
  continueToDiagram,
  fillEstimateForm,
  getButton,
  getEstimateRows,
  getTextbox,
} from './support/estimateSteps.js';
import { expect, test } from './support/fixtures.js';
import {
  DEALER_NAME,
  ROUTE_DAY_CARS,
  createDealer,
  showBarcode,
  writeFirstCar,
  writeRouteDay,
} from './support/routeDaySteps.js';

const [FIRST_CAR, SECOND_CAR] = ROUTE_DAY_CARS;

test.beforeEach(({ team }) => createDealer(team.owner));

test('a dealer lot is written up offline from barcodes, and then syncs', async ({
  openPhone,
  team,
}) => {
  const [technician] = team.technicians;
  const phone = await openPhone(technician);
  await expect(phone.page.getByText('No estimates yet')).toBeVisible();
  await phone.goOffline();

  const plainCarTouchCount = await writeRouteDay(phone);
  await getButton(phone.page, 'Done').tap();
  await phone.goOnline();

  expect(plainCarTouchCount).toBe(3);
  await expect(async () => {
    const { items } = (await technician.request('GET', '/estimates')).body;
    expect(items.map(({ vin }) => vin).reverse()).toEqual(ROUTE_DAY_CARS.map(({ vin }) => vin));
    expect(items.reduce((sum, { total }) => sum + total, 0)).toBe(126_400);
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
