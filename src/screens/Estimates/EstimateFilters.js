import { STATUS_LABELS } from '@dentwright/domain/estimates/status.js';
import { WORK_TYPE_LABELS } from '@dentwright/domain/estimates/workTypes.js';
import { useDispatch, useSelector } from 'react-redux';
import { FilterPill } from '../../components/FilterPill.js';
import { Row } from '../../components/Row.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { selectListFilters } from '../../redux/estimates/estimateListSelectors.js';
import { filtersChanged } from '../../redux/estimates/estimateListSlice.js';
import { selectIsOwner } from '../../redux/session/sessionSelectors.js';
import { toOptions } from '../shared/toOptions.js';

const SCOPE_OPTIONS = toOptions({ mine: 'Mine', team: 'Team' });
const STATUS_OPTIONS = toOptions({ ...STATUS_LABELS, declined: 'Declined' });
const WORK_TYPE_OPTIONS = toOptions(WORK_TYPE_LABELS);

/** Returns the `value` and `onChange` props of the control for the filter `name`. */
function useFilterProps(name) {
  const dispatch = useDispatch();
  return {
    value: useSelector((state) => selectListFilters(state)[name]),
    onChange: (value) => dispatch(filtersChanged({ [name]: value })),
  };
}

export function EstimateFilters() {
  const isOwner = useSelector(selectIsOwner);
  const scopeProps = useFilterProps('scope');
  const statusProps = useFilterProps('status');
  const workTypeProps = useFilterProps('workType');
  return (
    <Row gap="xs" wrap>
      {isOwner && (
        <SegmentedControl label="Whose estimates" options={SCOPE_OPTIONS} {...scopeProps} />
      )}
      <FilterPill label="Status" options={STATUS_OPTIONS} {...statusProps} />
      <FilterPill label="Work type" options={WORK_TYPE_OPTIONS} {...workTypeProps} />
    </Row>
  );
}
