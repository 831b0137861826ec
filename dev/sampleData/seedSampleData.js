import { SETTINGS_ID } from '@dentwright/domain/settings/settingsKind.js';
import { createOrganization } from '../../server/accounts/createOrganization.js';
import { setSubscription } from '../../server/billing/subscriptions.js';
import { addTechnician } from '../accounts/addTechnician.js';
import { createSamplePhone } from './createSamplePhone.js';
import { recordSampleJob } from './recordSampleJob.js';
import { LAPSED_SHOP, SAMPLE_PASSWORD, WORKING_SHOP } from './sampleAccounts.js';
import { SAMPLE_BUSINESS_DETAILS, SAMPLE_CUSTOMERS } from './sampleCustomers.js';
import { LAPSED_SHOP_JOBS, WORKING_SHOP_JOBS } from './sampleJobs.js';

/** Returns a sample phone for each member, the owner's first. */
export async function createSampleTeam(app, shop) {
  const { businessName, timeZone, subscriptionStatus } = shop;
  const password = SAMPLE_PASSWORD;
  const owner = await createOrganization(app, { ...shop.owner, password, businessName, timeZone });
  const { orgId } = owner;
  // A lapsed shop was active once, unlike one that has never subscribed.
  await setSubscription(app, { orgId, status: 'active' });
  await setSubscription(app, { orgId, status: subscriptionStatus });

  const ownerPhone = await createSamplePhone(app, owner);
  const phones = [ownerPhone];
  for (const { name, email, payPct } of shop.technicians) {
    const technician = await addTechnician(app, { orgId, name, email, password });
    await ownerPhone.editRecord('payPlan', technician.userId, { payPct });
    phones.push(await createSamplePhone(app, technician));
  }
  return phones;
}

async function addCustomers(ownerPhone) {
  for (const { listType, ...customer } of SAMPLE_CUSTOMERS) {
    const priceList = await ownerPhone.findRecordByField('priceList', 'listType', listType);
    await ownerPhone.createRecord('customer', { ...customer, priceListId: priceList?.id ?? null });
  }
}

export async function seedSampleData(app) {
  const workingPhones = await createSampleTeam(app, WORKING_SHOP);
  await workingPhones[0].editRecord('settings', SETTINGS_ID, SAMPLE_BUSINESS_DETAILS);
  await addCustomers(workingPhones[0]);
  for (const job of WORKING_SHOP_JOBS) await recordSampleJob(workingPhones, job);

  const lapsedPhones = await createSampleTeam(app, LAPSED_SHOP);
  for (const job of LAPSED_SHOP_JOBS) await recordSampleJob(lapsedPhones, job);
}

export async function seedSampleDataIfEmpty(app) {
  const organization = await app.db
    .selectFrom('organizations')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (!organization) await seedSampleData(app);
}
