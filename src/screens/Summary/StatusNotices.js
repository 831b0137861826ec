import { findDecline } from '@dentwright/domain/approvals/customerLinks.js';
import { describeApprover } from '@dentwright/domain/approvals/describeApproval.js';
import { describeUnpricedPanels } from '@dentwright/domain/documents/estimate/priceBreakdown.js';
import { getUnbilledCents } from '@dentwright/domain/invoices/billings.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import Lock from 'lucide-react-native/icons/lock';
import { Banner } from '../../components/Banner.js';
import { SupplementCard } from '../EstimateLines/SupplementCard.js';

export function StatusNotices({ estimate, version, isEditable }) {
  const { state, priced } = version;
  const decline = findDecline(estimate, version);
  const declineText = decline && `Declined by ${describeApprover(decline)}`;
  const overbilledCents = estimate.status === 'invoiced' ? -getUnbilledCents(estimate) : 0;

  return (
    <>
      {!isEditable && (
        <Banner
          icon={Lock}
          message="This estimate is invoiced. Only the account owner can change it."
        />
      )}
      {state === 'declined' && decline && (
        <Banner title={declineText} message="It stays off invoices unless it is approved." />
      )}
      {priced.unpricedCount > 0 && (
        <Banner
          tone="warning"
          title="The total is incomplete"
          message={`${describeUnpricedPanels(priced, estimate.bodyStyle)}.`}
        />
      )}
      {overbilledCents > 0 && (
        <Banner
          tone="warning"
          title={`Invoiced ${formatCents(overbilledCents)} more than is approved`}
          message="The account owner can void the invoice and reissue it."
        />
      )}
      {state === 'pending' && (
        <SupplementCard version={version} statusText={declineText ?? 'Waiting for approval'} />
      )}
    </>
  );
}
