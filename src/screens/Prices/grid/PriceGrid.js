import { formatCentsCompact } from '@dentwright/domain/money/formatMoney.js';
import { findPriceDrops } from '@dentwright/domain/priceLists/findPriceDrops.js';
import { useState } from 'react';
import { get, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner.js';
import { FieldFrame } from '../../../components/FieldFrame.js';
import { Text } from '../../../components/Text.js';
import { GridFrame } from './GridFrame.js';
import { PriceCell } from './PriceCell.js';

function listPriceDrops(rows, columnLabels) {
  return columnLabels.flatMap((_, columnIndex) => {
    const cells = rows.map((row) => row.cells[columnIndex]);
    return findPriceDrops(cells.map((cell) => cell.cents)).map(({ index, previousIndex }) => {
      const { name, label, cents } = cells[index];
      const previous = `${formatCentsCompact(cells[previousIndex].cents)} for ${rows[previousIndex].spokenLabel}`;
      return { name, description: `${label}: ${formatCentsCompact(cents)}, after ${previous}` };
    });
  });
}

/**
 * An editable grid of prices. Each of `rows` is `{key, label, spokenLabel, onPress?, names}`, with
 * the form field name of each column. The return key moves along the row, then down.
 */
export function PriceGrid({ form, cornerLabel, columnLabels, rows }) {
  const values = useWatch({ control: form.control });
  const { errors } = useFormState({ control: form.control });
  const [parseErrors, setParseErrors] = useState({});

  const gridRows = rows.map((row, rowIndex) => ({
    ...row,
    cells: row.names.map((name, columnIndex) => ({
      name,
      nextName: row.names[columnIndex + 1] ?? rows[rowIndex + 1]?.names[0],
      label: `${columnLabels[columnIndex]}, ${row.spokenLabel}`,
      cents: get(values, name),
    })),
  }));
  const priceDrops = listPriceDrops(gridRows, columnLabels);

  function renderCell({ name, nextName, label }) {
    return (
      <PriceCell
        key={name}
        form={form}
        name={name}
        nextName={nextName}
        label={label}
        isLowerThanPrevious={priceDrops.some((drop) => drop.name === name)}
        onParseError={(message) => setParseErrors((current) => ({ ...current, [name]: message }))}
      />
    );
  }

  function renderRowError({ cells }) {
    const index = cells.findIndex(({ name }) => get(errors, name));
    if (index === -1) return null;
    const { name, cents } = cells[index];
    const message = (Number.isNaN(cents) && parseErrors[name]) || get(errors, name).message;
    return (
      <FieldFrame hideLabel error={`${columnLabels[index]}: ${message}`} style={styles.error} />
    );
  }

  return (
    <>
      <GridFrame
        cornerLabel={cornerLabel}
        columnLabels={columnLabels}
        rows={gridRows}
        renderCell={renderCell}
        renderRowFooter={renderRowError}
      />
      {priceDrops.length > 0 && (
        <Banner tone="warning" title="Lower than the bracket before it">
          {priceDrops.map(({ name, description }) => (
            <Text key={name} variant="secondary">
              {description}
            </Text>
          ))}
        </Banner>
      )}
    </>
  );
}

// The message wraps at the grid's width instead of widening it.
const styles = StyleSheet.create({ error: { width: 0, minWidth: '100%' } });
