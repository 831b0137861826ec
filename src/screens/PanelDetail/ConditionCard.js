import { ALUMINUM_MARKUP_KEY } from '@dentwright/domain/priceLists/standardMarkups.js';
import { Card } from '../../components/Card.js';
import { ControlRow } from '../../components/ControlRow.js';
import { LiveMoneyField } from '../../components/LiveMoneyField.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useFontScale } from '../../components/theme/useFontScale.js';

const AMOUNT_WIDTH = 136;

export function ConditionCard({ panel: { entry, prices, isReadOnly, editFields } }) {
  const fontScale = useFontScale();
  const aluminumMarkup = prices?.markups.find(({ key }) => key === ALUMINUM_MARKUP_KEY);

  return (
    <Card>
      <SwitchRow
        label="Aluminum"
        description={aluminumMarkup && `Adds ${aluminumMarkup.pct}%`}
        value={entry.aluminum}
        disabled={isReadOnly}
        onChange={(aluminum) => editFields({ aluminum })}
      />
      <ControlRow label="R&I charge" description="Remove and install">
        <LiveMoneyField
          label="R&I charge"
          hideLabel
          cents={entry.riCents}
          editable={!isReadOnly}
          style={{ width: AMOUNT_WIDTH * fontScale }}
          onCommit={(riCents) => editFields({ riCents })}
        />
      </ControlRow>
      <SwitchRow
        label="Not PDR-repairable"
        value={entry.notRepairable}
        disabled={isReadOnly}
        onChange={(notRepairable) => editFields({ notRepairable, chargeRemoved: false })}
      />
      {entry.notRepairable && (
        <SwitchRow
          label="Remove the charge"
          description="Leave off to bill a push for paint"
          value={entry.chargeRemoved}
          disabled={isReadOnly}
          onChange={(chargeRemoved) => editFields({ chargeRemoved })}
        />
      )}
    </Card>
  );
}
