import { DENT_SIZE_LABELS, DENT_SIZES } from '@dentwright/domain/panels/panels.js';
import { PANEL_GROUPS } from '@dentwright/domain/priceLists/panelGroups.js';
import { formatCount } from '@dentwright/domain/text/formatCount.js';
import { Fragment } from 'react';
import { Banner } from '../../../components/Banner.js';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { Text } from '../../../components/Text.js';
import { getBracketRowLabels } from '../grid/bracketRows.js';
import { GridFrame } from '../grid/GridFrame.js';
import { formatCellText } from '../grid/PriceCell.js';

function renderCell({ cents }) {
  return (
    <Text tabular align="center" color={cents === null ? 'textMuted' : 'text'}>
      {cents === null ? '—' : formatCellText(cents)}
    </Text>
  );
}

function HailTablePreview({ table }) {
  const rows = table.map((bracket) => ({
    ...getBracketRowLabels(bracket),
    cells: DENT_SIZES.map((size) => ({ cents: bracket[size] })),
  }));
  return (
    <GridFrame
      cornerLabel="Dents"
      columnLabels={Object.values(DENT_SIZE_LABELS)}
      rows={rows}
      renderCell={renderCell}
    />
  );
}

export function ImportPreview({ cells, warnings, hailTables }) {
  const pricedCount = cells.filter((cell) => cell.priceCents !== null).length;
  const foundGroups = PANEL_GROUPS.filter(({ key }) => hailTables[key].length > 0);
  const missingLabels = PANEL_GROUPS.filter((group) => !foundGroups.includes(group)).map(
    (group) => group.label,
  );

  return (
    <>
      <Banner
        title={`${formatCount(pricedCount, 'price')} for ${formatCount(foundGroups.length, 'panel')}`}
        message={
          pricedCount < cells.length &&
          `No price in ${formatCount(cells.length - pricedCount, 'cell')}, marked — below. Damage there needs a price on the estimate.`
        }
      />
      {warnings.length > 0 && (
        <Banner tone="warning" title={`${formatCount(warnings.length, 'thing')} to check`}>
          {warnings.map(({ message }, index) => (
            <Text key={index} variant="secondary">
              {message}
            </Text>
          ))}
        </Banner>
      )}
      {missingLabels.length > 0 && (
        <Banner tone="warning" title="Not in this file" message={missingLabels.join(', ')} />
      )}
      {foundGroups.map(({ key, label }) => (
        <Fragment key={key}>
          <SectionHeader title={label} />
          <HailTablePreview table={hailTables[key]} />
        </Fragment>
      ))}
    </>
  );
}
