import { roleSchema } from '@dentwright/domain/accounts/accountSchemas.js';
import {
  getGraceEndMs,
  isSubscriptionActive,
  SUBSCRIPTION_STATUSES,
} from '@dentwright/domain/subscription/subscription.js';
import { z } from 'zod';
import { deletionRequestSchema, findPendingDeletionRequest } from '../deletion/deletionRequests.js';

export const userSchema = z.object({
  id: z.guid(),
  orgId: z.guid(),
  role: roleSchema,
  name: z.string(),
  email: z.string(),
  businessName: z.string(),
  subscriptionStatus: z.enum(SUBSCRIPTION_STATUSES),
  subscriptionActive: z.boolean(),
  hasSubscribed: z.boolean(),
  pastDueSince: z.iso.datetime().nullable(),
  graceEndsAt: z.iso.datetime().nullable(),
  deletionRequest: deletionRequestSchema.nullable(),
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });

export async function loadUser(app, { orgId, userId, role, name, email }) {
  const organization = await app.db
    .selectFrom('organizations')
    .select(['name', 'subscriptionStatus', 'pastDueSince', 'hasSubscribed'])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  const graceEndMs = getGraceEndMs(organization);
  return {
    id: userId,
    orgId,
    role,
    name,
    email,
    businessName: organization.name,
    subscriptionStatus: organization.subscriptionStatus,
    subscriptionActive: isSubscriptionActive(organization, app.clock.now()),
    hasSubscribed: organization.hasSubscribed,
    pastDueSince: organization.pastDueSince?.toISOString() ?? null,
    graceEndsAt: graceEndMs === null ? null : new Date(graceEndMs).toISOString(),
    deletionRequest: await findPendingDeletionRequest(app.db, userId),
  };
}
