import { randomUUID } from 'node:crypto';
import { getMatrixSettings } from '@dentwright/domain/priceLists/matrixSettings.js';
import { markupPctSchema } from '@dentwright/domain/priceLists/pricesSchema.js';
import { SETTINGS_ID, settingsFieldSchemas } from '@dentwright/domain/settings/settingsKind.js';
import { centsSchema } from '@dentwright/domain/validation/fieldSchemas.js';
import { z } from 'zod';
import { loadBuiltInMatrices } from './priceListStore.js';
import { saveMatrixSettings } from './savePriceVersions.js';

const orgSettingsShape = {
  orgId: z.guid().describe('Ignored in a request'),
  aluminumPct: markupPctSchema,
  oversizeCents: centsSchema,
  ...settingsFieldSchemas,
};
const orgSettingsSchema = z.object(orgSettingsShape).partial();

async function loadOrgSettings(transaction, orgId) {
  const [matrix] = await loadBuiltInMatrices(transaction);
  const settings = await transaction.getRecord('settings', SETTINGS_ID);
  return { ...settings, ...getMatrixSettings(matrix.prices), orgId };
}

export async function orgSettingsRoutes(app) {
  app.get(
    '/org-settings',
    {
      schema: { summary: 'Get the organization’s settings', response: { 200: orgSettingsSchema } },
    },
    ({ member: { orgId } }) =>
      app.records.transact(orgId, (transaction) => loadOrgSettings(transaction, orgId)),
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
        await saveMatrixSettings(transaction, { aluminumPct, oversizeCents });
        await transaction.applyChange(member, {
          id: randomUUID(),
          type: 'edit',
          kind: 'settings',
          recordId: SETTINGS_ID,
          updatedAt: new Date(app.clock.now()).toISOString(),
          patch,
        });
        return loadOrgSettings(transaction, member.orgId);
      }),
  );
}
