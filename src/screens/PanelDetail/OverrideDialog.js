import { overrideFormSchema } from '@dentwright/domain/panels/overrides.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { FormMoneyField } from '../../components/form/FormMoneyField.js';
import { FormTextField } from '../../components/form/FormTextField.js';
import { submitForm } from '../../components/form/submitForm.js';
import { useResetOnOpen } from '../../components/form/useResetOnOpen.js';
import { useZodForm } from '../../components/form/useZodForm.js';

/** A form rather than live fields, because each saved override is an event in the history. */
export function OverrideDialog({ visible, panelLabel, entry, onSave, onClose }) {
  const { overrideCents, overrideReason } = entry;
  const form = useZodForm(overrideFormSchema, { defaultValues: { overrideCents, overrideReason } });
  useResetOnOpen(form, visible, { overrideCents, overrideReason });

  function saveOverride(values) {
    onSave({ ...values, leftOut: false });
    onClose();
  }

  return (
    <ConfirmDialog
      visible={visible}
      title={`Price the ${panelLabel.toLowerCase()}`}
      message="Replaces the list price for its dents and markups. R&I adds on top."
      confirmLabel="Save price"
      onConfirm={() => submitForm(form, saveOverride)}
      onCancel={onClose}
    >
      <FormMoneyField
        form={form}
        name="overrideCents"
        label="Panel price"
        nextName="overrideReason"
      />
      <FormTextField
        form={form}
        name="overrideReason"
        label="Reason"
        hint="Kept in the history. Never printed."
      />
    </ConfirmDialog>
  );
}
