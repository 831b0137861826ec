import {
  SEVERITY_LABELS,
  describePanelPrice,
  isPanelMarked,
} from '@dentwright/domain/panels/describePanel.js';
import { createClearPanelPatch } from '@dentwright/domain/panels/panelEntries.js';
import { formatCount } from '@dentwright/domain/text/formatCount.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Row } from '../../components/Row.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { showUndoToast } from '../../components/toast/showToast.js';
import { clearPanel, undoDamage } from '../../redux/damage/damageThunks.js';
import { useDispatchWithErrorToast } from '../shared/errors/useDispatchWithErrorToast.js';
import { useSheetSuspension } from '../shared/navigation/useSheetSuspension.js';
import { PanelDetailFields } from './PanelDetailFields.js';
import { usePanelEditor } from './usePanelEditor.js';

/** Open while `panelKey` is set. The estimate must be held open, and every change saves at once. */
export function PanelDetailSheet({ estimateId, panelKey, onClose }) {
  const dispatchWithErrorToast = useDispatchWithErrorToast();
  const panel = usePanelEditor(estimateId, panelKey);
  const { isSuspended, suspendFor, handleClosed } = useSheetSuspension();
  // The sheet's content mounts again after the camera or the viewer, and must return to the photos.
  const [photoPanelKey, setPhotoPanelKey] = useState(null);
  if (photoPanelKey && photoPanelKey !== panelKey) setPhotoPanelKey(null);

  function leaveForPhotos(action) {
    setPhotoPanelKey(panelKey);
    suspendFor(action);
  }

  async function handleClear() {
    onClose();
    const entryId = await dispatchWithErrorToast(clearPanel({ estimateId, panelKey }));
    if (!entryId) return;
    const message =
      panel.summary.photoCount > 0
        ? `${panel.label} cleared, photos kept`
        : `${panel.label} cleared`;
    showUndoToast(message, () => dispatchWithErrorToast(undoDamage({ estimateId, entryId })));
  }

  if (!panel) return <Sheet visible={false} onClose={onClose} />;
  return (
    <Sheet
      visible={!isSuspended}
      title={panel.label}
      subtitle={describeDamage(panel.summary)}
      actions={
        <Text
          variant={panel.summary.needsPrice || panel.summary.included ? 'label' : 'title'}
          tabular
        >
          {describePanelPrice(panel.summary)}
        </Text>
      }
      footer={
        !panel.isReadOnly && (
          <Row>
            <Button
              label="Clear panel"
              variant="dangerPlain"
              disabled={!createClearPanelPatch(panel.estimate, panelKey)}
              onPress={handleClear}
              style={styles.footerButton}
            />
            <Button label="Done" onPress={onClose} style={styles.footerButton} />
          </Row>
        )
      }
      onClose={onClose}
      onClosed={handleClosed}
    >
      <PanelDetailFields
        key={panelKey}
        panel={panel}
        revealsPhotos={panelKey === photoPanelKey}
        onLeave={leaveForPhotos}
      />
    </Sheet>
  );
}

function describeDamage(summary) {
  if (!isPanelMarked(summary)) return SEVERITY_LABELS.none;
  const count = formatCount(summary.dentCount, 'dent');
  if (summary.severity === 'none' || summary.needsPrice) return count;
  return `${count} · ${SEVERITY_LABELS[summary.severity]}`;
}

const styles = StyleSheet.create({ footerButton: { flex: 1 } });
