import { randomUUID } from 'node:crypto';
import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import { renderBarcodePng } from '../../support/barcodeImages.js';
import { buildEdit, createSyncClient } from '../../support/syncClient.js';
import { VIN_PREFIXES, buildVin } from '../../support/vins.js';
import { countTouches } from './controlSteps.js';
import { closePanelDetail, expectTotal, holdPanel, skipGuide, tapPanel } from './diagramSteps.js';
import { getButton, getRadio, getTextbox } from './locators.js';

export const DEALER_NAME = 'Lakeside Motors';

const BARCODE_PAYLOAD_BUILDERS = {
  code39: (vin) => `I${vin}`,
  code128: (vin) => vin,
  qrcode: (vin) => `${vin},2021,CK10543,04,22,21`,
  datamatrix: (vin) => vin,
};

const JOBS = [
  ...Array(12).fill({ total: '$80.00' }),
  ...Array(2).fill({ total: '$100.00', markup: 'aluminum' }),
  { total: '$104.00', markup: 'deep' },
];

const cycleThrough = (values, index) => values[index % values.length];

/** Fifteen cars at 80.00 each, which with their markups come to 1,264.00. */
export const ROUTE_DAY_CARS = JOBS.map((job, index) => ({
  ...job,
  vin: buildVin(cycleThrough(Object.values(VIN_PREFIXES), index), 100 + index),
  symbology: cycleThrough(Object.keys(BARCODE_PAYLOAD_BUILDERS), index),
}));

/** Saves the dealer, with its per-car price list, on the server. */
export async function createDealer(owner) {
  const { body: priceList } = await owner.request('POST', '/price-lists', {
    name: 'Lakeside per car',
    prices: STARTER_PRICES.flat,
  });
  const fields = { name: DEALER_NAME, termsDays: 30, priceListId: priceList.id };
  const creation = buildEdit(randomUUID(), fields, { kind: 'customer', create: true });
  await createSyncClient(owner).applyChanges([creation]);
}

/** Shows a barcode to the open scanner. Aiming a camera is no touch, so this uses the mouse. */
export async function showBarcode(phone, symbology, payload) {
  const buffer = await renderBarcodePng(symbology, payload);
  await phone.pickFiles(
    () => getButton(phone.page, 'Scan an image file').click(),
    [{ name: 'barcode.png', mimeType: 'image/png', buffer }],
  );
}

async function scanCar(phone, { symbology, vin }) {
  await showBarcode(phone, symbology, BARCODE_PAYLOAD_BUILDERS[symbology](vin));
  await getButton(phone.page, 'Continue to diagram').tap();
}

async function addMarkup(phone, markup) {
  const { page } = phone;
  await holdPanel(phone, 'Hood');
  if (markup === 'aluminum') {
    await page.getByRole('switch', { name: 'Aluminum' }).tap();
  } else {
    await getButton(page, 'Markups, R&I items and more').tap();
    await page.getByRole('checkbox', { name: 'Deep' }).tap();
  }
  await closePanelDetail(page);
}

async function markDamage(phone, { markup, total }) {
  await tapPanel(phone.page, 'Hood');
  if (markup) await addMarkup(phone, markup);
  await expectTotal(phone.page, total);
}

/** Starts on the Estimates list of a new phone and ends on the diagram of `car`. */
export async function writeFirstCar(phone, car) {
  const { page } = phone;
  await getButton(page, 'New estimate').tap();
  await getRadio(page, 'Route').tap();
  await getTextbox(page, 'Customer name').fill('lake');
  await getButton(page, DEALER_NAME).tap();
  await getButton(page, 'Scan VIN').tap();
  await scanCar(phone, car);
  await skipGuide(page);
  await markDamage(phone, car);
}

/** Starts on the previous car's diagram and ends on the diagram of `car`. */
async function writeNextCar(phone, car) {
  await getButton(phone.page, 'Next car').tap();
  await scanCar(phone, car);
  await markDamage(phone, car);
}

/** Writes every car and stops before Done. Returns the most touches that a plain car took. */
export async function writeRouteDay(phone) {
  const [firstCar, ...laterCars] = ROUTE_DAY_CARS;
  await writeFirstCar(phone, firstCar);
  const plainCarTouchCounts = [];
  for (const car of laterCars) {
    const touchCount = await countTouches(phone.page, () => writeNextCar(phone, car));
    if (!car.markup) plainCarTouchCounts.push(touchCount);
  }
  return Math.max(...plainCarTouchCounts);
}
