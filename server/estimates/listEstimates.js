import { listSearchTerms } from '@dentwright/domain/estimates/estimateSearch.js';
import { isOwner } from '@dentwright/domain/sync/audience.js';
import { sql } from 'kysely';
import { encodeCursor } from '../http/cursor.js';
import { toEstimateResource } from './estimateResource.js';

/** Returns one page of the estimates that `member` may see, newest first. */
export async function listEstimates(
  db,
  member,
  { scope, status, workType, search = '', limit, cursor },
) {
  let query = db
    .selectFrom('records')
    .select(['id', 'downloadOrder', 'data'])
    .where('orgId', '=', member.orgId)
    .where('kind', '=', 'estimate')
    .where('status', 'is not', null)
    .orderBy('downloadOrder', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (scope === 'mine' || !isOwner(member)) query = query.where('audience', '=', member.userId);
  if (status) query = query.where('status', '=', status);
  if (workType) query = query.where('workType', '=', workType);
  if (cursor) query = query.where(sql`(download_order, id) < (${sql.join(cursor)})`);
  for (const term of listSearchTerms(search)) {
    query = query.where(sql`strpos(search_text, ${term}) > 0`);
  }

  const rows = await query.execute();
  const pageRows = rows.slice(0, limit);
  const lastRow = pageRows.at(-1);
  return {
    items: pageRows.map(({ data }) => toEstimateResource(member.orgId, data)),
    next: rows.length > limit ? encodeCursor([Number(lastRow.downloadOrder), lastRow.id]) : null,
  };
}
