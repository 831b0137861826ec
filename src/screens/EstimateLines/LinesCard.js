import {
  formatLineAmount,
  listPanelGroups,
  listVehicleLines,
} from '@dentwright/domain/documents/estimate/priceBreakdown.js';
import { Card } from '../../components/Card.js';
import { AmountRow } from './AmountRow.js';
import { LineRow } from './LineRow.js';
import { PanelRow } from './PanelRow.js';

const FREE_LINE_KEY = /^line:(.+)$/;

function VehicleLineRow({ line, onFreeLinePress }) {
  const freeLineId = FREE_LINE_KEY.exec(line.key)?.[1];
  const isPressable = Boolean(freeLineId && onFreeLinePress);
  return (
    <LineRow onPress={isPressable ? () => onFreeLinePress(freeLineId) : undefined}>
      <AmountRow label={line.label} amount={formatLineAmount(line)} amountVariant="bodyStrong" />
    </LineRow>
  );
}

/** Each panel's lines, then the vehicle's. `children` are further rows. */
export function LinesCard({
  version: { inputs, priced },
  onPanelPress,
  onFreeLinePress,
  children,
}) {
  return (
    <Card>
      {listPanelGroups(priced, inputs.bodyStyle).map((group) => (
        <PanelRow
          key={group.panelKey}
          group={group}
          onPress={onPanelPress && (() => onPanelPress(group.panelKey))}
        />
      ))}
      {listVehicleLines(priced).map((line) => (
        <VehicleLineRow key={line.key} line={line} onFreeLinePress={onFreeLinePress} />
      ))}
      {children}
    </Card>
  );
}
