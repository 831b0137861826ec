import { createEstimate } from '../../support/phoneActions.js';
import { startTestPhone } from '../../support/testPhone.js';

/** The phones of a new team's technician and owner. Both hold the technician's estimate, `id`. */
export async function startSyncedPhones(server) {
  const team = await server.createTeam({ technicianCount: 1 });
  const startPhone = ({ token, user }) => startTestPhone({ apiUrl: server.url, token, user });

  const phone = await startPhone(team.technicians[0]);
  const id = await createEstimate(phone, { panels: { hood: { riCents: 5_000 } } });
  await phone.sync();

  return {
    id,
    phone,
    ownerPhone: await startPhone(team.owner),
    findOnServer: (estimateId) => server.app.records.find(team.orgId, 'estimate', estimateId),
  };
}
