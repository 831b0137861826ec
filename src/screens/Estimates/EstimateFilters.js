import { STATUS_LABELS } from '@dentwright/domain/estimates/status.js';
import { WORK_TYPE_LABELS } from '@dentwright/domain/estimates/workTypes.js';
import { useDispatch, useSelector } from 'react-redux';
import { FilterPill } from '../../components/FilterPill.js';
import { Row } from '../../components/Row.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { selectListFilters } from '../../redux/estimates/estimateListSelectors.js';
import { filtersChanged } from '../../redux/estimates/estimateListSlice.js';
import { selectIsOwner } from '../../redux/session/sessionSelectors.js';
import { toOptions } from '../shared/forms/toOptions.js';

const SCOPE_OPTIONS = toOptions({ mine: 'Mine', team: 'Team' });
const STATUS_OPTIONS = toOptions({ ...STATUS_LABELS, declined: 'Declined' });
const WORK_TYPE_OPTIONS = toOptions(WORK_TYPE_LABELS);

/** Binds `component` to the filter `name`, so that a change renders only its own control. */
function FilterControl({ component: Control, name, ...controlProps }) {
  const dispatch = useDispatch();
  const value = useSelector((state) => selectListFilters(state)[name]);
  return (
    <Control
      {...controlProps}
      value={value}
      onChange={(newValue) => dispatch(filtersChanged({ [name]: newValue }))}
    />
  );
}

export function EstimateFilters() {
  const isOwner = useSelector(selectIsOwner);
  return (
    <Row gap="xs" wrap>
      {isOwner && (
        <FilterControl
          component={SegmentedControl}
          name="scope"
          label="Whose estimates"
          options={SCOPE_OPTIONS}
        />
      )}
      <FilterControl component={FilterPill} name="status" label="Status" options={STATUS_OPTIONS} />
      <FilterControl
        component={FilterPill}
        name="workType"
        label="Work type"
        options={WORK_TYPE_OPTIONS}
      />
    </Row>
  );
}
