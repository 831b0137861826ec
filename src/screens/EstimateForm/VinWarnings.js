import { hasValidCheckDigit, isWellFormedVin } from '@dentwright/domain/vin/vin.js';
import { format } from 'date-fns/format';
import { shallowEqual, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { selectDuplicateVin } from '../../redux/estimates/estimateSelectors.js';
import { useServices } from '../../services/ServicesContext.js';

function describeDuplicate({ createdAt, number }) {
  const date = format(createdAt, 'MMM d');
  return number
    ? `You wrote estimate ${number} for this VIN on ${date}.`
    : `Someone on your team wrote an estimate for this VIN on ${date}.`;
}

/** Warnings never block saving. `estimateId` is the estimate being edited, if any. */
export function VinWarnings({ vin, estimateId }) {
  const { clock } = useServices();
  const isComplete = isWellFormedVin(vin);
  const duplicate = useSelector(
    (state) => isComplete && selectDuplicateVin(state, { vin, estimateId, now: clock.now() }),
    shallowEqual,
  );

  if (!isComplete) return null;
  return (
    <>
      {duplicate && (
        <Banner tone="warning" title="Already written up" message={describeDuplicate(duplicate)} />
      )}
      {!hasValidCheckDigit(vin) && (
        <Banner
          tone="warning"
          title="Check this VIN against the car"
          message="Its check digit does not match. That is normal for cars sold outside North America."
        />
      )}
    </>
  );
}
