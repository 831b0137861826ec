import { getBilledCents } from '@dentwright/domain/invoices/billings.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { getTotalWithTaxCents } from '@dentwright/domain/pricing/totalWithTax.js';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { selectIsOwner } from '../../redux/session/sessionSelectors.js';

/** Shows when an invoiced estimate's price is no longer what its invoices bill. */
export function RepricingNotice({ estimate, version, onReissue }) {
  const isOwner = useSelector(selectIsOwner);
  const differenceCents = getTotalWithTaxCents(version.priced) - getBilledCents(estimate);
  const isOverbilled = differenceCents < 0;

  if (estimate.status !== 'invoiced' || differenceCents === 0) return null;
  const ownerAdvice = isOverbilled
    ? "An issued invoice can't be changed. Replace it to bill the new price."
    : 'Replace the invoice, or bill the difference as a supplement.';
  return (
    <Banner
      tone={isOverbilled ? 'warning' : 'info'}
      title={`Now ${formatCents(Math.abs(differenceCents))} ${isOverbilled ? 'less' : 'more'} than invoiced`}
      message={
        isOwner
          ? ownerAdvice
          : isOverbilled && 'The account owner can void the invoice and reissue it.'
      }
      actionLabel={isOwner && 'Void and reissue'}
      onAction={onReissue}
    />
  );
}
