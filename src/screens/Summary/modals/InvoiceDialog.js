import { getUnbilledCents } from '@dentwright/domain/invoices/billings.js';
import { createInvoiceFormSchema } from '@dentwright/domain/invoices/invoiceFormSchemas.js';
import { isInvoicePoRequired } from '@dentwright/domain/invoices/terms.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { getTotalWithTaxCents } from '@dentwright/domain/pricing/totalWithTax.js';
import { useSelector } from 'react-redux';
import { ConfirmDialog } from '../../../components/ConfirmDialog.js';
import { submitForm } from '../../../components/form/submitForm.js';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { selectSavedCustomer } from '../../../redux/customers/selectSavedCustomer.js';
import { buildSupplementQuestion, FINALITY_MESSAGE } from '../../NewInvoice/invoiceQuestions.js';
import { PoNumberField } from '../../NewInvoice/TermsFields.js';

/** Confirms a one-car invoice. With an unapproved supplement, it asks which amount to bill. */
export function InvoiceDialog({ visible, estimate, version, onConfirm, onClose }) {
  const customer = useSelector((state) => selectSavedCustomer(state, estimate));
  const isPoRequired = isInvoicePoRequired(customer, [estimate]);
  const form = useZodForm(createInvoiceFormSchema({ isPoRequired }).pick({ poNumber: true }), {
    defaultValues: { poNumber: '' },
  });
  const approvedCents = getUnbilledCents(estimate);
  const confirmInvoice = (billsCurrentPrice) =>
    submitForm(form, ({ poNumber }) => onConfirm({ poNumber, billsCurrentPrice }));

  const question =
    version.state === 'pending'
      ? buildSupplementQuestion({
          supplementNumber: version.supplementNumber,
          approvedCents,
          currentCents: getTotalWithTaxCents(version.priced),
          onChoose: confirmInvoice,
        })
      : {
          title: `Invoice ${formatCents(approvedCents)}?`,
          message: `This bills ${estimate.customerName}.`,
          confirmLabel: 'Issue invoice',
          onConfirm: () => confirmInvoice(false),
        };

  return (
    <ConfirmDialog
      visible={visible}
      onCancel={onClose}
      {...question}
      message={`${question.message} ${FINALITY_MESSAGE}`}
    >
      {isPoRequired && <PoNumberField form={form} isRequired />}
    </ConfirmDialog>
  );
}
