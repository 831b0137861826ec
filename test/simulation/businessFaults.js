import { updateMember } from '../../server/accounts/memberQueries.js';
import { setSubscription } from '../../server/billing/subscriptions.js';
import { finishRestore } from '../../server/restore/finishRestore.js';
import { removeMember } from '../../server/team/removeMember.js';
import { writeMemberRecord } from '../../server/team/writeMemberRecord.js';

async function lapseSubscription({ backend, pendingRecoveries }) {
  const { orgId } = backend.owner;
  await setSubscription(backend.app, { orgId, status: 'canceled' });
  pendingRecoveries.push(function renewSubscription() {
    return setSubscription(backend.app, { orgId, status: 'active' });
  });
}

function scheduleRejoin({ backend, pendingRecoveries }, { orgId, memberId }) {
  pendingRecoveries.push(function rejoinTeam() {
    return backend.app.records.transact(orgId, async (transaction) => {
      const member = await updateMember(transaction.db, memberId, { status: 'active' });
      await writeMemberRecord(transaction, member);
    });
  });
}

async function removeTechnician(simulation) {
  const { app, technicians } = simulation.backend;
  const technician = simulation.random.pickItem(technicians);
  const { orgId, userId } = technician;
  await app.records.transact(orgId, async (transaction) => {
    await removeMember(transaction, { userId });
    await app.ledger.appendEntry(transaction.db, { type: 'memberRemoved', orgId, userId });
  });
  simulation.removedAccounts.add(technician);
  scheduleRejoin(simulation, technician);
}

/** `[weight, fault(simulation)]` pairs. Each leaves its recovery in `simulation.pendingRecoveries`. */
export const BUSINESS_FAULTS = [
  [1, lapseSubscription],
  [1, removeTechnician],
];

export function takeBackup({ backend }) {
  return backend.backup.save();
}

/** A removal makes a phone drop its copies, so that member's phones may have nothing to offer. */
function listCopiesOnPhones({ phones, removedAccounts }) {
  return phones.flatMap((phone) =>
    phone.accounts.flatMap((account) =>
      phone.listStoredEntries(account.user).map(({ serverCopy }) => ({
        record: serverCopy,
        isAvailable: () => serverCopy !== null && !removedAccounts.has(account),
      })),
    ),
  );
}

/** Restores the backup, and notes in `simulation.survivingCopies` what can still reach the server. */
export async function restoreBackup(simulation) {
  const { backend, network, phones, wireLog } = simulation;
  network.failExchanges();
  phones.forEach((phone) => phone.faults.clear());
  await simulation.advanceTime(5_000);

  await backend.backup.restore();
  await finishRestore(backend.app);
  wireLog.epoch += 1;
  simulation.removedAccounts.forEach((account) => scheduleRejoin(simulation, account));
  const backupRows = await backend.readRecordRows();
  simulation.survivingCopies = [
    ...backupRows.map(({ record }) => ({ record, isAvailable: () => true })),
    ...listCopiesOnPhones(simulation),
  ];
}
