import { PARTY_OPTIONS } from '@dentwright/domain/approvals/approver.js';
import { LINK_LIFETIME_DAYS } from '@dentwright/domain/approvals/customerLinks.js';
import { canHaveClaim } from '@dentwright/domain/claims/claim.js';
import { getDocumentName } from '@dentwright/domain/documents/estimate/estimateDocument.js';
import { formatVehicle } from '@dentwright/domain/estimates/formatVehicle.js';
import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { LoadingState } from '../../components/LoadingState.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import {
  createCustomerLink,
  loadCustomerLinks,
  revokeCustomerLink,
} from '../../redux/customerLinks/customerLinkThunks.js';
import { selectDocumentSettings } from '../../redux/settings/settingsSelectors.js';
import { useServices } from '../../services/ServicesContext.js';
import { showErrorToast } from '../shared/errors/showErrorToast.js';
import { OpenEstimate } from '../shared/estimates/OpenEstimate.js';
import { useEstimateVersion } from '../shared/estimates/useEstimateVersion.js';
import { RequestError } from '../shared/requests/RequestError.js';
import { useServerQuery } from '../shared/requests/useServerQuery.js';
import { useServerRequest } from '../shared/requests/useServerRequest.js';
import { LinkList } from './LinkList.js';

const TITLE = 'Approval links';

export function CustomerLinksScreen({ route }) {
  const { estimateId } = route.params;
  return (
    <OpenEstimate estimateId={estimateId} title={TITLE}>
      <CustomerLinks estimateId={estimateId} />
    </OpenEstimate>
  );
}

function CustomerLinks({ estimateId }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { share } = useServices();
  const { businessName } = useSelector(selectDocumentSettings);
  const { estimate, version } = useEstimateVersion(estimateId);
  const [party, setParty] = useState('customer');
  const links = useServerQuery(() => dispatch(loadCustomerLinks(estimateId)));
  const documentName = getDocumentName(version);

  function shareLink({ url }) {
    const message = `${documentName} from ${businessName}, for the ${formatVehicle(estimate)}. Review and approve it here: ${url}`;
    share.shareMessage({ message }).catch(showErrorToast);
  }

  const creation = useServerRequest(async () => {
    const link = await dispatch(createCustomerLink({ estimateId, party }));
    shareLink(link);
    await links.run();
    return link;
  });

  async function revokeLink(linkId) {
    await dispatch(revokeCustomerLink({ estimateId, linkId }));
    await links.run();
  }

  return (
    <Screen
      title={TITLE}
      subtitle={documentName}
      onBack={navigation.goBack}
      footer={
        <>
          <RequestError request={creation.error ? creation : links} />
          <Button
            label="Send a new link"
            icon={Share}
            busy={creation.isBusy}
            onPress={creation.run}
          />
        </>
      }
    >
      <Card padded>
        <Text>
          Anyone with the link sees the diagram, lines and photos, and can approve or decline. They
          need no account, and never see your notes.
        </Text>
        <Text variant="secondary" color="textMuted">
          A link works for {LINK_LIFETIME_DAYS} days and always shows the latest version.
        </Text>
        {canHaveClaim(estimate) && (
          <ChoiceChips label="Send to" options={PARTY_OPTIONS} value={party} onChange={setParty} />
        )}
      </Card>
      {links.isBusy && !links.data && <LoadingState label="Loading links" />}
      {links.data && (
        <LinkList
          links={links.data}
          newLink={creation.data}
          onShare={shareLink}
          onRevoke={revokeLink}
        />
      )}
    </Screen>
  );
}
