import { formatCentsCompact } from '@dentwright/domain/money/formatMoney.js';
import { findPriceDrops } from '@dentwright/domain/priceLists/findPriceDrops.js';
import { useEffect, useState } from 'react';
import { get, useFormState, useWatch } from 'react-hook-form';
import { FieldFrame } from '../../../components/FieldFrame.js';
import { Text } from '../../../components/Text.js';
import { GridFrame } from './GridFrame.js';
import { PriceCell } from './PriceCell.js';

// The first digits of a price are nearly always lower than the bracket before it.
const PRICE_DROP_DELAY_MS = 600;

function useDebouncedValue(value, delayMs) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}

/** Returns a message by field name for each price that is lower than the one before it. */
function describePriceDrops(values, rows, columnLabels) {
  const entries = columnLabels.flatMap((columnLabel, columnIndex) => {
    const names = rows.map((row) => row.names[columnIndex]);
    const columnCents = names.map((name) => get(values, name));
    return findPriceDrops(columnCents).map(({ index, previousIndex }) => {
      const previousPrice = formatCentsCompact(columnCents[previousIndex]);
      return [
        names[index],
        `${columnLabel} is lower than the ${previousPrice} for ${rows[previousIndex].spokenLabel}`,
      ];
    });
  });
  return Object.fromEntries(entries);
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
  const settledValues = useDebouncedValue(values, PRICE_DROP_DELAY_MS);
  const priceDropMessages = describePriceDrops(settledValues, rows, columnLabels);

  function renderCell({ name, nextName, label }) {
    return (
      <PriceCell
        key={name}
        form={form}
        name={name}
        nextName={nextName}
        label={label}
        isLowerThanPrevious={name in priceDropMessages}
        onParseError={(message) => setParseErrors((current) => ({ ...current, [name]: message }))}
      />
    );
  }

  function renderCellMessage({ name, cents }, columnIndex, style) {
    const error = get(errors, name);
    if (error) {
      const message = (Number.isNaN(cents) && parseErrors[name]) || error.message;
      return (
        <FieldFrame
          key={name}
          hideLabel
          error={`${columnLabels[columnIndex]}: ${message}`}
          style={style}
        />
      );
    }
    return (
      name in priceDropMessages && (
        <Text key={name} variant="label" color="warningText" style={style}>
          {priceDropMessages[name]}
        </Text>
      )
    );
  }

  return (
    <GridFrame
      cornerLabel={cornerLabel}
      columnLabels={columnLabels}
      rows={gridRows}
      renderCell={renderCell}
      renderCellMessage={renderCellMessage}
    />
  );
}
