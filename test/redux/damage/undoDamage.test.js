import { EMPTY_PANEL } from '@dentwright/domain/estimates/collectionSchemas.js';
import { listMeasuredDents } from '@dentwright/domain/panels/panelEntries.js';
import { createChargePatch } from '@dentwright/domain/pricing/panelRules.js';
import { selectUndoEntries } from '../../../src/redux/damage/damageSelectors.js';
import { MAX_UNDO_ENTRIES } from '../../../src/redux/damage/damageSlice.js';
import {
  addCoinDent,
  addMeasuredDent,
  clearPanel,
  editDamage,
  editPanel,
  editPanelNote,
  undoDamage,
} from '../../../src/redux/damage/damageThunks.js';
import { selectPricedEstimate } from '../../../src/redux/prices/priceSelectors.js';
import { editRecord } from '../../../src/redux/records/recordThunks.js';
import { ESTIMATE_ID, openTestEstimate } from '../../support/diagramFixture.js';
import {
  HAIL_CLAIM_DAMAGE,
  HAIL_CLAIM_PRICES,
  RETAIL_DOOR_DAMAGE,
} from '../../support/priceFixtures.js';

const estimateId = ESTIMATE_ID;
const HOOD = { estimateId, panelKey: 'hood' };

describe('Undo', () => {
  test('removes only the latest dent', async () => {
    const { dispatch, getPanel } = await openTestEstimate();
    await dispatch(addCoinDent(HOOD));
    await dispatch(addCoinDent(HOOD));

    await dispatch(undoDamage({ estimateId }));

    expect(getPanel('hood').dime).toBe(1);
  });

  test('removes a measured dent', async () => {
    const { dispatch, getEstimate } = await openTestEstimate();
    await dispatch(addMeasuredDent({ ...HOOD, lengthInches: 4, crease: true }));

    await dispatch(undoDamage({ estimateId }));

    expect(listMeasuredDents(getEstimate(), 'hood')).toEqual([]);
  });

  test('reverts the keystrokes of one field together', async () => {
    const { dispatch, getPanel } = await openTestEstimate();
    await dispatch(editPanel({ ...HOOD, fields: { riCents: 500 }, undoGroup: 'ri' }));
    await dispatch(editPanel({ ...HOOD, fields: { riCents: 5000 }, undoGroup: 'ri' }));

    await dispatch(undoDamage({ estimateId }));

    expect(getPanel('hood').riCents).toBe(0);
  });

  test('keeps the reason of an override whose price has changed since', async () => {
    const { dispatch, getPanel } = await openTestEstimate();
    const hood = { overrideCents: 6000, overrideReason: 'Braced' };
    await dispatch(editPanel({ ...HOOD, fields: { ...hood, overrideCents: 5000 } }));
    await dispatch(editRecord({ kind: 'estimate', id: estimateId, patch: { panels: { hood } } }));

    await dispatch(undoDamage({ estimateId }));

    expect(getPanel('hood')).toMatchObject(hood);
  });

  test('restores an automatic charge that was switched off', async () => {
    const { dispatch, getTotalCents } = await openTestEstimate({
      prices: HAIL_CLAIM_PRICES,
      estimate: { workType: 'hail', panels: { hood: { hailCount: 85, hailSize: 'quarter' } } },
    });
    const patch = createChargePatch({
      panelKey: 'hood',
      chargeKey: 'corrosion_protection',
      selected: false,
    });
    await dispatch(editDamage({ estimateId, patch }));
    expect(getTotalCents()).toBe(65000);

    await dispatch(undoDamage({ estimateId }));

    expect(getTotalCents()).toBe(66000);
  });

  test('keeps a note typed after the dent', async () => {
    const { dispatch, getPanel } = await openTestEstimate();
    await dispatch(addCoinDent(HOOD));
    await dispatch(editPanelNote({ ...HOOD, note: 'Chipped paint' }));

    await dispatch(undoDamage({ estimateId }));

    expect(getPanel('hood')).toMatchObject({ dime: 0, note: 'Chipped paint' });
  });

  test('keeps a count that was changed elsewhere since', async () => {
    const { dispatch, getPanel } = await openTestEstimate();
    await dispatch(addCoinDent(HOOD));
    await dispatch(
      editRecord({ kind: 'estimate', id: estimateId, patch: { panels: { hood: { dime: 7 } } } }),
    );

    await dispatch(undoDamage({ estimateId }));

    expect(getPanel('hood').dime).toBe(7);
  });

  test('has a bounded history', async () => {
    const { dispatch, getState } = await openTestEstimate();

    await Promise.all(
      Array.from({ length: MAX_UNDO_ENTRIES + 1 }, () => dispatch(addCoinDent(HOOD))),
    );

    expect(selectUndoEntries(getState(), estimateId)).toHaveLength(MAX_UNDO_ENTRIES);
  });

  test('offers nothing on another estimate', async () => {
    const { dispatch, getState } = await openTestEstimate();

    await dispatch(addCoinDent(HOOD));

    expect(selectUndoEntries(getState(), 'other')).toEqual([]);
  });
});

describe('Clear panel', () => {
  test('empties the fields and the measured dents', async () => {
    const { dispatch, getPanel, getTotalCents } = await openTestEstimate({
      estimate: RETAIL_DOOR_DAMAGE,
    });

    await dispatch(clearPanel({ estimateId, panelKey: 'lf_door' }));

    expect(getPanel('lf_door')).toEqual(EMPTY_PANEL);
    expect(getTotalCents()).toBe(0);
  });

  test('keeps the photos', async () => {
    const photos = { photo: { panelKey: 'hood' } };
    const { dispatch, getEstimate } = await openTestEstimate({
      estimate: { photos, panels: { hood: { dime: 1 } } },
    });

    await dispatch(clearPanel(HOOD));

    expect(getEstimate().photos).toEqual(photos);
  });

  test.each(['hood', 'roof', 'l_rail'])('of the %s is undone line for line', async (panelKey) => {
    const { dispatch, getState } = await openTestEstimate({
      prices: HAIL_CLAIM_PRICES,
      estimate: { workType: 'hail', ...HAIL_CLAIM_DAMAGE },
    });
    const getLines = () => selectPricedEstimate(getState(), estimateId).lines;
    const expectedLines = getLines();
    const entryId = await dispatch(clearPanel({ estimateId, panelKey }));
    expect(getLines().filter((line) => line.panelKey === panelKey)).toEqual([]);

    await dispatch(undoDamage({ estimateId, entryId }));

    expect(getLines()).toEqual(expectedLines);
  });

  test('is undone without undoing a later tap', async () => {
    const { dispatch, getPanel } = await openTestEstimate({
      estimate: { panels: { hood: { dime: 3 } } },
    });
    const entryId = await dispatch(clearPanel(HOOD));
    await dispatch(addCoinDent({ estimateId, panelKey: 'roof' }));

    await dispatch(undoDamage({ estimateId, entryId }));

    expect([getPanel('hood').dime, getPanel('roof').dime]).toEqual([3, 1]);
  });

  test('of the only damaged panel is undone on the same price list version', async () => {
    const { dispatch, getEstimate } = await openTestEstimate({
      estimate: { priceListVersionId: 'previous', panels: { hood: { dime: 3 } } },
    });
    await dispatch(clearPanel(HOOD));

    await dispatch(undoDamage({ estimateId }));

    expect(getEstimate().priceListVersionId).toBe('previous');
  });
});
