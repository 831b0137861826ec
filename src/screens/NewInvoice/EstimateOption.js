import { formatVehicle } from '@dentwright/domain/estimates/formatVehicle.js';
import { STATUS_LABELS } from '@dentwright/domain/estimates/status.js';
import { getBillableCents, hasRemainder } from '@dentwright/domain/invoices/billableEstimates.js';
import { joinParts } from '@dentwright/domain/text/textParts.js';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { CheckboxRow } from '../../components/CheckboxRow.js';
import { Chip } from '../../components/Chip.js';
import { Money } from '../../components/Money.js';
import { Text } from '../../components/Text.js';
import { selectActor, selectRecord } from '../../redux/records/recordSelectors.js';
import { describeVehicleIds } from '../Invoice/describeVehicleIds.js';
import { formatListTime } from '../shared/dates/formatListTime.js';

function selectColleagueName(state, authorId) {
  return authorId !== selectActor(state)?.userId && selectRecord(state, 'member', authorId)?.name;
}

export const EstimateOption = memo(function EstimateOption({ row, today, isSelected, onSelect }) {
  const colleagueName = useSelector((state) => selectColleagueName(state, row.authorId));
  return (
    <CheckboxRow
      label={formatVehicle(row)}
      description={describeVehicleIds(row)}
      checked={isSelected}
      onChange={(checked) => onSelect([row], checked)}
      trailing={<Money cents={getBillableCents(row)} />}
    >
      <Text variant="caption" color="textMuted">
        {joinParts([
          hasRemainder(row) ? 'Approved, not yet billed in full' : STATUS_LABELS[row.status],
          formatListTime(row.createdAt, today),
          colleagueName,
        ])}
      </Text>
      {row.unpricedCount > 0 && <Chip label="Needs a price" tone="warning" />}
    </CheckboxRow>
  );
});
