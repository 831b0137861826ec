import { formatCents } from '../money/formatMoney.js';

const METHOD_LABELS = {
  marked: 'Recorded by the shop',
  signature: 'Signed in person',
  link: 'Approved by link',
};

/** Returns "Dana Ruiz (insurer)", or "the insurer" when no name was given. */
export function describeApprover({ party, approverName }) {
  return approverName ? `${approverName} (${party})` : `the ${party}`;
}

export function describeApprovalTitle({ supplementNumber, ...approver }) {
  const subject = supplementNumber > 0 ? `Supplement ${supplementNumber} approved` : 'Approved';
  return `${subject} by ${describeApprover(approver)}`;
}

export function describeApprovalMethod({ method }) {
  return METHOD_LABELS[method];
}

/** The sentence that a person agrees to, on paper, on the phone and through a link. */
export function describeAuthorization({ businessName, amountCents }) {
  return `I authorize ${businessName} to make the repairs listed for ${formatCents(amountCents)}.`;
}
