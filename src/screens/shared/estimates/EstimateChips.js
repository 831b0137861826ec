import { STATUS_LABELS } from '@dentwright/domain/estimates/status.js';
import { WORK_TYPE_LABELS } from '@dentwright/domain/estimates/workTypes.js';
import { Chip } from '../../../components/Chip.js';
import { Row } from '../../../components/Row.js';

const STATUS_TONES = { draft: 'outline', approved: 'accent', invoiced: 'strong' };

/** `estimate` is a record or an index row. */
export function EstimateChips({ estimate, children, ...rowProps }) {
  return (
    <Row gap="xs" wrap {...rowProps}>
      <Chip label={WORK_TYPE_LABELS[estimate.workType]} />
      <Chip label={STATUS_LABELS[estimate.status]} tone={STATUS_TONES[estimate.status]} />
      {estimate.declined && <Chip label="Declined" tone="outline" />}
      {children}
    </Row>
  );
}
