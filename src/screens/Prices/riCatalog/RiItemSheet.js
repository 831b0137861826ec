import { getPanelLabel, PANEL_KEYS } from '@dentwright/domain/panels/panels.js';
import { riItemFormSchema } from '@dentwright/domain/priceLists/priceFormSchemas.js';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { FormChoiceField } from '../../../components/form/FormChoiceField.js';
import { FormMoneyField } from '../../../components/form/FormMoneyField.js';
import { FormNumberField } from '../../../components/form/FormNumberField.js';
import { FormSwitchField } from '../../../components/form/FormSwitchField.js';
import { FormTextField } from '../../../components/form/FormTextField.js';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { showUndoToast } from '../../../components/toast/showToast.js';
import { createRiCatalogItem, updateRiCatalogItem } from '../../../redux/prices/priceThunks.js';
import { showErrorToast } from '../../shared/errors/showErrorToast.js';
import { FormSheet } from '../../shared/forms/FormSheet.js';

const PANEL_OPTIONS = PANEL_KEYS.map((value) => ({ value, label: getPanelLabel(value) }));
const BASIS_OPTIONS = [
  { value: 'hours', label: 'Hours × rate' },
  { value: 'flat', label: 'Flat price' },
];

function buildFormValues({
  name = '',
  panelKeys = [],
  hours = null,
  flatCents = null,
  shared = false,
} = {}) {
  return {
    name,
    panelKeys,
    hours,
    flatCents,
    shared,
    basis: flatCents === null ? 'hours' : 'flat',
  };
}

/** Edits `item`, or adds a catalog item when it is undefined. */
export function RiItemSheet({ visible, item, onClose }) {
  const dispatch = useDispatch();
  const initialValues = buildFormValues(item);
  const form = useZodForm(riItemFormSchema, { defaultValues: initialValues });
  const basis = useWatch({ control: form.control, name: 'basis' });

  function saveItem({ basis, ...values }) {
    const fields = { hours: null, flatCents: null, ...values };
    return dispatch(item ? updateRiCatalogItem(item.id, fields) : createRiCatalogItem(fields));
  }

  function removeItem() {
    const setRemoved = (removed) =>
      dispatch(updateRiCatalogItem(item.id, { removed })).catch(showErrorToast);
    setRemoved(true);
    onClose();
    showUndoToast(`${item.name} removed`, () => setRemoved(false));
  }

  return (
    <FormSheet
      visible={visible}
      title={item ? 'Edit R&I item' : 'New R&I item'}
      form={form}
      initialValues={initialValues}
      onSave={saveItem}
      onClose={onClose}
    >
      <FormTextField form={form} name="name" label="Part" />
      <FormChoiceField form={form} name="basis" label="Priced by" options={BASIS_OPTIONS} />
      {basis === 'hours' && <FormNumberField form={form} name="hours" label="Hours" decimals={2} />}
      {basis === 'flat' && <FormMoneyField form={form} name="flatCents" label="Price" />}
      <Card>
        <FormSwitchField
          form={form}
          name="shared"
          label="Bill once per vehicle"
          description="For a part that several panels share, such as the headliner"
        />
      </Card>
      <FormChoiceField
        form={form}
        name="panelKeys"
        label="Offered on"
        options={PANEL_OPTIONS}
        multiple
      />
      {item && <Button variant="dangerPlain" label="Remove from catalog" onPress={removeItem} />}
    </FormSheet>
  );
}
