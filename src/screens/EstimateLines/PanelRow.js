import {
  formatLineAmount,
  formatPanelAmount,
  NOT_REPAIRABLE_LABEL,
} from '@dentwright/domain/documents/estimate/priceBreakdown.js';
import { AmountRow } from '../../components/AmountRow.js';
import { CardRow } from '../../components/CardRow.js';
import { PanelBadge } from '../../components/PanelBadge.js';
import { Text } from '../../components/Text.js';

/** A line of 0 cents gives the reason in its label, such as "(included)". */
function describeLine(line) {
  return line.cents === 0 ? line.label : `${line.label}\u00a0· ${formatLineAmount(line)}`;
}

/** `group` is an element of `listPanelGroups`. */
export function PanelRow({ group, onPress }) {
  return (
    <CardRow leading={<PanelBadge summary={group} />} onPress={onPress}>
      <AmountRow
        variant="bodyStrong"
        label={group.label}
        amount={formatPanelAmount(group)}
        amountColor={group.needsPrice ? 'warningText' : 'text'}
      />
      {group.lines.map((line) => (
        <Text key={line.key} variant="secondary" color="textMuted">
          {describeLine(line)}
        </Text>
      ))}
      {group.notRepairable && (
        <Text variant="label" color="danger">
          {NOT_REPAIRABLE_LABEL}
        </Text>
      )}
    </CardRow>
  );
}
