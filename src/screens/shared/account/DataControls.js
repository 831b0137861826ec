import Download from 'lucide-react-native/icons/download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Card } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { selectIsOwner, selectUser } from '../../../redux/session/sessionSelectors.js';
import { createExportLink } from '../../../services/api/accountApi.js';
import { useServices } from '../../../services/ServicesContext.js';
import { runWithRetryToast } from '../errors/runWithRetryToast.js';
import { DeletionDialog } from './DeletionDialog.js';
import { DeletionReceipt } from './DeletionReceipt.js';
import { ExternalLinkRow } from './ExternalLinkRow.js';
import { usePrivacyPolicy } from './usePrivacyPolicy.js';

/** Export, privacy and deletion, which work with or without a subscription. */
export function DataControls() {
  const { api, links } = useServices();
  const { deletionRequest } = useSelector(selectUser);
  const isOwner = useSelector(selectIsOwner);
  const openPrivacyPolicy = usePrivacyPolicy();
  const [isConfirming, setIsConfirming] = useState(false);
  const [initialRequestId] = useState(deletionRequest?.id);

  async function downloadExport() {
    const { url } = await createExportLink(api);
    await links.openUrl(url);
  }

  return (
    <>
      <SectionHeader title="Your data" />
      {deletionRequest && (
        <DeletionReceipt
          request={deletionRequest}
          isNew={deletionRequest.id !== initialRequestId}
        />
      )}
      <Card>
        {isOwner && (
          <ExternalLinkRow
            icon={Download}
            title="Export all data"
            subtitle="One ZIP file, with photos"
            onPress={() => runWithRetryToast(downloadExport)}
          />
        )}
        <ExternalLinkRow icon={ShieldCheck} title="Privacy policy" onPress={openPrivacyPolicy} />
        {!deletionRequest && (
          <ListRow
            icon={Trash2}
            title="Request data deletion"
            destructive
            chevron={false}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </Card>
      <DeletionDialog
        visible={isConfirming}
        onExport={downloadExport}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
