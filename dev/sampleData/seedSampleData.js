import { createOrganization } from '../../server/accounts/createOrganization.js';
import { setSubscription } from '../../server/billing/subscriptions.js';
import { addTechnician } from '../accounts/addTechnician.js';
import { LAPSED_SHOP, SAMPLE_PASSWORD, WORKING_SHOP } from './sampleAccounts.js';

async function createTeam(app, shop) {
  const { businessName, timeZone, subscriptionStatus } = shop;
  const password = SAMPLE_PASSWORD;
  const owner = await createOrganization(app, { ...shop.owner, password, businessName, timeZone });
  const { orgId } = owner;
  await setSubscription(app, { orgId, status: 'active' });
  await setSubscription(app, { orgId, status: subscriptionStatus });

  const technicians = [];
  for (const technician of shop.technicians) {
    technicians.push(await addTechnician(app, { ...technician, orgId, password }));
  }
  return { owner, technicians };
}

export async function seedSampleDataIfEmpty(app) {
  const organization = await app.db.selectFrom('organizations').select('id').executeTakeFirst();
  if (organization) return;
  await createTeam(app, WORKING_SHOP);
  await createTeam(app, LAPSED_SHOP);
}
