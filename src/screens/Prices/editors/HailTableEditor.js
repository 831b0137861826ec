import { DENT_SIZE_LABELS, DENT_SIZES } from '@dentwright/domain/panels/panels.js';
import { createBracketFormSchema } from '@dentwright/domain/priceLists/priceFormSchemas.js';
import { MAX_BRACKETS } from '@dentwright/domain/priceLists/pricesSchema.js';
import { createUnpricedBracket } from '@dentwright/domain/priceLists/sheets/hailTables.js';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../../components/Button.js';
import { FormNumberField } from '../../../components/form/FormNumberField.js';
import { Text } from '../../../components/Text.js';
import { FormDialog } from '../FormDialog.js';
import { getBracketRowLabels } from '../grid/bracketRows.js';
import { PriceGrid } from '../grid/PriceGrid.js';
import { useItemEditor } from './useItemEditor.js';

function renderBracketFields(form) {
  return (
    <>
      <FormNumberField
        form={form}
        name="min"
        label="From"
        suffix="dents"
        nextName="max"
        selectTextOnFocus
      />
      <FormNumberField
        form={form}
        name="max"
        label="To"
        suffix="dents"
        hint="Leave empty for no upper limit"
        selectTextOnFocus
      />
    </>
  );
}

/** Edits the table of one panel group, at the form field `name`. */
export function HailTableEditor({ form, name }) {
  const brackets = useItemEditor({ form, name, sortField: 'min' });
  const { items, editedItem } = brackets;
  const lastMax = items.length > 0 ? items[items.length - 1].max : 0;
  const rows = items.map((bracket, index) => ({
    ...getBracketRowLabels(bracket),
    key: bracket.id,
    names: DENT_SIZES.map((size) => `${name}.${index}.${size}`),
    onPress: () => brackets.startEditing(index),
  }));

  return (
    <>
      {rows.length > 0 && (
        <PriceGrid
          form={form}
          cornerLabel="Dents"
          columnLabels={Object.values(DENT_SIZE_LABELS)}
          rows={rows}
        />
      )}
      <Text variant="secondary" color="textMuted">
        {rows.length > 0
          ? 'Dollars per panel. Tap a dent count to change it. An empty cell, or a count past the last bracket, needs a price on the estimate.'
          : 'This panel has no brackets, so any hail on it needs a price on the estimate.'}
      </Text>
      {items.length < MAX_BRACKETS && (
        <Button
          variant="secondary"
          compact
          icon={Plus}
          label="Add bracket"
          onPress={brackets.startAdding}
        />
      )}
      <FormDialog
        {...brackets.dialogProps}
        title={editedItem ? 'Edit bracket' : 'Add bracket'}
        schema={createBracketFormSchema(brackets.otherItems)}
        defaultValues={editedItem ?? { min: lastMax === null ? null : lastMax + 1, max: null }}
        renderFields={renderBracketFields}
        onSubmit={(bracket) =>
          brackets.saveItem(editedItem ? bracket : createUnpricedBracket(bracket))
        }
      />
    </>
  );
}
