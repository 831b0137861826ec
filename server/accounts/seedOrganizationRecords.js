import { isTimeZone } from '@dentwright/domain/dates/businessDate.js';
import { DEFAULT_TIME_ZONE, SETTINGS_ID } from '@dentwright/domain/settings/settingsKind.js';
import { seedPriceRecords } from '../prices/seedPriceRecords.js';

/** Writes the records that let a new organization price an estimate with no setup. */
export async function seedOrganizationRecords(transaction, { orgId, businessName, timeZone }) {
  await transaction.writePatch({
    kind: 'settings',
    id: SETTINGS_ID,
    patch: {
      businessName,
      timeZone: timeZone && isTimeZone(timeZone) ? timeZone : DEFAULT_TIME_ZONE,
    },
  });
  await seedPriceRecords(transaction, orgId);
}
