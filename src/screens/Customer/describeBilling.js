import { formatTerms } from '@dentwright/domain/invoices/terms.js';
import { joinParts } from '@dentwright/domain/text/textParts.js';

/** Summarizes how a customer is billed: "Net 30 · Tax exempt · Needs a PO". */
export function describeBilling({ termsDays, taxExempt, needsPo }) {
  return joinParts([formatTerms(termsDays), taxExempt && 'Tax exempt', needsPo && 'Needs a PO']);
}
