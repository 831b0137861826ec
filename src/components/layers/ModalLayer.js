import { RowInsetContext } from '../RowInsetContext.js';
import { FieldScrollContext } from '../scrolling/FieldScrollContext.js';
import { LayerContext } from './LayerContext.js';

/** Provides a modal's layer and resets the layout contexts of the place where it is declared. */
export function ModalLayer({ layer, children }) {
  return (
    <LayerContext value={layer}>
      <RowInsetContext value={0}>
        <FieldScrollContext value={null}>{children}</FieldScrollContext>
      </RowInsetContext>
    </LayerContext>
  );
}
