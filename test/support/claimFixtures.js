/** An estimate patch, for the damage of `HAIL_CLAIM_DAMAGE`. */
export const CLAIM_DETAILS = {
  insurerName: 'Prairie Mutual',
  claimNumber: '07-4471-K22',
  lossDate: '2026-05-14',
  adjusterName: 'Morgan Ellis',
  adjusterContact: '(555) 555-0188',
  deductibleCents: 50000,
  insurerEstimateCents: 310000,
};
