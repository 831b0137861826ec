import { formatDate } from '../../dates/formatDate.js';
import { buildBalanceRows } from '../../invoices/invoiceState.js';
import { formatTerms } from '../../invoices/terms.js';
import { formatCents } from '../../money/formatMoney.js';
import { describeClaim, describeVehicle } from '../estimate/estimateIntro.js';
import { describeCustomerParty } from './billingParts.js';

export function buildInvoiceIntro({ invoice, settings, replacedNumbers }) {
  const onlyVehicle = invoice.vehicles.length === 1 ? invoice.vehicles[0] : null;
  const poNumbers = new Set([invoice.poNumber, onlyVehicle?.poNumber].filter(Boolean));
  const { businessName, logoDataUri } = settings;
  const balance = buildBalanceRows(invoice).total;
  return {
    // The logo is too large to copy into each invoice, so it alone is the current one.
    business: { businessName, ...invoice.business, logoDataUri },
    title: 'Invoice',
    facts: [
      { label: 'Number', value: invoice.number },
      { label: 'Date', value: formatDate(invoice.issueDate) },
      { label: 'Terms', value: formatTerms(invoice.termsDays) },
      { label: 'Due', value: formatDate(invoice.dueDate) },
      { label: 'PO', value: [...poNumbers].join(', ') },
      { label: 'RO', value: onlyVehicle?.roNumber },
      { label: 'Estimate', value: onlyVehicle?.estimateNumber },
      { label: 'Supplement', value: onlyVehicle?.supplementNumber },
      { label: 'Replaces', value: replacedNumbers.join(', ') },
      // The totals of many vehicles can be pages away.
      { label: balance.label, value: !onlyVehicle && formatCents(balance.cents) },
    ].filter(({ value }) => value),
    parties: [
      describeCustomerParty('Bill to', invoice.customer),
      onlyVehicle && describeVehicle(onlyVehicle),
      onlyVehicle && describeClaim(onlyVehicle),
    ].filter(Boolean),
  };
}
