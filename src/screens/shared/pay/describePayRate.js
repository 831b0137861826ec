/** `payee` is an item of `selectPayees`. */
export function describePayRate({ role, pct }) {
  if (role === 'host') return pct === null ? 'No default cut' : `${pct}% off the top`;
  if (pct !== null) return `${pct}% of each job`;
  return role === 'owner' ? 'No percent set · stays with the business' : 'No percent set';
}
