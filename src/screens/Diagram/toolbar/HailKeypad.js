import { getPanelLabel } from '@dentwright/domain/panels/panels.js';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Delete from 'lucide-react-native/icons/delete';
import { useSelector } from 'react-redux';
import { Column } from '../../../components/Column.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { selectDentTool, selectKeypadPanelKey } from '../../../redux/damage/damageSelectors.js';
import {
  deleteHailDigit,
  pickHailSize,
  pickNextHailPanel,
  typeHailDigit,
} from '../../../redux/damage/hailKeypadThunks.js';
import { useServices } from '../../../services/ServicesContext.js';
import { useDispatchWithErrorToast } from '../../shared/errors/useDispatchWithErrorToast.js';
import { KeypadKey } from './KeypadKey.js';
import { KeypadReadout } from './KeypadReadout.js';
import { SizePicker } from './SizePicker.js';

const TOP_ROW_DIGITS = [1, 2, 3, 4, 5];
const BOTTOM_ROW_DIGITS = [6, 7, 8, 9, 0];

/** Docks once a panel is selected, so that a small screen first shows the whole vehicle. */
export function HailKeypad({ estimateId, bodyStyle, hasSize }) {
  const dispatchWithErrorToast = useDispatchWithErrorToast();
  const { haptics } = useServices();
  const panelKey = useSelector((state) => selectKeypadPanelKey(state, estimateId));
  const { size } = useSelector(selectDentTool);

  function pressKey(thunk) {
    haptics.playTap();
    dispatchWithErrorToast(thunk);
  }

  function renderDigitKey(digit) {
    return (
      <KeypadKey key={digit} label={String(digit)} onPress={() => pressKey(typeHailDigit(digit))} />
    );
  }

  if (!panelKey) {
    return (
      <Text variant="bodyStrong" align="center">
        Tap a panel, then enter its dent count
      </Text>
    );
  }
  return (
    <Column gap="xs" role="group" aria-label="Hail keypad">
      <KeypadReadout
        estimateId={estimateId}
        panelKey={panelKey}
        panelLabel={getPanelLabel(panelKey, bodyStyle)}
      />
      {hasSize && (
        <SizePicker
          label="Majority size"
          value={size}
          onChange={(nextSize) => pressKey(pickHailSize(nextSize))}
        />
      )}
      <Row gap="xs">
        {TOP_ROW_DIGITS.map(renderDigitKey)}
        <KeypadKey label="Delete digit" icon={Delete} onPress={() => pressKey(deleteHailDigit())} />
      </Row>
      <Row gap="xs">
        {BOTTOM_ROW_DIGITS.map(renderDigitKey)}
        <KeypadKey
          label="Next panel"
          icon={ArrowRight}
          isPrimary
          onPress={() => pressKey(pickNextHailPanel())}
        />
      </Row>
    </Column>
  );
}
