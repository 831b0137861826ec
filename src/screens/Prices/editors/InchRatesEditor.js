import { createLengthFormSchema } from '@dentwright/domain/priceLists/priceFormSchemas.js';
import { MAX_BRACKETS } from '@dentwright/domain/priceLists/pricesSchema.js';
import Plus from 'lucide-react-native/icons/plus';
import { useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { FormChoiceField } from '../../../components/form/FormChoiceField.js';
import { FormMoneyField } from '../../../components/form/FormMoneyField.js';
import { FormNumberField } from '../../../components/form/FormNumberField.js';
import { FormPercentField } from '../../../components/form/FormPercentField.js';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { Text } from '../../../components/Text.js';
import { FormDialog } from '../FormDialog.js';
import { PriceGrid } from '../grid/PriceGrid.js';
import { useItemEditor } from './useItemEditor.js';

const ADDITIONAL_DENT_MODES = [
  { value: 'amount', label: 'A set amount' },
  { value: 'percent', label: 'A percent' },
];

function AdditionalDentFields({ form, name }) {
  const mode = useWatch({ control: form.control, name: `${name}.mode` });
  return (
    <Card padded>
      <FormChoiceField
        form={form}
        name={`${name}.mode`}
        label="The costliest dent pays in full. Each other pays"
        options={ADDITIONAL_DENT_MODES}
      />
      {mode === 'amount' && (
        <FormMoneyField form={form} name={`${name}.cents`} label="Amount per additional dent" />
      )}
      {mode === 'percent' && (
        <FormPercentField form={form} name={`${name}.pct`} label="Percent of its own price" />
      )}
    </Card>
  );
}

function renderLengthField(form) {
  return (
    <FormNumberField
      form={form}
      name="maxInches"
      label="Up to"
      suffix="inches"
      decimals={2}
      selectTextOnFocus
    />
  );
}

export function InchRatesEditor({ form, name }) {
  const lengths = useItemEditor({ form, name: `${name}.brackets`, sortField: 'maxInches' });
  const { items, editedItem } = lengths;
  const rows = items.map(({ id, maxInches }, index) => ({
    key: id,
    label: `${maxInches} in`,
    spokenLabel: `up to ${maxInches} in`,
    names: ['dentCents', 'creaseCents'].map((field) => `${name}.brackets.${index}.${field}`),
    onPress: () => lengths.startEditing(index),
  }));

  return (
    <>
      {rows.length > 0 && (
        <PriceGrid form={form} cornerLabel="Up to" columnLabels={['Dent', 'Crease']} rows={rows} />
      )}
      <Text variant="secondary" color="textMuted">
        Dollars per dent. Tap a length to change it. An empty cell, or a dent past the last length,
        needs a price on the estimate.
      </Text>
      {items.length < MAX_BRACKETS && (
        <Button
          variant="secondary"
          compact
          icon={Plus}
          label="Add length"
          onPress={lengths.startAdding}
        />
      )}
      <SectionHeader title="More dents on one panel" />
      <AdditionalDentFields form={form} name={`${name}.additionalDent`} />
      <FormDialog
        {...lengths.dialogProps}
        title={editedItem ? 'Edit length' : 'Add length'}
        schema={createLengthFormSchema(lengths.otherItems)}
        defaultValues={{ maxInches: editedItem?.maxInches ?? null }}
        renderFields={renderLengthField}
        onSubmit={(length) =>
          lengths.saveItem(editedItem ? length : { ...length, dentCents: null, creaseCents: null })
        }
      />
    </>
  );
}
