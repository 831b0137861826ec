import {
  LINK_LIFETIME_DAYS,
  MAX_LINKS_PER_ESTIMATE,
} from '@dentwright/domain/approvals/customerLinks.js';
import { DAY_MS } from '@dentwright/domain/dates/durations.js';
import { isSubscriptionActive } from '@dentwright/domain/subscription/subscription.js';
import { sql } from 'kysely';
import { ApiError } from '../errors/ApiError.js';
import { createToken, hashToken } from '../security/tokens.js';

/** The sender knows a link's URL, so it works only while the sender may see its estimate. */
function selectActiveLinks({ db, clock }) {
  return db
    .selectFrom('customerLinks as links')
    .innerJoin('members as senders', 'senders.id', 'links.senderId')
    .innerJoin('records', (join) =>
      join
        .onRef('records.orgId', '=', 'links.orgId')
        .on('records.kind', '=', 'estimate')
        .onRef('records.id', '=', 'links.estimateId'),
    )
    .select(['links.id', 'links.party', 'links.createdAt', 'links.expiresAt'])
    .where('links.expiresAt', '>', new Date(clock.now()))
    .where('senders.status', '=', 'active')
    .where(sql`(senders.role = 'owner' OR records.audience = senders.user_id::text)`);
}

export function listCustomerLinks(app, { orgId, estimateId }) {
  return selectActiveLinks(app)
    .where('links.orgId', '=', orgId)
    .where('links.estimateId', '=', estimateId)
    .orderBy('links.createdAt', 'desc')
    .execute();
}

/** Returns the link with its `token`, of which only the hash is stored. */
export async function createCustomerLink(app, { orgId, estimateId, senderId, party }) {
  const activeLinks = await listCustomerLinks(app, { orgId, estimateId });
  if (activeLinks.length >= MAX_LINKS_PER_ESTIMATE) {
    const message = `An estimate can have ${MAX_LINKS_PER_ESTIMATE} active links. Revoke one first.`;
    throw new ApiError(409, 'too_many_links', message);
  }
  const token = createToken();
  const nowMs = app.clock.now();
  const link = await app.db
    .insertInto('customerLinks')
    .values({
      orgId,
      estimateId,
      senderId,
      party,
      tokenHash: hashToken(token),
      createdAt: new Date(nowMs),
      expiresAt: new Date(nowMs + LINK_LIFETIME_DAYS * DAY_MS),
    })
    .returning(['id', 'party', 'createdAt', 'expiresAt'])
    .executeTakeFirstOrThrow();
  return { ...link, token };
}

/** Returns undefined when no active link has `token`, or the subscription has lapsed. */
export async function findActiveCustomerLink(app, token) {
  const link = await selectActiveLinks(app)
    .innerJoin('organizations', 'organizations.id', 'links.orgId')
    .select(['links.orgId', 'links.estimateId', 'subscriptionStatus', 'pastDueSince'])
    .where('links.tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  return link && isSubscriptionActive(link, app.clock.now()) ? link : undefined;
}

export async function revokeCustomerLink(db, { orgId, estimateId, linkId }) {
  await db
    .deleteFrom('customerLinks')
    .where('orgId', '=', orgId)
    .where('estimateId', '=', estimateId)
    .where('id', '=', linkId)
    .execute();
}

/** A restored backup can hold links that were revoked after it was taken. */
export async function revokeAllCustomerLinks(db) {
  await db.deleteFrom('customerLinks').execute();
}

export async function deleteExpiredCustomerLinks({ db, clock }) {
  await db.deleteFrom('customerLinks').where('expiresAt', '<=', new Date(clock.now())).execute();
}

export function getCustomerLinkUrl({ publicUrl }, token) {
  return `${publicUrl}/e/${token}`;
}
