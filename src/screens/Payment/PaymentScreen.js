import { PAYMENT_METHOD_LABELS } from '@dentwright/domain/invoices/ledger.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { FieldRow } from '../../components/FieldRow.js';
import { FormChoiceField } from '../../components/form/FormChoiceField.js';
import { FormDateField } from '../../components/form/FormDateField.js';
import { FormMoneyField } from '../../components/form/FormMoneyField.js';
import { FormTextField } from '../../components/form/FormTextField.js';
import { submitForm } from '../../components/form/submitForm.js';
import { Screen } from '../../components/Screen.js';
import { showToast } from '../../components/toast/showToast.js';
import { shareReceiptPdf } from '../../redux/documents/shareBillingPdfs.js';
import { recordPayment } from '../../redux/invoices/paymentThunks.js';
import { showErrorToast } from '../shared/errors/showErrorToast.js';
import { toOptions } from '../shared/forms/toOptions.js';
import { useDiscardGuard } from '../shared/forms/useDiscardGuard.js';
import { ClaimShareField } from './ClaimShareField.js';
import { CoveredInvoicesField } from './CoveredInvoicesField.js';
import { describeOutcome } from './describeOutcome.js';
import { InvoiceAmountFields } from './InvoiceAmountFields.js';
import { usePaymentForm } from './usePaymentForm.js';

const METHOD_OPTIONS = toOptions(PAYMENT_METHOD_LABELS);

/** Takes `{customerId, customerName}`, and optionally the `invoiceId` to start with. */
export function PaymentScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const payment = usePaymentForm(route.params);
  const { form, rows, allocations, totalCents, isItemized, remainingCents, claimShares } = payment;
  const discardGuard = useDiscardGuard(form.formState.isDirty);
  const { customerName, invoiceId } = route.params;
  const hasNoChoice = rows.length === 1 && rows[0].id === invoiceId;

  async function savePayment({ date, method, reference }) {
    const paymentId = await dispatch(recordPayment({ date, method, reference, allocations }));
    discardGuard.leaveScreen();
    showToast({
      message: `${formatCents(totalCents)} recorded`,
      actionLabel: 'Receipt',
      onAction: () => dispatch(shareReceiptPdf(paymentId)).catch(showErrorToast),
    });
  }

  return (
    <Screen
      title="Record payment"
      subtitle={hasNoChoice ? `${rows[0].number} · ${customerName}` : customerName}
      onBack={navigation.goBack}
      footer={
        <Button
          label="Save payment"
          onPress={() => submitForm(form, savePayment).catch(showErrorToast)}
        />
      }
    >
      {claimShares && <ClaimShareField form={form} shares={claimShares} />}
      {!isItemized && (
        <FormMoneyField
          form={form}
          name="cents"
          label="Amount"
          hint={describeOutcome(remainingCents)}
        />
      )}
      <FormChoiceField form={form} name="method" label="Paid by" options={METHOD_OPTIONS} />
      <FieldRow>
        <FormTextField
          form={form}
          name="reference"
          label="Reference"
          optional
          placeholder="Check number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormDateField form={form} name="date" label="Date" />
      </FieldRow>
      {!hasNoChoice && (
        <CoveredInvoicesField
          form={form}
          rows={rows}
          allocations={allocations}
          onItemize={isItemized ? undefined : payment.itemizeAmounts}
          onChange={payment.handleSelectionChange}
        />
      )}
      {isItemized && <InvoiceAmountFields {...payment} />}
      {discardGuard.dialog}
    </Screen>
  );
}
