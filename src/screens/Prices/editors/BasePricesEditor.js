import { PANEL_GROUPS } from '@dentwright/domain/priceLists/panelGroups.js';
import { useState } from 'react';
import { Card } from '../../../components/Card.js';
import { FormChoiceField } from '../../../components/form/FormChoiceField.js';
import { FormMoneyField } from '../../../components/form/FormMoneyField.js';
import { SelectField } from '../../../components/SelectField.js';
import { HailTableEditor } from './HailTableEditor.js';
import { InchRatesEditor } from './InchRatesEditor.js';
import { MatrixGrid } from './MatrixGrid.js';

const PANEL_GROUP_OPTIONS = PANEL_GROUPS.map(({ key, label }) => ({ value: key, label }));
const FLAT_RATE_OPTIONS = [
  { value: 'car', label: 'Per car' },
  { value: 'panel', label: 'Per panel' },
];

function HailTablesEditor({ editor, name }) {
  const [panelGroup, setPanelGroup] = useState(PANEL_GROUPS[0].key);
  return (
    <>
      <SelectField
        label="Panel"
        hideLabel
        options={PANEL_GROUP_OPTIONS}
        value={panelGroup}
        onChange={(key) => editor.runIfValid(() => setPanelGroup(key))}
      />
      <HailTableEditor key={panelGroup} form={editor.form} name={`${name}.${panelGroup}`} />
    </>
  );
}

function FlatRateEditor({ form, name }) {
  return (
    <Card padded>
      <FormChoiceField
        form={form}
        name={`${name}.per`}
        label="Charge"
        options={FLAT_RATE_OPTIONS}
      />
      <FormMoneyField
        form={form}
        name={`${name}.cents`}
        label="Flat price"
        hint="Covers any number of dents. Markups and R&I add on top."
      />
    </Card>
  );
}

/** Edits the part of a list's prices that is specific to its type. */
export function BasePricesEditor({ editor, name, priceList }) {
  const { form } = editor;
  switch (priceList.listType) {
    case 'matrix':
      return <MatrixGrid form={form} name={`${name}.cells`} workType={priceList.matrixWorkType} />;
    case 'hailByPanel':
      return <HailTablesEditor editor={editor} name={`${name}.hailTables`} />;
    case 'byInch':
      return <InchRatesEditor form={form} name={`${name}.inchRates`} />;
    default:
      return <FlatRateEditor form={form} name={`${name}.flatRate`} />;
  }
}
