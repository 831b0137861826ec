import { z } from 'zod';
import { estimateFieldSchemas } from '../estimates/estimateSchemas.js';
import { pickFields } from '../sync/pickFields.js';

const EMPTY_CLAIM = {
  insurerName: '',
  claimNumber: '',
  lossDate: null,
  adjusterName: '',
  adjusterContact: '',
  deductibleCents: null,
  insurerEstimateCents: null,
};
const CLAIM_FIELDS = Object.keys(EMPTY_CLAIM);

export const claimSchema = z.object(pickFields(estimateFieldSchemas, CLAIM_FIELDS));

/** Returns every claim field of `estimate`, with empty values for those that it lacks. */
export function pickClaim(estimate) {
  return { ...EMPTY_CLAIM, ...pickFields(estimate, CLAIM_FIELDS) };
}

/** Claim details stay editable after a change of work type, since documents still print them. */
export function canHaveClaim(estimate) {
  return estimate.workType === 'hail' || Object.keys(pickFields(estimate, CLAIM_FIELDS)).length > 0;
}

function listClaimComparison({ insurerEstimateCents }, amountCents) {
  if (insurerEstimateCents == null) return [];
  const differenceCents = amountCents - insurerEstimateCents;
  return [
    { label: "Insurer's estimate", cents: insurerEstimateCents },
    { label: 'Our estimate', cents: amountCents },
    { label: differenceCents > 0 ? 'Difference requested' : 'Difference', cents: differenceCents },
  ];
}

/** Divides `amountCents` between insurer and customer. The deductible never lowers the amount. */
function listClaimShares({ deductibleCents }, amountCents) {
  if (deductibleCents == null) return [];
  const customerCents = Math.min(deductibleCents, amountCents);
  return [
    { label: 'Insurer', cents: amountCents - customerCents },
    { label: 'Customer (deductible)', cents: customerCents },
  ];
}

/**
 * Lists the groups of figures that the claim's details allow, each `{heading, rows}` with rows of
 * `{label, cents}`. `amountCents` is the amount of the whole repair, tax included.
 */
export function listClaimFigures(claim, amountCents) {
  return [
    { heading: 'Claim figures', rows: listClaimComparison(claim, amountCents) },
    { heading: 'Shares of the total', rows: listClaimShares(claim, amountCents) },
  ].filter(({ rows }) => rows.length > 0);
}
