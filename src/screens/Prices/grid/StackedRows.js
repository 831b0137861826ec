import { capitalizeText } from '@dentwright/domain/text/capitalizeText.js';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { spacing } from '../../../components/theme/tokens.js';
import { RowLabel } from './RowLabel.js';

/** Shows each row of a grid as a heading over its labeled cells, which wrap in pairs. */
export function StackedRows({ columnLabels, rows, cellWidth, renderCell, renderCellMessage }) {
  const pairStartIndexes = [...columnLabels.keys()].filter((index) => index % 2 === 0);

  function renderPair(cells, startIndex) {
    return (
      <Row
        key={startIndex}
        wrap
        align="flex-end"
        style={[styles.grow, { flexBasis: 2 * cellWidth + spacing.sm }]}
      >
        {cells.slice(startIndex, startIndex + 2).map((cell, offset) => (
          <View key={offset} style={[styles.grow, { flexBasis: cellWidth }]}>
            <Text variant="caption" color="textMuted" align="center">
              {columnLabels[startIndex + offset]}
            </Text>
            {renderCell(cell)}
          </View>
        ))}
      </Row>
    );
  }

  return (
    <Card>
      {rows.map((row) => (
        <View key={row.key ?? row.label} style={styles.row}>
          <RowLabel row={row}>{capitalizeText(row.spokenLabel)}</RowLabel>
          <Row wrap align="flex-end">
            {pairStartIndexes.map((startIndex) => renderPair(row.cells, startIndex))}
          </Row>
          {row.cells.map((cell, index) => renderCellMessage?.(cell, index))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md, gap: spacing.xs },
  grow: { flexGrow: 1, flexShrink: 1 },
});
