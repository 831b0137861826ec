import { formatVehicle } from '@dentwright/domain/estimates/formatVehicle.js';
import { STATUS_LABELS } from '@dentwright/domain/estimates/status.js';
import { WORK_TYPE_LABELS } from '@dentwright/domain/estimates/workTypes.js';
import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import List from 'lucide-react-native/icons/list';
import { useEffect, useRef, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { selectEntryMode, selectIsReadOnly } from '../../redux/damage/damageSelectors.js';
import { panelDeselected } from '../../redux/damage/damageSlice.js';
import { selectEstimate } from '../../redux/estimates/selectEstimate.js';
import { selectLocalFlag, setLocalFlag } from '../../redux/flags/flagsSlice.js';
import { PanelDetailSheet } from '../PanelDetail/PanelDetailSheet.js';
import { DiagramCanvas } from './DiagramCanvas.js';
import { DiagramFooter } from './DiagramFooter.js';
import { HelpSheet } from './guide/HelpSheet.js';
import { PanelList } from './PanelList.js';
import { DiagramToolbar } from './toolbar/DiagramToolbar.js';
import { usePanelGestures } from './usePanelGestures.js';

const PANEL_LIST_FLAG = 'showsPanelList';

// Damage is deliberately absent: only a circle and the footer may render when a dent is added.
function selectEditorState(state, estimateId) {
  const estimate = selectEstimate(state, estimateId);
  return {
    title: formatVehicle(estimate) || 'Vehicle',
    subtitle: `${WORK_TYPE_LABELS[estimate.workType]} · ${STATUS_LABELS[estimate.status]}`,
    bodyStyle: estimate.bodyStyle,
    isInvoiced: estimate.status === 'invoiced',
    isReadOnly: selectIsReadOnly(state, estimateId),
    entryMode: selectEntryMode(state, estimateId),
  };
}

export function DiagramEditor({ estimateId, initialPanelKey = null }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { title, subtitle, bodyStyle, isInvoiced, isReadOnly, entryMode } = useSelector(
    (state) => selectEditorState(state, estimateId),
    shallowEqual,
  );
  const showsList = useSelector((state) => selectLocalFlag(state, PANEL_LIST_FLAG));
  const [detailPanelKey, setDetailPanelKey] = useState(initialPanelKey);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const toolRef = useRef(null);
  const { handleTap, handleHold } = usePanelGestures({
    estimateId,
    isReadOnly,
    onOpenDetail: setDetailPanelKey,
  });

  useEffect(() => {
    return () => {
      dispatch(panelDeselected());
    };
  }, [dispatch, bodyStyle, entryMode, isReadOnly]);

  const estimateProps = { estimateId, bodyStyle, entryMode, isReadOnly };
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      onBack={navigation.goBack}
      titleAction={
        !isReadOnly && {
          label: 'Edit customer and vehicle',
          onPress: () => navigation.navigate('EstimateForm', { estimateId }),
        }
      }
      actions={
        <>
          <IconButton
            icon={showsList ? CarFront : List}
            label={showsList ? 'Show diagram' : 'Show panel list'}
            variant="onBar"
            onPress={() => dispatch(setLocalFlag({ name: PANEL_LIST_FLAG, value: !showsList }))}
          />
          <IconButton
            icon={CircleQuestionMark}
            label="Help"
            variant="onBar"
            onPress={() => setIsHelpOpen(true)}
          />
        </>
      }
      scroll={false}
      padded={false}
      toolbar={<DiagramToolbar {...estimateProps} isInvoiced={isInvoiced} toolRef={toolRef} />}
      footer={<DiagramFooter estimateId={estimateId} isReadOnly={isReadOnly} />}
      footerTone="bar"
    >
      {showsList ? (
        <PanelList {...estimateProps} onTap={handleTap} onOpenDetail={setDetailPanelKey} />
      ) : (
        <DiagramCanvas {...estimateProps} toolRef={toolRef} onTap={handleTap} onHold={handleHold} />
      )}
      <PanelDetailSheet
        estimateId={estimateId}
        panelKey={detailPanelKey}
        onClose={() => setDetailPanelKey(null)}
      />
      <HelpSheet visible={isHelpOpen} entryMode={entryMode} onClose={() => setIsHelpOpen(false)} />
    </Screen>
  );
}
