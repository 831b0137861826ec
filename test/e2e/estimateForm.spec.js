import { createSyncClient } from '../support/syncClient.js';
import { VIN_PREFIXES, buildVin } from '../support/vins.js';
import { openMenuEntry } from './support/controlSteps.js';
import { expect, test } from './support/diagramFixtures.js';
import { expectTotal, getPanel, skipGuide } from './support/diagramSteps.js';
import { continueToDiagram, fillEstimateForm, getEstimateRows } from './support/estimateSteps.js';
import { getButton, getRadio, getTextbox } from './support/locators.js';
import { pollServer } from './support/pollServer.js';

test('a bad year and VIN get a message at the field and keep their text', async ({ phone }) => {
  const { page } = phone;
  await getButton(page, 'New estimate').tap();

  await fillEstimateForm(page, { year: 1949, vin: '1hgcv1f3oma000001' });
  await getButton(page, 'Continue to diagram').tap();

  await expect(page.getByText('Enter a year from 1950 to')).toBeVisible();
  await expect(page.getByText('A VIN is 17 characters with no I, O or Q')).toBeVisible();
  await expect(getTextbox(page, 'Year')).toHaveValue('1949');
  await expect(getTextbox(page, 'VIN')).toHaveValue('1hgcv1f3oma000001');
});

test('a VIN fills empty fields and replaces typed ones only on request', async ({ phone }) => {
  const { page } = phone;
  await getButton(page, 'New estimate').tap();
  await fillEstimateForm(page, { model: 'Sorento' });

  await fillEstimateForm(page, { vin: buildVin(VIN_PREFIXES.telluride2020).toLowerCase() });

  await expect(getTextbox(page, 'Year')).toHaveValue('2020');
  await expect(getRadio(page, 'SUV')).toBeChecked();
  await expect(getTextbox(page, 'Model')).toHaveValue('Sorento');
  await getButton(page, 'Use these details').tap();
  await expect(getTextbox(page, 'Model')).toHaveValue('Telluride');
});

test("a colleague's VIN gives a warning without their estimate", async ({ openPhone, team }) => {
  const [technician, colleague] = team.technicians;
  const vin = buildVin(VIN_PREFIXES.camry2022);
  await createSyncClient(colleague).createEstimate({ vin, number: 'Z-4321' });
  const { page } = await openPhone(technician);

  await getButton(page, 'New estimate').tap();
  await fillEstimateForm(page, { vin });

  await expect(page.getByText('Someone on your team wrote an estimate')).toBeVisible();
  await expect(page.getByText('Z-4321')).toHaveCount(0);
});

test('an edit keeps a field that was changed elsewhere meanwhile', async ({ openPhone, team }) => {
  const path = `/estimates/${await createSyncClient(team.owner).createEstimate({ color: 'Red' })}`;
  const phone = await openPhone(team.owner);
  await phone.hold(getEstimateRows(phone.page));
  await getButton(phone.page, 'Edit details').tap();
  await fillEstimateForm(phone.page, { plate: 'KXT-4820' });

  await team.owner.request('PATCH', path, { color: 'Blue' });
  await getButton(phone.page, 'Save changes').tap();

  await pollServer(async () => (await team.owner.request('GET', path)).body).toMatchObject({
    plate: 'KXT-4820',
    color: 'Blue',
  });
});

test('suggestions, a swatch and a stock number describe the vehicle', async ({ phone }) => {
  const { page } = phone;
  await getButton(page, 'New estimate').tap();

  await fillEstimateForm(page, { customerName: 'Ana Ruiz', year: 2019, make: 'sub' });
  await getButton(page, 'Subaru').tap();
  await getButton(page, 'Outback').tap();
  await getRadio(page, 'Blue').tap();
  await getButton(page, 'Stock, RO, PO or odometer').tap();
  await getTextbox(page, 'Stock number').fill('00412');
  await continueToDiagram(page);

  await phone.restart();
  await expect(getEstimateRows(page)).toContainText('2019 Subaru Outback · Blue · Stock 00412');
});

test('a body style without a damaged panel asks before removing the damage', async ({
  openDiagram,
}) => {
  const { page } = await openDiagram({
    bodyStyle: 'pickup',
    panels: { l_cab_corner: { dime: 1 } },
  });

  await page.getByRole('button', { name: 'Edit customer and vehicle' }).tap();
  await getRadio(page, 'Van').tap();
  await getButton(page, 'Save changes').tap();
  await expect(page.getByText('The new body style has no left cab corner')).toBeVisible();
  await getButton(page, 'Remove and save').tap();

  await expect(getPanel(page, 'Rear doors')).toBeVisible();
  await expectTotal(page, '$0.00');
});

test("a saved customer's page starts an estimate and then lists it", async ({ phone }) => {
  const { page } = phone;
  await openMenuEntry(page, 'Customers');
  await getButton(page, 'New customer').tap();
  await getTextbox(page, 'Customer name').fill('Harbor Auto');
  await getTextbox(page, 'Days to pay').fill('30');
  await page.getByRole('switch', { name: 'Needs a PO' }).tap();
  await getButton(page, 'Save customer').tap();

  await getButton(page, 'New estimate').tap();
  await expect(page.getByText('Saved customer · Net 30 · Needs a PO')).toBeVisible();
  await getTextbox(page, 'PO number').fill('0077');
  await fillEstimateForm(page, { vin: buildVin(VIN_PREFIXES.camry2022) });
  await continueToDiagram(page);
  await skipGuide(page);
  await getButton(page, 'Back').tap();

  await expect(page.getByRole('heading', { name: 'Harbor Auto' })).toBeVisible();
  await expect(getEstimateRows(page)).toHaveText([/2022 Toyota Camry/]);
});

test('a dealer saved from the form keeps the per-car rate for the next estimate', async ({
  phone: { page },
}) => {
  await getButton(page, 'New estimate').tap();
  await fillEstimateForm(page, {
    workType: 'Route',
    customerName: 'Lakeside Motors',
    vin: buildVin(VIN_PREFIXES.telluride2020),
  });
  await getButton(page, 'Use $80.00 per car').tap();
  await page.getByRole('checkbox', { name: 'Save this customer' }).tap();
  await continueToDiagram(page);
  await skipGuide(page);

  await getButton(page, 'Back').tap();
  await getButton(page, 'New estimate').tap();
  await getTextbox(page, 'Customer name').fill('lake');
  await getButton(page, 'Lakeside Motors').tap();

  await expect(getButton(page, 'Price list: Dealer per car')).toBeVisible();
});

test('a common model sets the body style until one is chosen', async ({ phone: { page } }) => {
  await getButton(page, 'New estimate').tap();
  await fillEstimateForm(page, { make: 'Ford', model: 'F-150' });
  await expect(getRadio(page, 'Pickup')).toBeChecked();

  await getRadio(page, 'Van').tap();
  await fillEstimateForm(page, { model: 'Explorer' });

  await expect(getRadio(page, 'Van')).toBeChecked();
});
