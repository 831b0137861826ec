import { Fragment } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/Card.js';
import { Text } from '../../../components/Text.js';
import { createThemedStyles } from '../../../components/theme/createThemedStyles.js';
import { spacing } from '../../../components/theme/tokens.js';
import { useFontScale } from '../../../components/theme/useFontScale.js';
import { formatCellText } from './PriceCell.js';

// In points, at the default text size.
const DIGIT_WIDTH = 9.5;
const ROW_LABEL_WIDTH = 60;
const MIN_CELL_DIGITS = 6;

function RowLabel({ row, style }) {
  const styles = useStyles();
  const text = (
    <Text variant="label" color={row.onPress ? 'action' : 'text'}>
      {row.label}
    </Text>
  );
  if (!row.onPress) return <View style={style}>{text}</View>;
  return (
    <Pressable
      role="button"
      aria-label={`Edit ${row.spokenLabel}`}
      onPress={row.onPress}
      style={({ pressed }) => [styles.rowButton, style, pressed && styles.pressed]}
    >
      {text}
    </Pressable>
  );
}

/**
 * Lays out `rows` of `{label, spokenLabel, onPress?, cells: [{cents}]}` under `columnLabels`.
 * Where long prices or large text do not fit, the grid scrolls sideways instead of cutting them.
 */
export function GridFrame({ cornerLabel, columnLabels, rows, renderCell, renderCellMessage }) {
  const styles = useStyles();
  const dimensions = useWindowDimensions();
  const fontScale = useFontScale();
  const digitCounts = rows
    .flatMap((row) => row.cells)
    .filter((cell) => Number.isInteger(cell.cents))
    .map((cell) => formatCellText(cell.cents).length);
  const cellWidth = Math.max(MIN_CELL_DIGITS, ...digitCounts) * DIGIT_WIDTH * fontScale;
  const cellStyle = [styles.cell, { width: cellWidth }];
  const labelStyle = { width: ROW_LABEL_WIDTH * fontScale };
  // Text in a horizontal scroll view wraps only at an explicit width.
  const messageStyle = { maxWidth: dimensions.width - 2 * spacing.xl };

  return (
    <Card>
      <ScrollView
        horizontal
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.grid}>
          <View style={styles.row}>
            <Text variant="caption" color="textMuted" style={labelStyle}>
              {cornerLabel}
            </Text>
            {columnLabels.map((label) => (
              <Text
                key={label}
                variant="caption"
                color="textMuted"
                align="center"
                style={cellStyle}
              >
                {label}
              </Text>
            ))}
          </View>
          {rows.map((row) => (
            <Fragment key={row.key ?? row.label}>
              <View style={styles.row}>
                <RowLabel row={row} style={labelStyle} />
                {row.cells.map((cell, index) => (
                  <View key={columnLabels[index]} style={cellStyle}>
                    {renderCell(cell)}
                  </View>
                ))}
              </View>
              {row.cells.map((cell, index) => renderCellMessage?.(cell, index, messageStyle))}
            </Fragment>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  content: { flexGrow: 1 },
  grid: { flexGrow: 1, padding: spacing.sm, paddingLeft: spacing.md, gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: sizes.badge },
  cell: { flexGrow: 1 },
  rowButton: { minHeight: sizes.touchTarget, justifyContent: 'center', borderRadius: radii.sm },
  pressed: { backgroundColor: colors.pressed },
}));
