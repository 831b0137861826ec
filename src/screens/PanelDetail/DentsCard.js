import { listMeasuredDents } from '@dentwright/domain/panels/panelEntries.js';
import { DENT_SIZES, DENT_SIZE_LABELS } from '@dentwright/domain/panels/panels.js';
import { MAX_DENT_COUNT } from '@dentwright/domain/validation/limits.js';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { FieldFrame } from '../../components/FieldFrame.js';
import { ListRow } from '../../components/ListRow.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { Stepper } from '../../components/Stepper.js';
import { spacing } from '../../components/theme/tokens.js';
import { useDoubleTapGuard } from '../../components/useDoubleTapGuard.js';
import { selectDentTool } from '../../redux/damage/damageSelectors.js';
import { addMeasuredDent } from '../../redux/damage/damageThunks.js';
import { useDispatchWithErrorToast } from '../shared/errors/useDispatchWithErrorToast.js';
import { toOptions } from '../shared/forms/toOptions.js';
import { describeLinePrice } from './describeLinePrice.js';
import { MeasuredDentRow } from './MeasuredDentRow.js';

const COUNT_LABELS = { hailCount: 'Hail dents', ...DENT_SIZE_LABELS, oversize: 'Oversize' };

const COUNT_FIELDS_BY_ENTRY_MODE = {
  coin: [...DENT_SIZES, 'oversize'],
  flat: [...DENT_SIZES, 'oversize'],
  hailCount: ['hailCount', 'oversize'],
  hailCountWithSize: ['hailCount', 'oversize'],
  inch: [],
};

const SIZE_OPTIONS = toOptions(DENT_SIZE_LABELS);

// The shortest whole length that no coin covers.
const LARGER_DENT = { lengthInches: 2, crease: false };
const SMALLEST_DENT = { lengthInches: 1, crease: false };

export function DentsCard({ panel }) {
  const { estimate, panelKey, entry, entryMode, isReadOnly, editFields, editItems } = panel;
  const dispatchWithErrorToast = useDispatchWithErrorToast();
  const dentTool = useSelector(selectDentTool);
  // A count entered under another list keeps its row, even after it is stepped down to zero.
  const [initialEntry] = useState(entry);
  const removeDent = useDoubleTapGuard((id) => editItems({ dents: { [id]: { removed: true } } }));

  const countFields = Object.keys(COUNT_LABELS).filter(
    (field) =>
      COUNT_FIELDS_BY_ENTRY_MODE[entryMode].includes(field) ||
      entry[field] > 0 ||
      initialEntry[field] > 0,
  );
  const isByInch = entryMode === 'inch';
  const hasMajoritySize = entryMode === 'hailCountWithSize';

  function changeCount(field, count) {
    const needsSize = hasMajoritySize && field === 'hailCount' && !entry.hailSize;
    editFields(needsSize ? { hailCount: count, hailSize: dentTool.size } : { [field]: count });
  }

  function addDent() {
    const dent = isByInch ? SMALLEST_DENT : LARGER_DENT;
    dispatchWithErrorToast(addMeasuredDent({ estimateId: estimate.id, panelKey, ...dent }));
  }

  return (
    <Card>
      {countFields.map((field) => (
        <Stepper
          key={field}
          label={COUNT_LABELS[field]}
          hint={describeLinePrice(panel, field === 'hailCount' ? 'hail' : field)}
          value={entry[field]}
          max={MAX_DENT_COUNT}
          disabled={isReadOnly}
          onChange={(count) => changeCount(field, count)}
        />
      ))}
      {hasMajoritySize && (
        <FieldFrame label="Majority size" style={styles.sizeField}>
          <SegmentedControl
            label="Majority size"
            options={SIZE_OPTIONS}
            value={entry.hailSize}
            fill
            disabled={isReadOnly}
            onChange={(hailSize) => editFields({ hailSize })}
          />
        </FieldFrame>
      )}
      {listMeasuredDents(estimate, panelKey).map((dent, index) => (
        <MeasuredDentRow
          key={dent.id}
          panel={panel}
          dent={dent}
          ordinal={index + 1}
          onRemove={removeDent}
        />
      ))}
      {!isReadOnly && !hasMajoritySize && (
        <ListRow
          icon={isByInch ? Plus : Ruler}
          title={isByInch ? 'Add a dent' : 'Crease or larger dent'}
          chevron={!isByInch}
          onPress={addDent}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  sizeField: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
