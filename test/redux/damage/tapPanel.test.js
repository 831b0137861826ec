import { listMeasuredDents } from '@dentwright/domain/panels/panelEntries.js';
import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import {
  selectKeypadPanelKey,
  selectUndoEntries,
  selectVisiblePanelKeys,
} from '../../../src/redux/damage/damageSelectors.js';
import { dentToolChanged } from '../../../src/redux/damage/damageSlice.js';
import { tapPanel } from '../../../src/redux/damage/tapPanel.js';
import { ESTIMATE_ID, openTestEstimate } from '../../support/diagramFixture.js';

const HOOD = { estimateId: ESTIMATE_ID, panelKey: 'hood' };

test('a tap adds one dent of the selected size', async () => {
  const { dispatch, getPanel } = await openTestEstimate();
  dispatch(dentToolChanged({ size: 'nickel' }));

  await dispatch(tapPanel(HOOD));

  expect(getPanel('hood')).toMatchObject({ dime: 0, nickel: 1 });
});

test('twenty taps count twenty before any of them is durable', async () => {
  const { dispatch, getPanel } = await openTestEstimate();

  const saves = Array.from({ length: 20 }, () => dispatch(tapPanel(HOOD)));

  expect(getPanel('hood').dime).toBe(20);
  await Promise.all(saves);
});

test('a tap past 999 dents is refused with the limit', async () => {
  const { dispatch } = await openTestEstimate({ estimate: { panels: { hood: { dime: 999 } } } });

  await expect(dispatch(tapPanel(HOOD))).rejects.toThrow('up to 999 dents');
});

test('a tap on a by-the-inch list adds a dent of the selected length', async () => {
  const { dispatch, getEstimate } = await openTestEstimate({ prices: STARTER_PRICES.byInch });
  dispatch(dentToolChanged({ lengthInches: 4, crease: true }));

  await dispatch(tapPanel(HOOD));

  expect(listMeasuredDents(getEstimate(), 'hood')).toMatchObject([
    { lengthInches: 4, crease: true },
  ]);
});

test('a tap on a hail estimate selects the panel and adds nothing', async () => {
  const { dispatch, getState, getEstimate } = await openTestEstimate({
    estimate: { workType: 'hail' },
  });

  await dispatch(tapPanel(HOOD));

  expect(selectKeypadPanelKey(getState(), ESTIMATE_ID)).toBe('hood');
  expect(getEstimate().panels).toBeUndefined();
});

test('the first damage pins the newest price list version', async () => {
  const { dispatch, getEstimate } = await openTestEstimate({
    estimate: { priceListVersionId: 'previous' },
  });

  await dispatch(tapPanel(HOOD));

  expect(getEstimate().priceListVersionId).toBe('current');
});

test('later damage keeps the pinned version', async () => {
  const { dispatch, getEstimate } = await openTestEstimate({
    estimate: { priceListVersionId: 'previous', panels: { roof: { dime: 1 } } },
  });

  await dispatch(tapPanel(HOOD));

  expect(getEstimate().priceListVersionId).toBe('previous');
});

test('a refused tap leaves nothing to undo', async () => {
  const { dispatch, getState } = await openTestEstimate({
    user: { role: 'tech' },
    estimate: { status: 'invoiced' },
  });

  await expect(dispatch(tapPanel(HOOD))).rejects.toMatchObject({ code: 'estimate_invoiced' });

  expect(selectUndoEntries(getState(), ESTIMATE_ID)).toEqual([]);
});

test.each([
  ['dents', { panels: { l_cab_corner: { dime: 2 } } }],
  ['a note', { panels: { l_cab_corner: { note: 'Cracked paint' } } }],
  ['a photo', { photos: { photo: { panelKey: 'l_cab_corner' } } }],
])('a cab corner with %s stays visible on a sedan', async (_name, estimate) => {
  const { getState } = await openTestEstimate({ estimate });

  expect(selectVisiblePanelKeys(getState(), ESTIMATE_ID)).toContain('l_cab_corner');
});
