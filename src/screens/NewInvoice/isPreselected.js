/**
 * Decides whether a billable `row` starts out on a new invoice: those that `estimateIds` names,
 * or with `preselectToday` the user's own priced work since `today`, or else the approved ones.
 *
 * @param {number} parameters.today The start of the day in epoch milliseconds.
 */
export function isPreselected(row, { estimateIds, preselectToday, userId, today }) {
  if (estimateIds) return estimateIds.includes(row.id);
  if (!preselectToday) return row.status !== 'draft';
  const hasWork = row.total > 0 || row.unpricedCount > 0;
  return hasWork && row.authorId === userId && Date.parse(row.createdAt) >= today;
}
