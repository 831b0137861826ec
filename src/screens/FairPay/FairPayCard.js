import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { showUndoToast } from '../../components/toast/showToast.js';
import { useDoubleTapGuard } from '../../components/useDoubleTapGuard.js';
import { selectFairPayHints } from '../../redux/prices/fairPaySelectors.js';
import { selectPricedEstimate } from '../../redux/prices/priceSelectors.js';
import { setHintDismissed } from '../../redux/prices/priceThunks.js';
import { useDispatchWithErrorToast } from '../shared/errors/useDispatchWithErrorToast.js';
import { FairPayHintRow } from './FairPayHintRow.js';
import { useUndoableCharge } from './useUndoableCharge.js';

export function FairPayCard({ estimateId, editable = true, onPricePanel }) {
  const dispatchWithErrorToast = useDispatchWithErrorToast();
  const addCharge = useUndoableCharge(estimateId);
  const navigation = useNavigation();
  const hints = useSelector((state) => selectFairPayHints(state, estimateId));
  const pricedEstimate = useSelector((state) => selectPricedEstimate(state, estimateId));
  // One guard for all rows, because the next hint moves under the finger.
  const answerHint = useDoubleTapGuard((answer, hint) => answer(hint));
  if (!pricedEstimate?.lines.some((line) => line.panelKey)) return null;

  function acceptHint({ title, patch, panelKey }) {
    if (patch) addCharge(patch, panelKey ? 'Panel priced' : `${title} added`);
    else onPricePanel(panelKey);
  }

  function dismissHint({ key: hintKey }) {
    const setDismissed = (dismissed) =>
      dispatchWithErrorToast(setHintDismissed({ estimateId, hintKey, dismissed }));
    setDismissed(true);
    showUndoToast('Suggestion dismissed', () => setDismissed(false));
  }

  return (
    <>
      <SectionHeader title="Fair-pay check · never printed" />
      <Card>
        {editable &&
          hints.map((hint) => (
            <FairPayHintRow
              key={hint.key}
              hint={hint}
              onAccept={() => answerHint(acceptHint, hint)}
              onDismiss={() => answerHint(dismissHint, hint)}
            />
          ))}
        <ListRow
          icon={Scale}
          title="Compare with another list"
          subtitle={editable && hints.length === 0 ? 'No missed charges to suggest' : undefined}
          onPress={() => navigation.navigate('ComparePrices', { estimateId })}
        />
      </Card>
    </>
  );
}
