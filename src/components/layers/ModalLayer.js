import { RowInsetContext } from '../RowInsetContext.js';
import { FieldScrollContext } from '../scrolling/FieldScrollContext.js';
import { MaxFontScaleContext } from '../theme/MaxFontScaleContext.js';
import { MAX_FONT_SCALE } from '../theme/tokens.js';
import { LayerContext } from './LayerContext.js';

/** Provides a modal's layer and resets the layout contexts of the place where it is declared. */
export function ModalLayer({ layer, children }) {
  return (
    <LayerContext value={layer}>
      <RowInsetContext value={0}>
        <FieldScrollContext value={null}>
          <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
        </FieldScrollContext>
      </RowInsetContext>
    </LayerContext>
  );
}
