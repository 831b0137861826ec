import { sumField } from '@dentwright/domain/money/sumField.js';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../Text.js';
import { useTheme } from '../theme/useTheme.js';

const SIZE = 116;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 14;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT_GAP = 2;

function listArcs(segments) {
  const drawnSegments = segments.filter(({ count }) => count > 0);
  const totalCount = sumField(drawnSegments, 'count');
  const gap = drawnSegments.length > 1 ? SEGMENT_GAP : 0;
  return drawnSegments.map(({ count, color }, index) => ({
    color,
    length: Math.max(SEGMENT_GAP, (count / totalCount) * CIRCUMFERENCE - gap),
    // A circle's stroke starts at three o'clock.
    startDegrees: (360 * sumField(drawnSegments.slice(0, index), 'count')) / totalCount - 90,
  }));
}

/** Draws `segments`, each `{count, color}`, clockwise from the top around `centerText`. */
export function RingChart({ label, centerText, segments }) {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {listArcs(segments).map(({ color, length, startDegrees }) => (
          <Circle
            key={color}
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={colors[color]}
            strokeWidth={STROKE_WIDTH}
            strokeDasharray={[length, CIRCUMFERENCE]}
            transform={`rotate(${startDegrees} ${CENTER} ${CENTER})`}
          />
        ))}
      </Svg>
      <Text variant="display" tabular allowFontScaling={false}>
        {centerText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
