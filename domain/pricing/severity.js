export const LIGHT_MAX_CENTS = 15000;
export const MODERATE_MAX_CENTS = 40000;

export function getSeverity({ subtotalCents, notRepairable, included }) {
  if (notRepairable) return 'severe';
  if (included) return 'light';
  if (subtotalCents === 0) return 'none';
  if (subtotalCents <= LIGHT_MAX_CENTS) return 'light';
  return subtotalCents <= MODERATE_MAX_CENTS ? 'moderate' : 'severe';
}
