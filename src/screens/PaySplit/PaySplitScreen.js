import { ErrorState } from '../../components/ErrorState.js';
import { LoadingState } from '../../components/LoadingState.js';
import { Screen } from '../../components/Screen.js';
import { useOpenRecord } from '../../redux/records/useOpenRecord.js';
import { OpenEstimate } from '../shared/estimates/OpenEstimate.js';
import { PaySplitForm } from './PaySplitForm.js';

const TITLE = 'Pay split';

export function PaySplitScreen({ navigation, route }) {
  const { estimateId } = route.params;
  const { isLoading, error, retry } = useOpenRecord('paySplit', estimateId);

  if (isLoading || error) {
    return (
      <Screen title={TITLE} onBack={navigation.goBack}>
        {error ? (
          <ErrorState
            title="Could not open this split"
            message="It could not be read from this phone. Nothing has been lost."
            onRetry={retry}
          />
        ) : (
          <LoadingState label="Opening the split" />
        )}
      </Screen>
    );
  }
  return (
    <OpenEstimate estimateId={estimateId} title={TITLE}>
      <PaySplitForm estimateId={estimateId} title={TITLE} />
    </OpenEstimate>
  );
}
