import { SUBSCRIPTION_STATUSES } from '@dentwright/domain/subscription/subscription.js';
import { z } from 'zod';
import { findActiveMember } from '../accounts/memberQueries.js';
import { loadUser } from '../accounts/users.js';
import { setSubscription } from '../billing/subscriptions.js';
import { runJobs } from '../jobs/runJobs.js';
import { finishRestore } from '../restore/finishRestore.js';

const sinceSchema = z.union([z.iso.date(), z.iso.datetime({ offset: true })]).optional();

async function runSubscriptionCommand(app, [email, status], { since }) {
  if (!SUBSCRIPTION_STATUSES.includes(status)) {
    throw new Error(`STATUS must be one of ${SUBSCRIPTION_STATUSES.join(', ')}; got "${status}"`);
  }
  if (!sinceSchema.safeParse(since).success) {
    throw new Error(`--since must be like 2027-01-08 or 2027-01-08T09:30:00Z; got "${since}"`);
  }
  const owner = await findActiveMember(app.db, email.trim().toLowerCase());
  if (owner?.role !== 'owner') throw new Error(`OWNER_EMAIL "${email}" owns no organization`);

  await setSubscription(app, { orgId: owner.orgId, status, since });
  const { businessName, pastDueSince, subscriptionActive } = await loadUser(app, owner);
  const description = pastDueSince ? `${status} since ${pastDueSince}` : status;
  return [`${businessName}: ${description}, access ${subscriptionActive ? 'allowed' : 'blocked'}`];
}

async function runFinishRestoreCommand(app, positionals, options) {
  const { replayedEntries, recreatedOrgIds } = await finishRestore(app, {
    allowsIncompleteLedger: options['incomplete-ledger'],
  });
  const countsByType = new Map();
  for (const { type } of replayedEntries) countsByType.set(type, (countsByType.get(type) ?? 0) + 1);

  return [
    'Ended all sessions, one-time codes and customer links, and began a new sync epoch.',
    `Ledger entries replayed: ${replayedEntries.length}`,
    ...[...countsByType].map(([type, count]) => `  ${type}: ${count}`),
    ...recreatedOrgIds.map(
      (orgId) =>
        `Organization ${orgId} was recreated from the ledger. Its owner must reset their password.`,
    ),
  ];
}

async function runJobsCommand(app) {
  return [(await runJobs(app)) ? 'Jobs finished.' : 'Another process is running the jobs.'];
}

async function runDeletedOrganizationsCommand(app) {
  return (await app.ledger.readEntries())
    .filter(({ type }) => type === 'organizationErased')
    .map(({ orgId, recordedAtMs }) => `${orgId} ${new Date(recordedAtMs).toISOString()}`);
}

/** `run(app, positionals, options)` resolves to the lines to print. `options` is for `parseArgs`. */
export const ADMIN_COMMANDS = [
  {
    name: 'subscription',
    usage: 'OWNER_EMAIL STATUS [--since DATE]',
    positionalCount: 2,
    options: { since: { type: 'string' } },
    run: runSubscriptionCommand,
  },
  {
    name: 'finish-restore',
    usage: '[--incomplete-ledger]',
    options: { 'incomplete-ledger': { type: 'boolean' } },
    run: runFinishRestoreCommand,
  },
  { name: 'run-jobs', run: runJobsCommand },
  { name: 'deleted-organizations', run: runDeletedOrganizationsCommand },
];
