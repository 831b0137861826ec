import {
  formatLineAmount,
  listPanelGroups,
  listVehicleLines,
} from '@dentwright/domain/documents/estimate/priceBreakdown.js';
import { AmountRow } from '../../components/AmountRow.js';
import { Card } from '../../components/Card.js';
import { CardRow } from '../../components/CardRow.js';
import { PanelRow } from './PanelRow.js';

const FREE_LINE_KEY = /^line:(.+)$/;

function VehicleLineRow({ line, onFreeLinePress }) {
  const freeLineId = FREE_LINE_KEY.exec(line.key)?.[1];
  const isPressable = Boolean(freeLineId && onFreeLinePress);
  return (
    <CardRow onPress={isPressable ? () => onFreeLinePress(freeLineId) : undefined}>
      <AmountRow label={line.label} amount={formatLineAmount(line)} amountVariant="bodyStrong" />
    </CardRow>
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
