import { LAPSED_SHOP, SAMPLE_PASSWORD, WORKING_SHOP } from '../../dev/sampleData/sampleAccounts.js';
import { seedSampleDataIfEmpty } from '../../dev/sampleData/seedSampleData.js';

/** Adds the sample data to an empty server. Returns its sessions and the ids of some records. */
export async function seedSampleShops(server) {
  await seedSampleDataIfEmpty(server.app);

  async function signIn({ email }) {
    const response = await server.request('POST', '/auth/login', {
      body: { email, password: SAMPLE_PASSWORD },
    });
    return response.body;
  }

  const owner = await signIn(WORKING_SHOP.owner);
  const rows = await server.db
    .selectFrom('records')
    .select('data')
    .where('orgId', '=', owner.user.orgId)
    .execute();
  const findRecord = (kind, predicate) =>
    rows.find(({ data }) => data.kind === kind && predicate(data)).data;
  const findEstimate = (name) =>
    findRecord('estimate', ({ customerName }) => customerName === name);
  const draft = findEstimate('Dana Whitfield');
  const claim = findEstimate('Hannah Ostrowski');

  return {
    sessions: {
      owner,
      technician: await signIn(WORKING_SHOP.technicians[0]),
      lapsedOwner: await signIn(LAPSED_SHOP.owner),
    },
    ids: {
      draft: draft.id,
      draftPhoto: Object.keys(draft.photos).find((id) => draft.photos[id].panelKey === 'hood'),
      claim: claim.id,
      claimApproval: Object.keys(claim.approvals)[0],
      dealer: findRecord('customer', ({ name }) => name === 'Lakeside Motors').id,
      dealerInvoice: findRecord('invoice', ({ poNumber }) => poNumber === 'PO-5570').id,
      priceListsByType: Object.fromEntries(
        rows
          .filter(({ data }) => data.kind === 'priceList' && !data.matrixWorkType)
          .map(({ data }) => [data.listType, data.id]),
      ),
    },
  };
}
