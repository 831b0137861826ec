import { OpenEstimate } from '../shared/estimates/OpenEstimate.js';
import { DiagramEditor } from './DiagramEditor.js';

export function DiagramScreen({ route }) {
  const { estimateId, panelKey } = route.params;
  return (
    <OpenEstimate estimateId={estimateId} title="Diagram">
      <DiagramEditor key={estimateId} estimateId={estimateId} initialPanelKey={panelKey} />
    </OpenEstimate>
  );
}
