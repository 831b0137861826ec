import { getApprovedVersion } from '@dentwright/domain/approvals/estimateVersion.js';
import { getDocumentName } from '@dentwright/domain/documents/estimate/estimateDocument.js';
import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { selectEstimate } from '../../redux/estimates/selectEstimate.js';
import { CustomerCopy } from '../EstimateLines/CustomerCopy.js';
import { SharePdfButton } from '../EstimateLines/SharePdfButton.js';
import { OpenEstimate } from '../shared/estimates/OpenEstimate.js';
import { ApprovalRow } from './ApprovalRow.js';
import { SignatureImage } from './SignatureImage.js';

const TITLE = 'Approved copy';

/** Shows the lines and total that one approval froze. */
export function ApprovedCopyScreen({ route }) {
  const { estimateId, approvalId } = route.params;
  return (
    <OpenEstimate estimateId={estimateId} title={TITLE}>
      <ApprovedCopy estimateId={estimateId} approvalId={approvalId} />
    </OpenEstimate>
  );
}

function ApprovedCopy({ estimateId, approvalId }) {
  const navigation = useNavigation();
  const estimate = useSelector((state) => selectEstimate(state, estimateId));

  // An approval made offline disappears if the server refuses it.
  if (!estimate.approvals?.[approvalId]) {
    return (
      <Screen title={TITLE} onBack={navigation.goBack}>
        <EmptyState
          icon={FileX}
          title="This approval was not accepted"
          message="The Sync screen gives the reason."
          actionLabel="Open Sync"
          onAction={() => navigation.replace('SyncStatus')}
        />
      </Screen>
    );
  }

  const version = getApprovedVersion(estimate, approvalId);
  const [approval] = version.approvals;
  return (
    <Screen
      title={TITLE}
      subtitle={getDocumentName(version)}
      onBack={navigation.goBack}
      footer={<SharePdfButton estimate={estimate} version={version} />}
    >
      {version.state === 'withdrawn' && <Banner message="This approval is no longer in force." />}
      <Card>
        <ApprovalRow approval={approval} />
        {approval.signature && <SignatureImage signature={approval.signature} />}
      </Card>
      <CustomerCopy version={version} terms={approval.terms} />
    </Screen>
  );
}
