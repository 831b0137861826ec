import { ConfirmDialog } from '../../../components/ConfirmDialog.js';

export function DiscardDialog(dialogProps) {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      {...dialogProps}
    />
  );
}
