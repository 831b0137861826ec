import { getVersionTerms } from '@dentwright/domain/approvals/estimateVersion.js';
import { getDocumentName } from '@dentwright/domain/documents/estimate/estimateDocument.js';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { approveEstimate } from '../../redux/approvals/approvalThunks.js';
import { selectDocumentSettings } from '../../redux/settings/settingsSelectors.js';
import { OpenEstimate } from '../shared/estimates/OpenEstimate.js';
import { useEstimateVersion } from '../shared/estimates/useEstimateVersion.js';
import { ReviewStep } from './ReviewStep.js';
import { SignStep } from './SignStep.js';

/** The customer holds the phone here, so no step shows anything but their own estimate. */
export function SignatureScreen({ route }) {
  const { estimateId } = route.params;
  return (
    <OpenEstimate estimateId={estimateId} title="Signature">
      <SignatureSteps estimateId={estimateId} />
    </OpenEstimate>
  );
}

function SignatureSteps({ estimateId }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const settings = useSelector(selectDocumentSettings);
  // Kept from the first render, so that a sync cannot change what the customer reads and signs.
  const [{ estimate, version }] = useState(useEstimateVersion(estimateId));
  const [terms] = useState(getVersionTerms(version, settings));
  const [signer, setSigner] = useState({ party: 'customer', approverName: estimate.customerName });
  const [step, setStep] = useState('review');
  const titles = { title: settings.businessName, subtitle: getDocumentName(version) };
  const stepProps = { version, signer, ...titles };

  function startSigning(confirmedSigner) {
    setSigner(confirmedSigner);
    setStep('sign');
  }

  async function saveSignature(signature) {
    await dispatch(approveEstimate(estimate, { ...signer, method: 'signature', signature, terms }));
    setStep('done');
  }

  if (step === 'review') {
    return (
      <ReviewStep
        {...stepProps}
        terms={terms}
        onBack={navigation.goBack}
        onContinue={startSigning}
      />
    );
  }
  if (step === 'sign') {
    return (
      <SignStep
        {...stepProps}
        businessName={settings.businessName}
        onBack={() => setStep('review')}
        onSign={saveSignature}
      />
    );
  }
  // Done is not in the footer, where a double tap on Approve would reveal the Summary.
  return (
    <Screen {...titles}>
      <EmptyState
        icon={CircleCheck}
        title="Thank you"
        message="Your approval is saved. Please hand the phone back to your technician."
        actionLabel="Done"
        onAction={navigation.goBack}
      />
    </Screen>
  );
}
