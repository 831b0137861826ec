import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { fonts, typography } from '../theme/tokens.js';
import { useTheme } from '../theme/useTheme.js';
import { formatAxisTick, listAxisTicks } from './axisScale.js';

const HEIGHT = 184;
const PLOT_LEFT = 46;
const PLOT_TOP = 10;
const PLOT_BOTTOM = HEIGHT - 26;
const LABEL_BASELINE = HEIGHT - 5;
const LABEL_WIDTH = 56;
const TICK_LABEL_OFFSET = { x: -6, y: 4 };
const GROUP_WIDTH_FRACTION = 0.74;
const MAX_COLUMN_WIDTH = 28;
const MIN_COLUMN_HEIGHT = 2;
const COLUMN_FILL_FRACTION = 0.9;
const COLUMN_RADIUS = 2;

function Plot({ width, series, groups }) {
  const { colors, sizes } = useTheme();
  const ticks = listAxisTicks(
    groups.flatMap((group) => series.map(({ fieldName }) => group[fieldName])),
  );
  const rangeCents = ticks[ticks.length - 1] - ticks[0];
  const getY = (cents) =>
    PLOT_BOTTOM - ((cents - ticks[0]) / rangeCents) * (PLOT_BOTTOM - PLOT_TOP);

  const groupWidth = (width - PLOT_LEFT) / groups.length;
  const columnWidth = Math.min(
    MAX_COLUMN_WIDTH,
    (groupWidth * GROUP_WIDTH_FRACTION) / series.length,
  );
  const labelInterval = Math.ceil(LABEL_WIDTH / groupWidth);
  const labelProps = {
    fill: colors.textMuted,
    fontFamily: fonts.medium,
    fontSize: typography.caption.fontSize,
  };

  function renderTick(cents) {
    const y = getY(cents);
    return (
      <G key={cents}>
        <Line
          x1={PLOT_LEFT}
          x2={width}
          y1={y}
          y2={y}
          stroke={cents === 0 ? colors.outline : colors.divider}
          strokeWidth={sizes.hairline}
        />
        <SvgText
          x={PLOT_LEFT + TICK_LABEL_OFFSET.x}
          y={y + TICK_LABEL_OFFSET.y}
          textAnchor="end"
          {...labelProps}
        >
          {formatAxisTick(cents)}
        </SvgText>
      </G>
    );
  }

  function renderColumn(cents, x, color) {
    if (cents === 0) return null;
    const height = Math.max(MIN_COLUMN_HEIGHT, Math.abs(getY(cents) - getY(0)));
    const y = cents > 0 ? getY(0) - height : getY(0);
    return (
      <Rect
        key={color}
        x={x}
        y={y}
        width={columnWidth * COLUMN_FILL_FRACTION}
        height={height}
        rx={COLUMN_RADIUS}
        fill={colors[color]}
      />
    );
  }

  function renderGroup(group, groupIndex) {
    const centerX = PLOT_LEFT + (groupIndex + 0.5) * groupWidth;
    const leftX = centerX - (series.length * columnWidth) / 2;
    const hasLabel = groupIndex % labelInterval === 0 && centerX + LABEL_WIDTH / 3 <= width;
    return (
      <G key={groupIndex}>
        {series.map(({ fieldName, color }, index) =>
          renderColumn(group[fieldName], leftX + index * columnWidth, color),
        )}
        {hasLabel && (
          <SvgText x={centerX} y={LABEL_BASELINE} textAnchor="middle" {...labelProps}>
            {group.label}
          </SvgText>
        )}
      </G>
    );
  }

  return (
    <Svg width={width} height={HEIGHT}>
      {ticks.map(renderTick)}
      {groups.map(renderGroup)}
    </Svg>
  );
}

/**
 * Draws amounts as grouped columns. It is one image named `label` to a screen reader, so offer the
 * figures as text too.
 *
 * @param {{fieldName: string, color: string}[]} props.series `color` is the name of a color role.
 * @param {{label: string}[]} props.groups Each has cents under the `fieldName` of every series.
 */
export function ColumnChart({ label, series, groups }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <Plot width={width} series={series} groups={groups} />}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
