import { memo, useRef } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../components/Text.js';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';
import { useTheme } from '../../components/theme/useTheme.js';
import { getStrokePath } from './signaturePath.js';

const MIN_PAD_HEIGHT = 140;
const MAX_PAD_HEIGHT = 320;

const Stroke = memo(function Stroke({ points, color }) {
  return <Path d={getStrokePath(points)} fill={color} />;
});

/** Must not be inside a scroll view, which would take over vertical strokes. */
export function SignaturePad({ strokes, setStrokes, signerName }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const originRef = useRef(null);

  function startStroke({ nativeEvent: { locationX, locationY, pageX, pageY } }) {
    originRef.current = { x: pageX - locationX, y: pageY - locationY };
    setStrokes((current) => [...current, [[locationX, locationY]]]);
  }

  // On Android `locationX` follows the view under the finger, so it jumps outside the pad.
  function extendStroke({ nativeEvent: { pageX, pageY } }) {
    const point = [pageX - originRef.current.x, pageY - originRef.current.y];
    setStrokes((current) =>
      current.map((stroke, index) => (index === current.length - 1 ? [...stroke, point] : stroke)),
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label="Signature pad"
      style={styles.pad}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={extendStroke}
    >
      <View style={styles.canvas}>
        <View style={styles.baseline}>
          <Text variant="secondary" color="ink" numberOfLines={1}>
            {signerName}
          </Text>
        </View>
        <Svg width="100%" height="100%">
          {strokes.map((points, index) => (
            <Stroke key={index} points={points} color={colors.ink} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  pad: {
    flex: 1,
    minHeight: MIN_PAD_HEIGHT,
    maxHeight: MAX_PAD_HEIGHT,
    overflow: 'hidden',
    backgroundColor: colors.paper,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderColor: colors.outline,
  },
  // A touch's location is relative to the view that it hits, so that must be the pad itself.
  canvas: { flex: 1, pointerEvents: 'none' },
  baseline: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: spacing.xl,
    paddingTop: spacing.xs,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.outline,
  },
}));
