import { DENT_SIZE_LABELS } from '@dentwright/domain/panels/panels.js';
import { MATRIX_BRACKETS } from '@dentwright/domain/priceLists/matrixBrackets.js';
import { getBracketRowLabels } from '../grid/bracketRows.js';
import { PriceGrid } from '../grid/PriceGrid.js';

/** Shows the sizes that the work type is priced by: the hail row, or the four coins. */
export function MatrixGrid({ form, name, workType }) {
  const sizeLabels = workType === 'hail' ? { hail: 'Hail' } : DENT_SIZE_LABELS;
  const rows = MATRIX_BRACKETS.map((bracket, index) => ({
    ...getBracketRowLabels(bracket),
    key: bracket.key,
    names: Object.keys(sizeLabels).map((size) => `${name}.${size}.${index}`),
  }));
  return (
    <PriceGrid
      form={form}
      cornerLabel="Dents"
      columnLabels={Object.values(sizeLabels)}
      rows={rows}
    />
  );
}
