import { isHailEntryMode } from '@dentwright/domain/pricing/entryMode.js';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { MeasuredDentFields } from '../../../components/MeasuredDentFields.js';
import { selectDentTool } from '../../../redux/damage/damageSelectors.js';
import { dentToolChanged } from '../../../redux/damage/damageSlice.js';
import { HailKeypad } from './HailKeypad.js';
import { SizePicker } from './SizePicker.js';

/** `toolRef` receives the size or length picker, which the first-run guide points at. */
export function DiagramToolbar({
  estimateId,
  bodyStyle,
  entryMode,
  isInvoiced,
  isReadOnly,
  toolRef,
}) {
  if (isReadOnly) {
    return (
      <Banner icon={Lock} message="Invoiced. Only the account owner can change this estimate." />
    );
  }
  return (
    <>
      {isInvoiced && (
        <Banner message="Invoiced. To bill a changed price, void and reissue from Review." />
      )}
      {isHailEntryMode(entryMode) ? (
        <HailKeypad
          estimateId={estimateId}
          bodyStyle={bodyStyle}
          hasSize={entryMode === 'hailCountWithSize'}
        />
      ) : (
        <View ref={toolRef} collapsable={false}>
          <DentToolPicker isByInch={entryMode === 'inch'} />
        </View>
      )}
    </>
  );
}

function DentToolPicker({ isByInch }) {
  const dispatch = useDispatch();
  const dentTool = useSelector(selectDentTool);
  const changeTool = (fields) => dispatch(dentToolChanged(fields));

  return isByInch ? (
    <MeasuredDentFields dent={dentTool} onChange={changeTool} />
  ) : (
    <SizePicker label="Dent size" value={dentTool.size} onChange={(size) => changeTool({ size })} />
  );
}
