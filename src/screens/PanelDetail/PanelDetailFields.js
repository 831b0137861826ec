import { useState } from 'react';
import { ScrollIntoView } from '../../components/scrolling/ScrollIntoView.js';
import { PanelPhotos } from '../Photos/PanelPhotos.js';
import { ConditionCard } from './ConditionCard.js';
import { DentsCard } from './DentsCard.js';
import { NoteField } from './NoteField.js';
import { OverrideDialog } from './OverrideDialog.js';
import { PanelExtras } from './PanelExtras.js';
import { PriceNotice } from './PriceNotice.js';

export function PanelDetailFields({ panel, revealsPhotos, onLeave }) {
  const [isOverrideOpen, setIsOverrideOpen] = useState(false);
  const openOverride = () => setIsOverrideOpen(true);

  return (
    <>
      <PriceNotice panel={panel} onEditOverride={openOverride} />
      <DentsCard panel={panel} />
      <ConditionCard panel={panel} />
      <PanelExtras panel={panel} onEditOverride={openOverride} />
      <ScrollIntoView isEnabled={revealsPhotos}>
        <PanelPhotos
          estimateId={panel.estimate.id}
          panelKey={panel.panelKey}
          readOnly={panel.isReadOnly}
          onLeave={onLeave}
        />
      </ScrollIntoView>
      <NoteField panel={panel} />
      <OverrideDialog
        visible={isOverrideOpen}
        panelLabel={panel.label}
        entry={panel.entry}
        onSave={panel.editFields}
        onClose={() => setIsOverrideOpen(false)}
      />
    </>
  );
}
