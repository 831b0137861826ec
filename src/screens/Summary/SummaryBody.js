import { canHaveClaim } from '@dentwright/domain/claims/claim.js';
import { hasDamage } from '@dentwright/domain/pricing/hasDamage.js';
import Car from 'lucide-react-native/icons/car';
import { useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow.js';
import { selectFairPayHints } from '../../redux/prices/fairPaySelectors.js';
import { LinesCard } from '../EstimateLines/LinesCard.js';
import { TotalsCard } from '../EstimateLines/TotalsCard.js';
import { UpdatePricesBanner } from '../EstimatePricing/UpdatePricesBanner.js';
import { FairPayCard } from '../FairPay/FairPayCard.js';
import { ApprovalCard } from './ApprovalCard.js';
import { ClaimSection } from './ClaimSection.js';
import { CustomerCard } from './CustomerCard.js';
import { EditableTotalsCard } from './EditableTotalsCard.js';
import { StatusNotices } from './StatusNotices.js';

export function SummaryBody({ estimate, version, isEditable, actions }) {
  const { openModal, openScreen } = actions;
  const hasHints = useSelector((state) => selectFairPayHints(state, estimate.id).length > 0);
  // A hail claim is compared and supplemented even after its invoice. Other work is settled by
  // then, and finds the comparison in the menu.
  const showsFairPay = estimate.workType === 'hail' || (hasHints && estimate.status !== 'invoiced');
  return (
    <>
      <CustomerCard estimate={estimate} />
      <StatusNotices
        estimate={estimate}
        version={version}
        isEditable={isEditable}
        actions={actions}
      />
      <UpdatePricesBanner estimateId={estimate.id} />
      {isEditable ? (
        <>
          <LinesCard
            version={version}
            onPanelPress={(panelKey) => openModal('panel', { panelKey })}
            onFreeLinePress={(lineId) => openModal('freeLine', { lineId })}
          >
            {!hasDamage(estimate) && (
              <ListRow
                icon={Car}
                title="No damage marked yet"
                subtitle="Mark dents on the diagram"
                onPress={() => openScreen('Diagram')}
              />
            )}
          </LinesCard>
          <EditableTotalsCard version={version} openModal={openModal} />
        </>
      ) : (
        <>
          <LinesCard version={version} />
          <TotalsCard version={version} />
        </>
      )}
      {showsFairPay && (
        <FairPayCard
          estimateId={estimate.id}
          editable={isEditable}
          onPricePanel={(panelKey) => openModal('override', { panelKey })}
        />
      )}
      {canHaveClaim(estimate) && (
        <ClaimSection
          estimate={estimate}
          version={version}
          isEditable={isEditable}
          actions={actions}
        />
      )}
      <ApprovalCard estimate={estimate} version={version} actions={actions} />
    </>
  );
}
