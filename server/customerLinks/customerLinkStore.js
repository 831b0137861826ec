import {
  LINK_LIFETIME_DAYS,
  MAX_LINKS_PER_ESTIMATE,
} from '@dentwright/domain/approvals/customerLinks.js';
import { isSubscriptionActive } from '@dentwright/domain/subscription/subscription.js';
import { DAY_MS } from '../durations.js';
import { ApiError } from '../errors/ApiError.js';
import { createToken, hashToken } from '../security/tokens.js';

const LISTED_COLUMNS = ['id', 'party', 'createdAt', 'expiresAt'];

export function listCustomerLinks({ db, clock }, { orgId, estimateId }) {
  return db
    .selectFrom('customerLinks')
    .select(LISTED_COLUMNS)
    .where('orgId', '=', orgId)
    .where('estimateId', '=', estimateId)
    .where('expiresAt', '>', new Date(clock.now()))
    .orderBy('createdAt', 'desc')
    .execute();
}

/** Returns the link with its `token`, of which only the hash is stored. */
export async function createCustomerLink(app, { orgId, estimateId, party }) {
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
      party,
      tokenHash: hashToken(token),
      createdAt: new Date(nowMs),
      expiresAt: new Date(nowMs + LINK_LIFETIME_DAYS * DAY_MS),
    })
    .returning(LISTED_COLUMNS)
    .executeTakeFirstOrThrow();
  return { ...link, token };
}

/** Returns undefined when the link is unknown, revoked or expired, or the subscription has lapsed. */
export async function findActiveCustomerLink({ db, clock }, token) {
  const link = await db
    .selectFrom('customerLinks')
    .innerJoin('organizations', 'organizations.id', 'customerLinks.orgId')
    .select(['customerLinks.id', 'orgId', 'estimateId', 'party', 'expiresAt'])
    .select(['subscriptionStatus', 'pastDueSince'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', new Date(clock.now()))
    .executeTakeFirst();
  return link && isSubscriptionActive(link, clock.now()) ? link : undefined;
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
