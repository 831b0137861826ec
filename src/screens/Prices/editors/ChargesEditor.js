import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { createRuleFormSchema } from '@dentwright/domain/priceLists/priceFormSchemas.js';
import { chargeSchema, MAX_RULES } from '@dentwright/domain/priceLists/pricesSchema.js';
import { createRuleKey } from '@dentwright/domain/priceLists/ruleKeys.js';
import Plus from 'lucide-react-native/icons/plus';
import { useWatch } from 'react-hook-form';
import { Card } from '../../../components/Card.js';
import { FieldRow } from '../../../components/FieldRow.js';
import { FormMoneyField } from '../../../components/form/FormMoneyField.js';
import { FormSwitchField } from '../../../components/form/FormSwitchField.js';
import { FormTextField } from '../../../components/form/FormTextField.js';
import { ListRow } from '../../../components/ListRow.js';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { FormDialog } from '../FormDialog.js';
import { useItemEditor } from './useItemEditor.js';

const NEW_CHARGE = { name: '', cents: null, vehicleCapCents: null, automatic: false };

function describeCharge({ vehicleCapCents, automatic }) {
  const scope = automatic ? 'Every repaired panel' : 'Chosen panels';
  return vehicleCapCents === null
    ? scope
    : `${scope}, up to ${formatCents(vehicleCapCents)} a vehicle`;
}

function renderChargeFields(form) {
  return (
    <>
      <FormTextField form={form} name="name" label="Name" nextName="cents" />
      <FieldRow>
        <FormMoneyField form={form} name="cents" label="Per panel" nextName="vehicleCapCents" />

        <FormMoneyField form={form} name="vehicleCapCents" label="Vehicle cap" placeholder="None" />
      </FieldRow>
      <FormSwitchField form={form} name="automatic" label="Add to every repaired panel" />
    </>
  );
}

export function ChargesEditor({ form, name }) {
  const charges = useItemEditor({ form, name: `${name}.charges` });
  const flatRate = useWatch({ control: form.control, name: `${name}.flatRate` });
  const { items, editedItem } = charges;

  function saveCharge(values) {
    const key = editedItem?.key ?? createRuleKey(values.name, items);
    charges.saveItem({ key, ...values });
  }

  return (
    <>
      <Card padded>
        <FormMoneyField
          form={form}
          name={`${name}.oversizeCents`}
          label="Oversize dent price"
          hint={flatRate && 'At 0, the flat rate covers oversize dents.'}
        />
        {flatRate?.per !== 'car' && (
          <FormSwitchField
            form={form}
            name={`${name}.markUpOversize`}
            label="Markups apply to oversize"
          />
        )}
      </Card>
      <SectionHeader title="Per-panel charges" />
      <Card>
        {items.map((charge, index) => (
          <ListRow
            key={charge.key}
            title={charge.name}
            subtitle={describeCharge(charge)}
            value={formatCents(charge.cents)}
            onPress={() => charges.startEditing(index)}
          />
        ))}
        {items.length < MAX_RULES && (
          <ListRow icon={Plus} title="Add charge" chevron={false} onPress={charges.startAdding} />
        )}
      </Card>
      <FormDialog
        {...charges.dialogProps}
        title={editedItem ? 'Edit charge' : 'Add charge'}
        schema={createRuleFormSchema(chargeSchema, charges.otherItems)}
        defaultValues={editedItem ?? NEW_CHARGE}
        renderFields={renderChargeFields}
        onSubmit={saveCharge}
      />
    </>
  );
}
