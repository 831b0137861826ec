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

async function removeTechnician(world) {
  const { app, technicians } = world.backend;
  const technician = world.random.pickItem(technicians);
  const { orgId, userId } = technician;
  await app.records.transact(orgId, async (transaction) => {
    await removeMember(transaction, { userId });
    await app.ledger.appendEntry(transaction.db, { type: 'memberRemoved', orgId, userId });
  });
  world.removedAccounts.add(technician);
  scheduleRejoin(world, technician);
}

/** `[weight, fault(world)]` pairs. Each leaves its recovery in `world.pendingRecoveries`. */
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

/** Restores the backup, and notes in `world.survivingCopies` what can still reach the server. */
export async function restoreBackup(world) {
  const { backend, network, phones, wireLog } = world;
  network.failExchanges();
  phones.forEach((phone) => phone.faults.clear());
  await world.advanceTime(5_000);

  await backend.backup.restore();
  await finishRestore(backend.app);
  wireLog.epoch += 1;
  world.removedAccounts.forEach((account) => scheduleRejoin(world, account));
  const backupRows = await backend.readRecordRows();
  world.survivingCopies = [
    ...backupRows.map(({ record }) => ({ record, isAvailable: () => true })),
    ...listCopiesOnPhones(world),
  ];
}
