import { roleSchema } from '@dentwright/domain/accounts/accountSchemas.js';
import { z } from 'zod';
import { ApiError } from '../errors/ApiError.js';

export const teamMemberSchema = z.object({
  id: z.guid(),
  orgId: z.guid(),
  userId: z.guid(),
  role: roleSchema,
  name: z.string(),
  email: z.string(),
  status: z.enum(['invited', 'active', 'removed']),
  invitationExpiresAt: z.iso.datetime().nullable(),
});

function selectTeamMembers(db, orgId) {
  return db
    .selectFrom('members')
    .leftJoin('oneTimeCodes', (join) =>
      join.onRef('memberId', '=', 'members.id').on('purpose', '=', 'invitation'),
    )
    .select(['id', 'orgId', 'userId', 'role', 'name', 'email', 'status', 'expiresAt'])
    .where('orgId', '=', orgId);
}

function formatTeamMember({ expiresAt, ...member }) {
  return { ...member, invitationExpiresAt: expiresAt?.toISOString() ?? null };
}

export async function listTeamMembers(db, orgId) {
  const rows = await selectTeamMembers(db, orgId).orderBy('createdAt').execute();
  return rows.map(formatTeamMember);
}

export async function getTeamMember(db, orgId, memberId) {
  const row = await selectTeamMembers(db, orgId)
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => new ApiError(404, 'not_found', 'This member was not found'));
  return formatTeamMember(row);
}
