import { Figures } from '../../../components/Figures.js';

export function PayFigures({
  figures: { earnedCents, collectedCents, outstandingCents },
  variant,
}) {
  return (
    <Figures
      variant={variant}
      figures={[
        { label: 'Earned', cents: earnedCents },
        { label: 'Collected', cents: collectedCents },
        { label: 'Outstanding', cents: outstandingCents },
      ]}
    />
  );
}
