import { z } from 'zod';
import { findMemberByUserId } from '../accounts/memberQueries.js';
import { hasErasureMarker } from '../deletion/erasureMarkers.js';

const endCodeSchema = z.enum(['member_removed', 'account_deleted', 'organization_deleted']);

/**
 * A missing member alone proves nothing: a restored backup can lack one whose phone holds the only
 * copy of their work.
 */
async function findMembershipEndCode(db, { orgId, userId }) {
  const member = await findMemberByUserId(db, userId);
  if (member) return member.status === 'removed' ? 'member_removed' : null;
  if (await hasErasureMarker(db, userId)) return 'account_deleted';
  return (await hasErasureMarker(db, orgId)) ? 'organization_deleted' : null;
}

export async function registerMembershipStatusRoutes(app) {
  app.get(
    '/membership-status',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Tell a signed-out phone whether a membership whose data it holds has ended',
        querystring: z.object({ orgId: z.guid(), userId: z.guid() }),
        response: { 200: z.object({ code: endCodeSchema.nullable() }) },
      },
    },
    async ({ query }) => ({ code: await findMembershipEndCode(app.db, query) }),
  );
}
