import { View } from 'react-native';
import { MaxFontScaleContext } from './theme/MaxFontScaleContext.js';
import { MAX_BAR_FONT_SCALE } from './theme/tokens.js';

/** An area that cannot scroll, such as a header or footer. Its text grows less than the rest. */
export function Bar(viewProps) {
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View {...viewProps} />
    </MaxFontScaleContext>
  );
}
