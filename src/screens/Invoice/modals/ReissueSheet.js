import {
  createInvoiceFormSchema,
  voidFormSchema,
} from '@dentwright/domain/invoices/invoiceFormSchemas.js';
import { getInvoiceCustomer } from '@dentwright/domain/invoices/invoiceKind.js';
import { isInvoicePoRequired } from '@dentwright/domain/invoices/terms.js';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { Text } from '../../../components/Text.js';
import { selectSavedCustomer } from '../../../redux/customers/selectSavedCustomer.js';
import { voidAndReissueInvoice } from '../../../redux/invoices/voidThunks.js';
import { TermsFields } from '../../NewInvoice/TermsFields.js';
import { FormSheet } from '../../shared/forms/FormSheet.js';
import { ReasonField } from './ReasonField.js';

export function ReissueSheet({ invoice, ...sheetProps }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const reissueRef = useRef(null);
  const customer = useSelector((state) => selectSavedCustomer(state, getInvoiceCustomer(invoice)));
  const isPoRequired = isInvoicePoRequired(customer, invoice.vehicles);
  const initialValues = { poNumber: invoice.poNumber, termsDays: invoice.termsDays, reason: '' };
  const form = useZodForm(createInvoiceFormSchema({ isPoRequired }).extend(voidFormSchema.shape), {
    defaultValues: initialValues,
  });

  async function reissueInvoice({ reason, ...reissueOptions }) {
    reissueRef.current = await dispatch(
      voidAndReissueInvoice({ invoiceId: invoice.id, reason, reissueOptions }),
    );
  }

  function openReissue() {
    if (!reissueRef.current) return;
    navigation.replace('Invoice', { invoiceId: reissueRef.current.invoiceId, isNew: true });
  }

  return (
    <FormSheet
      title={`Reissue ${invoice.number}?`}
      form={form}
      initialValues={initialValues}
      saveLabel="Void and reissue"
      onSave={reissueInvoice}
      onClosed={openReissue}
      {...sheetProps}
    >
      <Text color="textMuted">
        It stays on record as void. A new invoice takes over its payments, with the current details
        and approved prices.
      </Text>
      <TermsFields form={form} isPoRequired={isPoRequired} />
      <ReasonField form={form} optional />
    </FormSheet>
  );
}
