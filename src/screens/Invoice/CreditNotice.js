import { getCreditCents, isInvoiceOpen } from '@dentwright/domain/invoices/invoiceState.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { Banner } from '../../components/Banner.js';

/**
 * Offers to move this invoice's credit to another, or another's to this one. `onMove` receives
 * `{source, targets}`.
 */
export function CreditNotice({ invoice, customerRows, onMove }) {
  const creditCents = getCreditCents(invoice);
  if (creditCents > 0) {
    const targets = customerRows.filter(isInvoiceOpen).reverse();
    const hasTargets = targets.length > 0;
    const amount = formatCents(creditCents);
    return (
      <Banner
        icon={HandCoins}
        title={invoice.status === 'void' ? `${amount} stays as credit` : `Overpaid by ${amount}`}
        message={
          hasTargets
            ? "It can go toward another of this customer's invoices."
            : "It can go toward this customer's next invoice."
        }
        actionLabel={hasTargets && 'Move credit'}
        onAction={() => onMove({ source: invoice, targets })}
      />
    );
  }

  const source =
    isInvoiceOpen(invoice) &&
    customerRows.find((row) => row.id !== invoice.id && getCreditCents(row) > 0);
  if (!source) return null;
  return (
    <Banner
      icon={HandCoins}
      message={`This customer has ${formatCents(getCreditCents(source))} of credit on ${source.number}.`}
      actionLabel="Use credit"
      onAction={() => onMove({ source, targets: [invoice] })}
    />
  );
}
