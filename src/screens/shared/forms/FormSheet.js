import { useState } from 'react';
import { Button } from '../../../components/Button.js';
import { submitForm } from '../../../components/form/submitForm.js';
import { useResetOnOpen } from '../../../components/form/useResetOnOpen.js';
import { Sheet } from '../../../components/Sheet.js';
import { showErrorToast } from '../errors/showErrorToast.js';
import { DiscardDialog } from './DiscardDialog.js';

/** A sheet that fills `form` with `initialValues` as it opens, and asks before discarding input. */
export function FormSheet({
  form,
  initialValues,
  visible,
  saveLabel = 'Save',
  destructive = false,
  onSave,
  onClose,
  children,
  ...sheetProps
}) {
  const [isAsking, setIsAsking] = useState(false);
  const { isDirty } = form.formState;

  useResetOnOpen(form, visible, initialValues);

  async function saveValues(values) {
    await onSave(values);
    onClose();
  }

  function discardInput() {
    setIsAsking(false);
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      onClose={isDirty ? () => setIsAsking(true) : onClose}
      footer={
        <Button
          label={saveLabel}
          variant={destructive ? 'danger' : 'primary'}
          onPress={() => submitForm(form, saveValues).catch(showErrorToast)}
        />
      }
      {...sheetProps}
    >
      {children}
      <DiscardDialog
        visible={isAsking}
        onConfirm={discardInput}
        onCancel={() => setIsAsking(false)}
      />
    </Sheet>
  );
}
