import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import { undoDamage } from '../../../src/redux/damage/damageThunks.js';
import {
  deleteHailDigit,
  fillMissingHailSizes,
  pickHailPanel,
  pickHailSize,
  pickNextHailPanel,
  typeHailDigit,
} from '../../../src/redux/damage/hailKeypadThunks.js';
import { ESTIMATE_ID, openTestEstimate } from '../../support/diagramFixture.js';

let phone;

async function openHailEstimate(panels) {
  phone = await openTestEstimate({
    prices: STARTER_PRICES.hailByPanel,
    estimate: { workType: 'hail', panels },
  });
}

beforeEach(() => openHailEstimate({}));

async function enterCount(panelKey, digits) {
  phone.dispatch(pickHailPanel({ estimateId: ESTIMATE_ID, panelKey }));
  for (const digit of digits) await phone.dispatch(typeHailDigit(Number(digit)));
}

test('digits build the count', async () => {
  await enterCount('roof', '160');

  expect(phone.getPanel('roof').hailCount).toBe(160);
});

test('the first digit after picking a panel replaces its count', async () => {
  await enterCount('roof', '40');

  await enterCount('roof', '7');

  expect(phone.getPanel('roof').hailCount).toBe(7);
});

test('a fourth digit is refused and the count stays', async () => {
  await expect(enterCount('roof', '1234')).rejects.toThrow('0 to 999');

  expect(phone.getPanel('roof').hailCount).toBe(123);
});

test('delete drops the last digit', async () => {
  await enterCount('roof', '160');

  await phone.dispatch(deleteHailDigit());

  expect(phone.getPanel('roof').hailCount).toBe(16);
});

test('the next key moves typing to the next panel of the walk', async () => {
  await enterCount('l_fender', '12');

  phone.dispatch(pickNextHailPanel());
  await phone.dispatch(typeHailDigit(5));

  expect(phone.getPanel('lf_door').hailCount).toBe(5);
});

test('Undo restores the count from before the panel was picked', async () => {
  await enterCount('roof', '40');
  await enterCount('roof', '125');

  await phone.dispatch(undoDamage({ estimateId: ESTIMATE_ID }));

  expect(phone.getPanel('roof').hailCount).toBe(40);
});

test('a size picked after the count applies to that panel', async () => {
  await enterCount('hood', '85');

  await phone.dispatch(pickHailSize('quarter'));

  expect(phone.getPanel('hood').hailSize).toBe('quarter');
});

test('the majority size carries over to the next panel', async () => {
  await enterCount('hood', '85');
  await phone.dispatch(pickHailSize('quarter'));

  await enterCount('roof', '160');

  expect(phone.getPanel('roof').hailSize).toBe('quarter');
});

test('recounting a panel keeps its own size', async () => {
  await enterCount('hood', '85');
  await phone.dispatch(pickHailSize('quarter'));
  await enterCount('trunk', '55');
  await phone.dispatch(pickHailSize('nickel'));

  await enterCount('hood', '90');

  expect(phone.getPanel('hood').hailSize).toBe('quarter');
});

test("a panel added to a reopened estimate starts on the vehicle's majority size", async () => {
  const panels = {
    hood: { hailCount: 85, hailSize: 'quarter' },
    l_rail: { hailCount: 22, hailSize: 'nickel' },
    r_rail: { hailCount: 18, hailSize: 'nickel' },
  };
  await openHailEstimate(panels);

  await enterCount('roof', '40');

  expect(phone.getPanel('roof').hailSize).toBe('quarter');
});

test('a size given to the counted panels carries over to the next panel', async () => {
  await openHailEstimate({ hood: { hailCount: 85 } });
  phone.dispatch(pickHailPanel({ estimateId: ESTIMATE_ID, panelKey: 'hood' }));
  await phone.dispatch(fillMissingHailSizes({ estimateId: ESTIMATE_ID, hailSize: 'quarter' }));

  await enterCount('roof', '40');

  expect(phone.getPanel('roof').hailSize).toBe('quarter');
});
