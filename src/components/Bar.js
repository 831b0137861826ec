import { View } from 'react-native';
import { MaxFontScaleContext } from './theme/MaxFontScaleContext.js';
import { MAX_BAR_FONT_SCALE } from './theme/tokens.js';

/** A header, toolbar or footer. It does not scroll, so its text grows less than the content's. */
export function Bar(viewProps) {
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View {...viewProps} />
    </MaxFontScaleContext>
  );
}
