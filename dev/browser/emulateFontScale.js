import { Dimensions, StyleSheet, Text, TextInput, useWindowDimensions } from 'react-native';

function getScaledStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }, fontScale) {
  if (!allowFontScaling) return null;
  const multiplier = Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
}

function scaleComponentText(component) {
  const renderUnscaled = component.render;
  component.render = function ScaledText(props, ref) {
    const { fontScale } = useWindowDimensions();
    return renderUnscaled(
      { ...props, style: [props.style, getScaledStyle(props, fontScale)] },
      ref,
    );
  };
}

/**
 * Applies a phone's text size setting, which react-native-web lacks: `fontScale` multiplies each
 * `fontSize` and `lineHeight` up to `maxFontSizeMultiplier`, and `Dimensions` reports it.
 * `window.setFontScale(fontScale)` changes it while the app runs.
 */
export function emulateFontScale(initialFontScale) {
  let fontScale = initialFontScale;
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });

  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
  [Text, TextInput].forEach(scaleComponentText);

  window.setFontScale = (nextFontScale) => {
    if (nextFontScale === fontScale) return;
    fontScale = nextFontScale;
    visualViewport.dispatchEvent(new Event('resize'));
  };
}
