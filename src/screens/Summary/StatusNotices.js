import { findDecline } from '@dentwright/domain/approvals/customerLinks.js';
import { describeApprover } from '@dentwright/domain/approvals/describeApproval.js';
import { describeUnpricedPanels } from '@dentwright/domain/documents/estimate/priceBreakdown.js';
import Lock from 'lucide-react-native/icons/lock';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { SupplementCard } from '../EstimateLines/SupplementCard.js';
import { HailSizeNotice } from '../EstimatePricing/HailSizeNotice.js';
import { RepricingNotice } from './RepricingNotice.js';

export function StatusNotices({ estimate, version, isEditable, actions }) {
  const { state, priced } = version;
  const decline = findDecline(estimate, version);
  const declineText = decline && `Declined by ${describeApprover(decline)}`;

  return (
    <>
      {!isEditable && (
        <Banner
          icon={Lock}
          message="This estimate is invoiced. Only the account owner can change it."
        />
      )}
      {state === 'declined' && (
        <Banner
          title={declineText ?? 'Declined'}
          message="It stays off invoices unless it is approved."
        />
      )}
      {priced.unpricedCount > 0 && (
        <Banner
          tone="warning"
          title="The total is incomplete"
          message={`${describeUnpricedPanels(priced, estimate.bodyStyle)}.`}
        />
      )}
      {isEditable && <HailSizeNotice estimate={estimate} />}
      <RepricingNotice estimate={estimate} version={version} onReissue={actions.reissueInvoice} />
      {state === 'pending' && (
        <SupplementCard version={version} statusText={declineText ?? 'Waiting for approval'}>
          {isEditable && (
            <Button
              compact
              variant="plain"
              label="Withdraw supplement"
              onPress={actions.withdrawSupplement}
            />
          )}
        </SupplementCard>
      )}
    </>
  );
}
