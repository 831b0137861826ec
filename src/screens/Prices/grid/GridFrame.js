import { Fragment } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/Card.js';
import { Text } from '../../../components/Text.js';
import { sizes, spacing } from '../../../components/theme/tokens.js';
import { useFontScale } from '../../../components/theme/useFontScale.js';
import { formatCellText } from './PriceCell.js';
import { RowLabel } from './RowLabel.js';
import { StackedRows } from './StackedRows.js';

// In points, at the default text size.
const DIGIT_WIDTH = 9.5;
const ROW_LABEL_WIDTH = 60;
const MIN_CELL_DIGITS = 6;

// The margins of the screen, the card and the grid.
const HORIZONTAL_INSET = 3 * spacing.md + spacing.sm + 2 * sizes.hairline;

function measureMinGridWidth(columnCount, fontScale) {
  const textWidth = ROW_LABEL_WIDTH + columnCount * MIN_CELL_DIGITS * DIGIT_WIDTH;
  return textWidth * fontScale + columnCount * spacing.xs + HORIZONTAL_INSET;
}

/**
 * Lays out `rows` of `{label, spokenLabel, onPress?, cells: [{cents}]}` under `columnLabels`.
 * Where large text leaves no room for the columns, the rows are stacked. An unusually long price
 * makes the grid scroll sideways instead, since a change of layout would interrupt its typing.
 */
export function GridFrame({ cornerLabel, columnLabels, rows, renderCell, renderCellMessage }) {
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

  const availableWidth = Math.min(dimensions.width, sizes.maxContentWidth);
  if (measureMinGridWidth(columnLabels.length, fontScale) > availableWidth) {
    return (
      <StackedRows
        columnLabels={columnLabels}
        rows={rows}
        cellWidth={cellWidth}
        renderCell={renderCell}
        renderCellMessage={renderCellMessage}
      />
    );
  }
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
                <RowLabel row={row} style={labelStyle}>
                  {row.label}
                </RowLabel>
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

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  grid: { flexGrow: 1, padding: spacing.sm, paddingLeft: spacing.md, gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: sizes.badge },
  cell: { flexGrow: 1 },
});
