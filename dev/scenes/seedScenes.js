import { recordSampleJob } from '../sampleData/recordSampleJob.js';
import { createSampleTeam, seedSampleData } from '../sampleData/seedSampleData.js';
import { EMPTY_SHOP, LONG_NAMES_CUSTOMER, LONG_NAMES_JOBS, LONG_NAMES_SHOP } from './sceneShops.js';

async function seedLongNamesShop(app) {
  const phones = await createSampleTeam(app, LONG_NAMES_SHOP);
  await phones[0].createRecord('customer', LONG_NAMES_CUSTOMER);
  for (const job of LONG_NAMES_JOBS) await recordSampleJob(phones, job);
}

/** All tours share this data, so a tour goes offline before it changes what another one shows. */
export async function seedScenes(app) {
  await Promise.all([
    seedSampleData(app),
    seedLongNamesShop(app),
    createSampleTeam(app, EMPTY_SHOP),
  ]);
}
