import { createRuleFormSchema } from '@dentwright/domain/priceLists/priceFormSchemas.js';
import {
  markupSchema,
  MAX_MARKUP_CAP_PCT,
  MAX_MARKUP_PCT,
  MAX_RULES,
} from '@dentwright/domain/priceLists/pricesSchema.js';
import { createRuleKey } from '@dentwright/domain/priceLists/ruleKeys.js';
import { ALUMINUM_MARKUP_KEY } from '@dentwright/domain/priceLists/standardMarkups.js';
import Plus from 'lucide-react-native/icons/plus';
import { Card } from '../../../components/Card.js';
import { FormPercentField } from '../../../components/form/FormPercentField.js';
import { FormSelectField } from '../../../components/form/FormSelectField.js';
import { FormTextField } from '../../../components/form/FormTextField.js';
import { ListRow } from '../../../components/ListRow.js';
import { FormDialog } from '../FormDialog.js';
import { useItemEditor } from './useItemEditor.js';

const STACKING_OPTIONS = [
  { value: 'highest', label: 'Highest only', description: 'Two 25% markups on $400 make $500' },
  { value: 'added', label: 'Added', description: 'Two 25% markups on $400 make $600' },
  { value: 'compounded', label: 'Compounded', description: 'Two 25% markups on $400 make $625' },
];

export function MarkupsEditor({ form, name }) {
  const markups = useItemEditor({ form, name: `${name}.markups` });
  const { items, editedItem } = markups;
  // Every panel has an aluminum switch, so that markup keeps its name and cannot be removed.
  const isAluminum = editedItem?.key === ALUMINUM_MARKUP_KEY;

  function saveMarkup(values) {
    const key = editedItem?.key ?? createRuleKey(values.name, items);
    markups.saveItem({ key, ...values });
  }

  function renderMarkupFields(markupForm) {
    return (
      <>
        <FormTextField
          form={markupForm}
          name="name"
          label="Name"
          hint="Printed on the estimate"
          editable={!isAluminum}
          nextName="pct"
        />
        <FormPercentField form={markupForm} name="pct" label="Percent" max={MAX_MARKUP_PCT} />
      </>
    );
  }

  return (
    <>
      <Card>
        {items.map((markup, index) => (
          <ListRow
            key={markup.key}
            title={markup.name}
            value={`${markup.pct}%`}
            onPress={() => markups.startEditing(index)}
          />
        ))}
        {items.length < MAX_RULES && (
          <ListRow icon={Plus} title="Add markup" chevron={false} onPress={markups.startAdding} />
        )}
      </Card>
      <Card padded>
        <FormSelectField
          form={form}
          name={`${name}.stacking`}
          label="Several markups on one panel"
          options={STACKING_OPTIONS}
        />
        <FormPercentField
          form={form}
          name={`${name}.markupCapPct`}
          label="Cap"
          optional
          hint="The most that markups can add to one panel"
          max={MAX_MARKUP_CAP_PCT}
        />
      </Card>
      <FormDialog
        {...markups.dialogProps}
        title={editedItem ? 'Edit markup' : 'Add markup'}
        schema={createRuleFormSchema(markupSchema, markups.otherItems)}
        defaultValues={editedItem ?? { name: '', pct: null }}
        renderFields={renderMarkupFields}
        onSubmit={saveMarkup}
        onRemove={isAluminum ? undefined : markups.dialogProps.onRemove}
      />
    </>
  );
}
