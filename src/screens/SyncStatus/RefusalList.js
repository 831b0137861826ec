import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { discardRefusal } from '../../redux/sync/refusalThunks.js';
import { selectRefusals } from '../../redux/sync/syncSelectors.js';
import { RefusalCard } from './RefusalCard.js';

/** Older ones appear as these are handled. */
const MAX_LISTED_REFUSALS = 30;

export function RefusalList() {
  const dispatch = useDispatch();
  const refusals = useSelector(selectRefusals);
  const [refusalToDiscard, setRefusalToDiscard] = useState(null);

  function handleConfirmDiscard() {
    dispatch(discardRefusal(refusalToDiscard.id));
    setRefusalToDiscard(null);
  }

  return (
    <>
      {refusals.length > 0 && <SectionHeader title={`Refused changes · ${refusals.length}`} />}
      {refusals.slice(0, MAX_LISTED_REFUSALS).map((refusal) => (
        <RefusalCard key={refusal.id} refusal={refusal} onDiscard={setRefusalToDiscard} />
      ))}
      <ConfirmDialog
        visible={refusalToDiscard !== null}
        title="Discard this change?"
        message="It is only on this phone, so it will be gone for good."
        confirmLabel="Discard change"
        destructive
        onConfirm={handleConfirmDiscard}
        onCancel={() => setRefusalToDiscard(null)}
      />
    </>
  );
}
