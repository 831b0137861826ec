import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Money } from '../Money.js';
import { Row } from '../Row.js';
import { Text } from '../Text.js';
import { useTheme } from '../theme/useTheme.js';

const BAR_HEIGHT = 12;
const BAR_RADIUS = 3;
const MIN_BAR_PERCENT = 1.5;

function Bar({ cents, maxCents, color }) {
  const { colors } = useTheme();
  const percent = Math.max(MIN_BAR_PERCENT, (100 * cents) / maxCents);
  return (
    <Row wrap gap="none" justify="space-between">
      <View style={styles.track}>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Rect width="100%" height={BAR_HEIGHT} rx={BAR_RADIUS} fill={colors.ground} />
          {cents > 0 && (
            <Rect width={`${percent}%`} height={BAR_HEIGHT} rx={BAR_RADIUS} fill={colors[color]} />
          )}
        </Svg>
      </View>
      <Money cents={cents} variant="secondary" />
    </Row>
  );
}

function describeGroup(group, series) {
  const amounts = series.map(({ label, fieldName }) => `${label} ${formatCents(group[fieldName])}`);
  return `${group.label}: ${amounts.join(', ')}`;
}

/** Draws amounts as labelled horizontal bars on one scale. It takes the props of ColumnChart. */
export function BarChart({ series, groups }) {
  const maxCents = Math.max(
    ...groups.flatMap((group) => series.map(({ fieldName }) => group[fieldName])),
  );
  return groups.map((group, index) => (
    <View key={index} accessible role="img" aria-label={describeGroup(group, series)}>
      <Text variant="label">{group.label}</Text>
      {series.map(({ fieldName, color }) => (
        <Bar key={fieldName} cents={group[fieldName]} maxCents={maxCents} color={color} />
      ))}
    </View>
  ));
}

// Every track has the same width, whatever its amount's, so that the bars share one scale.
const styles = StyleSheet.create({ track: { width: '68%' } });
