import { WORK_TYPES } from '@dentwright/domain/estimates/workTypes.js';
import { getMatrixSettings } from '@dentwright/domain/priceLists/matrixSettings.js';
import {
  getDefaultListField,
  isListSelectableFor,
} from '@dentwright/domain/priceLists/priceLists.js';
import { markupPctSchema } from '@dentwright/domain/priceLists/pricesSchema.js';
import { SETTINGS_ID, settingsFieldSchemas } from '@dentwright/domain/settings/settingsKind.js';
import { createInvalidInputError } from '@dentwright/domain/sync/ChangeRefusedError.js';
import { centsSchema } from '@dentwright/domain/validation/fieldSchemas.js';
import { z } from 'zod';
import { applyServerEdit } from '../sync/serverChanges.js';
import { loadBuiltInMatrices } from './priceListStore.js';
import { saveMatrixSettings } from './savePriceVersions.js';

const orgSettingsShape = {
  orgId: z.guid().describe('Ignored in a request'),
  aluminumPct: markupPctSchema,
  oversizeCents: centsSchema,
  ...settingsFieldSchemas,
};
const orgSettingsSchema = z.object(orgSettingsShape).partial();

async function loadOrgSettings(reader, orgId) {
  const [matrix] = await loadBuiltInMatrices(reader);
  const settings = await reader.getRecord('settings', SETTINGS_ID);
  return { ...settings, ...getMatrixSettings(matrix.prices), orgId };
}

async function assertSelectableDefaultLists(transaction, patch) {
  const settings = await transaction.getRecord('settings', SETTINGS_ID);
  for (const workType of WORK_TYPES) {
    const field = getDefaultListField(workType);
    if (!patch[field] || patch[field] === settings[field]) continue;
    const priceList = await transaction.getRecord('priceList', patch[field]);
    if (!priceList || !isListSelectableFor(priceList, workType)) {
      throw createInvalidInputError({ [field]: `Not a price list that ${workType} work can use` });
    }
  }
}

export async function registerOrgSettingsRoutes(app) {
  app.get(
    '/org-settings',
    {
      schema: { summary: 'Get the organization’s settings', response: { 200: orgSettingsSchema } },
    },
    ({ member: { orgId } }) => loadOrgSettings(app.records.createReader(orgId), orgId),
  );

  app.put(
    '/org-settings',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Change the named settings',
        body: z.strictObject(orgSettingsShape).partial(),
        response: { 200: orgSettingsSchema },
      },
    },
    ({ member, body: { orgId, aluminumPct, oversizeCents, ...patch } }) =>
      app.records.transact(member.orgId, async (transaction) => {
        await assertSelectableDefaultLists(transaction, patch);
        await saveMatrixSettings(transaction, { aluminumPct, oversizeCents });
        await applyServerEdit(transaction, member, { kind: 'settings', id: SETTINGS_ID, patch });
        return loadOrgSettings(transaction, member.orgId);
      }),
  );
}
