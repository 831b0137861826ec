import { ConfirmDialog } from '../../../components/ConfirmDialog.js';
import { buildUnpricedQuestion } from '../../NewInvoice/invoiceQuestions.js';

export function UnpricedDialog({
  visible,
  version: { inputs, priced },
  onPrice,
  onLeaveOut,
  onClose,
}) {
  const question = buildUnpricedQuestion({
    priced,
    bodyStyle: inputs.bodyStyle,
    onPrice,
    onLeaveOut,
  });
  return <ConfirmDialog visible={visible} onCancel={onClose} {...question} />;
}
