import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { useResetOnOpen } from '../../components/form/useResetOnOpen.js';
import { useServerForm } from '../shared/forms/useServerForm.js';
import { RequestError } from '../shared/requests/RequestError.js';

/**
 * A dialog with a short form that starts from `defaultValues` each time it opens. It closes when
 * `onSubmit(values)` succeeds; a failure is shown and the input is kept. `onRemove` adds a button.
 */
export function FormDialog({
  visible,
  schema,
  defaultValues,
  renderFields,
  onSubmit,
  onRemove,
  onClose,
  ...dialogProps
}) {
  const { form, request, submit } = useServerForm({ schema, defaultValues, send: submitAndClose });
  useResetOnOpen(form, visible, defaultValues);

  async function submitAndClose(values) {
    await onSubmit(values);
    onClose();
  }

  function removeAndClose() {
    onRemove();
    onClose();
  }

  return (
    <ConfirmDialog
      visible={visible}
      confirmLabel="Done"
      onConfirm={submit}
      secondaryLabel={onRemove ? 'Remove' : undefined}
      secondaryVariant="dangerPlain"

      onSecondary={removeAndClose}
      onCancel={onClose}
      onClosed={request.reset}
      {...dialogProps}
    >
      {renderFields(form)}
      <RequestError request={request} onRetry={submit} />
    </ConfirmDialog>
  );
}
