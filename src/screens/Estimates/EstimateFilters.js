import { STATUS_LABELS } from '@dentwright/domain/estimates/status.js';
import { WORK_TYPE_LABELS } from '@dentwright/domain/estimates/workTypes.js';
import { FilterPill } from '../../components/FilterPill.js';
import { Row } from '../../components/Row.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { toOptions } from '../shared/toOptions.js';

const SCOPE_OPTIONS = toOptions({ mine: 'Mine', team: 'Team' });
const STATUS_OPTIONS = toOptions({ ...STATUS_LABELS, declined: 'Declined' });
const WORK_TYPE_OPTIONS = toOptions(WORK_TYPE_LABELS);

export function EstimateFilters({ filters, onChange, canSeeTeam }) {
  return (
    <Row gap="xs" wrap>
      {canSeeTeam && (
        <SegmentedControl
          label="Whose estimates"
          options={SCOPE_OPTIONS}
          value={filters.scope}
          onChange={(scope) => onChange({ scope })}
        />
      )}
      <FilterPill
        label="Status"
        options={STATUS_OPTIONS}
        value={filters.status}
        onChange={(status) => onChange({ status })}
      />
      <FilterPill
        label="Work type"
        options={WORK_TYPE_OPTIONS}
        value={filters.workType}
        onChange={(workType) => onChange({ workType })}
      />
    </Row>
  );
}
