import { EMPTY_PANEL } from '@dentwright/domain/estimates/collectionSchemas.js';
import { estimateFieldSchemas } from '@dentwright/domain/estimates/estimateSchemas.js';
import { findDefaultList } from '@dentwright/domain/priceLists/priceLists.js';
import { hasDamage } from '@dentwright/domain/pricing/hasDamage.js';
import { SETTINGS_ID } from '@dentwright/domain/settings/settingsKind.js';
import { createInvalidInputError } from '@dentwright/domain/sync/ChangeRefusedError.js';
import { applyPatch } from '@dentwright/domain/sync/patch.js';
import { canSeeRecord } from '@dentwright/domain/sync/recordKinds.js';

function pickPresentFields(body, template) {
  return Object.fromEntries(Object.entries(body).filter(([name]) => Object.hasOwn(template, name)));
}

async function getPriceList(transaction, priceListId) {
  const priceList = await transaction.getRecord('priceList', priceListId);
  if (!priceList) throw createInvalidInputError({ priceListId: 'No such price list' });
  return priceList;
}

async function assertVisibleCustomer(transaction, member, customerId) {
  const customer = await transaction.getRecord('customer', customerId);
  if (!customer || !canSeeRecord(member, customer)) {
    throw createInvalidInputError({ customerId: 'No such customer' });
  }
}

async function readDefaults(transaction, { workType, customerId }) {
  const settings = await transaction.getRecord('settings', SETTINGS_ID);
  const customer = customerId ? await transaction.getRecord('customer', customerId) : undefined;
  const priceLists = await transaction.listRecords('priceList');
  return {
    priceList: findDefaultList({ priceLists, settings, workType, customer }),
    taxRatePct: customer?.taxExempt ? 0 : (settings.taxRatePct ?? 0),
  };
}

/** Finds the list whose newest version the estimate takes now. Otherwise it keeps its version. */
async function findListToPin(transaction, estimate, patched) {
  const isChanged = (field) => patched[field] !== estimate?.[field];
  if (patched.priceListVersionId && isChanged('priceListVersionId')) return undefined;
  if (patched.priceListId && isChanged('priceListId'))
    return getPriceList(transaction, patched.priceListId);
  if (!patched.priceListId || isChanged('workType'))
    return (await readDefaults(transaction, patched)).priceList;
  const isFirstDamage = hasDamage(patched) && !hasDamage(estimate);
  if (patched.priceListVersionId && !isFirstDamage) return undefined;
  return getPriceList(transaction, patched.priceListId);
}

/** Converts a REST body to an edit's patch, adding the price version and tax that a phone would. */
export async function buildEstimatePatch(transaction, member, estimate, body) {
  const patch = pickPresentFields(body, estimateFieldSchemas);
  for (const panel of body.panels ?? []) {
    patch.panels ??= {};
    patch.panels[panel.panelKey] = { ...EMPTY_PANEL, ...pickPresentFields(panel, EMPTY_PANEL) };
  }
  if (patch.customerId && patch.customerId !== estimate?.customerId) {
    await assertVisibleCustomer(transaction, member, patch.customerId);
  }
  if (!estimate) patch.taxRatePct ??= (await readDefaults(transaction, patch)).taxRatePct;

  if (patch.priceListVersionId && patch.priceListVersionId !== estimate?.priceListVersionId) {
    const version = await transaction.getRecord('priceListVersion', patch.priceListVersionId);
    if (!version)
      throw createInvalidInputError({ priceListVersionId: 'No such price list version' });
    patch.priceListId = version.priceListId;
  }

  const priceList = await findListToPin(transaction, estimate, applyPatch(estimate, patch));
  if (!priceList) return patch;
  return { ...patch, priceListId: priceList.id, priceListVersionId: priceList.currentVersionId };
}
