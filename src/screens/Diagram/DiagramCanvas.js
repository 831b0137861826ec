import { computeDiagramLayout } from '@dentwright/domain/diagram/diagramLayout.js';
import { getPanelLabel } from '@dentwright/domain/panels/panels.js';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { ScrollArea } from '../../components/scrolling/ScrollArea.js';
import { selectVisiblePanelKeys } from '../../redux/damage/damageSelectors.js';
import { DiagramGuide } from './guide/DiagramGuide.js';
import { getGestureHelp } from './guide/gestureHelp.js';
import { PanelCircle } from './PanelCircle.js';
import { VehicleDrawing } from './VehicleDrawing.js';

export function DiagramCanvas({
  estimateId,
  bodyStyle,
  entryMode,
  isReadOnly,
  toolRef,
  onTap,
  onHold,
}) {
  const panelKeys = useSelector((state) => selectVisiblePanelKeys(state, estimateId), shallowEqual);
  const [viewport, setViewport] = useState(null);
  const layout = useMemo(
    () => viewport && computeDiagramLayout(bodyStyle, viewport),
    [bodyStyle, viewport],
  );

  function handleLayout({ nativeEvent }) {
    // A covered screen can be laid out at zero size.
    if (nativeEvent.layout.width > 0) setViewport(nativeEvent.layout);
  }

  return (
    <View style={styles.fill} onLayout={handleLayout}>
      <ScrollArea style={styles.fill} contentStyle={styles.centered}>
        {layout && (
          <View style={{ width: layout.width, height: layout.height }}>
            <VehicleDrawing bodyStyle={bodyStyle} />
            {panelKeys.map((panelKey) => (
              <PanelCircle
                key={panelKey}
                estimateId={estimateId}
                panelKey={panelKey}
                panelLabel={getPanelLabel(panelKey, bodyStyle)}
                tapHint={isReadOnly ? 'Opens panel details' : getGestureHelp(entryMode).tap.hint}
                layout={layout}
                isReadOnly={isReadOnly}
                onTap={onTap}
                onHold={onHold}
              />
            ))}
            {!isReadOnly && (
              <DiagramGuide layout={layout} entryMode={entryMode} toolRef={toolRef} />
            )}
          </View>
        )}
      </ScrollArea>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
