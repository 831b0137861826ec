import { useController } from 'react-hook-form';
import { Card } from '../../components/Card.js';
import { FormEmailField } from '../../components/form/FormEmailField.js';
import { FormNumberField } from '../../components/form/FormNumberField.js';
import { FormSwitchField } from '../../components/form/FormSwitchField.js';
import { FormTextField } from '../../components/form/FormTextField.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { PriceListField } from '../EstimatePricing/PriceListField.js';

export function CustomerFormFields({ form, canShare, canArchive }) {
  const { field: priceListField } = useController({ control: form.control, name: 'priceListId' });

  return (
    <>
      <FormTextField
        form={form}
        name="name"
        nextName="contactName"
        label="Customer name"
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="contactName"
        nextName="phone"
        label="Contact person"
        optional
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="phone"
        nextName="email"
        label="Phone"
        optional
        inputMode="tel"
      />
      <FormEmailField form={form} name="email" nextName="billingAddress" label="E-mail" optional />

      <SectionHeader title="Billing" />
      <FormTextField
        form={form}
        name="billingAddress"
        label="Billing address"
        optional
        multiline
        autoCapitalize="words"
      />
      <FormNumberField
        form={form}
        name="termsDays"
        label="Days to pay"
        optional
        emptyValue={0}
        placeholder="Due on receipt"
      />
      <PriceListField
        noneLabel="Your usual prices"
        value={priceListField.value}
        onChange={(priceList) => priceListField.onChange(priceList?.id ?? null)}
      />
      <Card>
        <FormSwitchField
          form={form}
          name="taxExempt"
          label="Tax exempt"
          description="New estimates carry no sales tax"
        />
        <FormSwitchField
          form={form}
          name="needsPo"
          label="Needs a PO"
          description="Their office pays only with a PO number"
        />
        {canShare && (
          <FormSwitchField
            form={form}
            name="shared"
            label="Shared with the team"
            description="Technicians can use it but not change it"
          />
        )}
        {canArchive && (
          <FormSwitchField
            form={form}
            name="archived"
            label="Archived"
            description="No longer suggested. Past work stays."
          />
        )}
      </Card>
    </>
  );
}
