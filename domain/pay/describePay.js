import { formatCount } from '../text/formatCount.js';

export const HOST_PAYEE_NAME = 'Host shop';
export const PROVISIONAL_MESSAGE =
  'Provisional shares have not synced yet. They can change if the job is split or has its own host cut.';

const ROUTINE_POSTING_TYPES = ['invoiced', 'payment', 'transfer'];

const DESCRIBERS_BY_TYPE = {
  invoiced: () => 'Invoiced',
  payment: () => 'Payment',
  reversal: () => 'Payment reversed',
  transfer: () => 'Credit moved',
  writeOff: ({ earnedCents }) => (earnedCents > 0 ? 'Write-off undone' : 'Written off'),
  void: () => 'Invoice voided',
  correction: ({ reason }) => `Corrected: ${reason}`,
  rounding: () => 'Rounding',
};

export function describePosting(posting) {
  return DESCRIBERS_BY_TYPE[posting.type](posting);
}

/** Lists the postings that a statement explains, since they change what was earned or collected before. */
export function listAdjustments(postings) {
  return postings.filter(({ type }) => !ROUTINE_POSTING_TYPES.includes(type));
}

/** Names the work behind a pay entry's index row. */
export function describePayJobs({ jobCount, firstVehicleName }) {
  if (jobCount > 1) return formatCount(jobCount, 'vehicle');
  return firstVehicleName || 'Share of an invoice';
}
